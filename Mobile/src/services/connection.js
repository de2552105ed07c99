import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { http } from './api/client';

const PROBE_EVERY_MS = 3000;

/** The API client records whether the server answered, so any request will do. */
export function probeServer() {
  http.get('/health').catch(() => {});
}

/** Keeps Query's online and focus states up to date. Returns a function that stops. */
export function watchConnection() {
  // NetInfo would poll a Google host on iOS. Only the server's own answers count here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false || !onlineManager.isOnline()) probeServer();
  });
  const prober = setInterval(() => {
    if (!onlineManager.isOnline()) probeServer();
  }, PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });

  return () => {
    stopNetInfo();
    clearInterval(prober);
    appState.remove();
  };
}
