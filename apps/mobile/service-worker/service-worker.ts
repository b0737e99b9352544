// Keeps the app's own files, so that it opens with no connection. It never sees or stores a reply of the API.

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD: { id: string; files: string[] };

const PAGE = '/app/';
const PAGE_WAIT_MS = 1500;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll([PAGE, ...BUILD.files])));
});

// A new build waits for the old one's tabs to close, since they may still need their own screens' files.
self.addEventListener('activate', (event) => {
  const dropOldBuilds = caches.keys().then((ids) => Promise.all(ids.map((id) => id !== BUILD.id && caches.delete(id))));
  event.waitUntil(dropOldBuilds.then(() => self.clients.claim()));
});

async function kept(path: string): Promise<Response | undefined> {
  return (await caches.open(BUILD.id)).match(path, { ignoreVary: true });
}

/** Every screen is the same page. Asking for that page alone keeps a screen's address, and what was searched, on the device. */
async function page(): Promise<Response> {
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PAGE_WAIT_MS) }).catch(() => undefined);
  return fresh?.ok ? fresh : ((await kept(PAGE)) ?? fetch(PAGE));
}

self.addEventListener('fetch', (event) => {
  const { pathname, origin } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith(PAGE)) return;
  event.respondWith(
    event.request.mode === 'navigate' ? page() : kept(pathname).then((file) => file ?? fetch(event.request)),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(PAGE + event.notification.data));
});

export {};
