/** Browsers offer this only over HTTPS or on loopback, and the app works without it. */
export function prepareOfflineStart() {
  if (__DEV__) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker?.register('/offlineWorker.js').catch(() => {});
  });
}
