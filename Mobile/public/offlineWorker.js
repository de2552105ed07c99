// Lets the web build start with no network, as the app does on a phone. It never touches the API.

// The build writes this file, which sets APP_FILES.
self.importScripts('/appFiles.js');

const PAGE = '/index.html';
const openCache = () => caches.open('app');

async function storeThisBuild() {
  const cache = await openCache();
  await cache.addAll(self.APP_FILES);
  const isOutdated = (request) => !self.APP_FILES.includes(new URL(request.url).pathname);
  const outdated = (await cache.keys()).filter(isOutdated);
  await Promise.all(outdated.map((request) => cache.delete(request)));
  await self.skipWaiting();
}

self.addEventListener('install', (event) => event.waitUntil(storeThisBuild()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const isScreen = event.request.mode === 'navigate' && !pathname.startsWith('/api/');
  const file = isScreen ? PAGE : pathname;
  if (!self.APP_FILES.includes(file)) return;
  const stored = async () => (await openCache()).match(file, { ignoreVary: true });
  event.respondWith(fetch(event.request).catch(stored));
});
