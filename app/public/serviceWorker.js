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
