// Keeps the app's one page, to open it when the server is out of reach. The page's scripts stay in
// the browser's own cache, and nothing of any account passes through here.
const PAGE = self.registration.scope;
const PATIENCE_MS = 5000;

async function fetchAndKeep(options) {
  const reply = await fetch(PAGE, options);
  if (!reply.ok) throw new Error(`The server answered ${reply.status}`);
  await (await caches.open('page')).put(PAGE, reply.clone());
  return reply;
}

const openPage = (request) =>
  fetchAndKeep({ signal: AbortSignal.timeout(PATIENCE_MS) }).catch(
    async () => (await caches.match(PAGE)) ?? fetch(request),
  );

self.addEventListener('install', (event) => event.waitUntil(fetchAndKeep()));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(openPage(event.request));
});

// A phone's browser shows notifications only through a service worker, so their taps arrive here.
async function passTapOn({ data }) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(PAGE);
  page.postMessage({ tapped: data });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(passTapOn(event.notification));
});
