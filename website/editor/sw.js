/**
 * sw.js
 * The service worker: keeps the editor and the library for use offline.
 * A new version waits until no tab of the old one is open, since an open tab
 * still loads its own version's files when a feature is first used.
 */

import { precacheAndRoute } from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { NetworkFirst } from "workbox-strategies";

const LIBRARY = new URL("../packs/", self.location.href).href;
const LIBRARY_CACHE = "editor-library";

async function keepLibrary() {
  const cache = await caches.open(LIBRARY_CACHE);
  await cache.add(`${LIBRARY}index.json`);
  const packs = await (await cache.match(`${LIBRARY}index.json`)).json();
  const files = packs.flatMap((pack) => [pack, ...pack.sounds]);
  for (const { file } of files) await cache.add(LIBRARY + file);
}

// No query changes what the editor serves, and shared links often gain one.
precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/.*/] });
registerRoute(
  ({ url }) => url.href.startsWith(LIBRARY),
  new NetworkFirst({ cacheName: LIBRARY_CACHE, networkTimeoutSeconds: 3 }),
);

// The editor is worth keeping even where the library cannot be had.
self.addEventListener("install", (event) =>
  event.waitUntil(keepLibrary().catch(() => {})),
);
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);
