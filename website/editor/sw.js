/**
 * sw.js
 * The service worker: keeps the editor and the library for use offline.
 * A reload brings the newest build. A tab that is still on an earlier one loads
 * its own files when a feature is first used, so those are kept too.
 */

import {
  getCacheKeyForURL,
  matchPrecache,
  precacheAndRoute,
} from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { CacheFirst, NetworkFirst } from "workbox-strategies";

const LIBRARY = new URL("../packs/", self.location.href).href;
const DECODERS = new URL("assets/decoders/", self.location.href).href;
const LIBRARY_CACHE = "editor-library";
// Workbox's name for it, which every build so far has used.
const PRECACHE = `workbox-precache-v2-${self.registration.scope}`;
const ASSETS = new URL("assets/", self.location.href).href;
const EARLIER_CACHE = "editor-earlier-";
const EARLIER_BUILDS = 3;
const PATIENCE_SECONDS = 3;

async function keepLibrary() {
  const cache = await caches.open(LIBRARY_CACHE);
  await cache.add(`${LIBRARY}index.json`);
  const packs = await (await cache.match(`${LIBRARY}index.json`)).json();
  const files = packs.flatMap((pack) => [pack, ...pack.sounds]);
  for (const { file } of files) await cache.add(LIBRARY + file);
}

/** Sets aside the files that this build replaces, before the precache drops them. */
async function keepEarlierBuild() {
  const precache = await caches.open(PRECACHE);
  const replaced = (await precache.keys()).filter(
    ({ url }) => url.startsWith(ASSETS) && !getCacheKeyForURL(url),
  );
  if (replaced.length === 0) return;
  const kept = await caches.open(EARLIER_CACHE + Date.now());
  for (const request of replaced) {
    await kept.put(request, await precache.match(request));
  }
  const earlier = (await caches.keys()).filter((name) =>
    name.startsWith(EARLIER_CACHE),
  );
  for (const name of earlier.slice(0, -EARLIER_BUILDS))
    await caches.delete(name);
}

async function newestPage({ url }) {
  const signal = AbortSignal.timeout(PATIENCE_SECONDS * 1000);
  const page = await fetch(url, { signal }).catch(() => null);
  return page?.ok ? page : matchPrecache("index.html");
}

registerRoute(
  ({ request, url }) =>
    request.mode === "navigate" && /\/(index\.html)?$/.test(url.pathname),
  newestPage,
);
// No query changes what the editor serves, and shared links often gain one.
precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/.*/] });
// Few people need these, so each is fetched and kept only once it is used.
registerRoute(
  ({ url }) => url.href.startsWith(DECODERS),
  new CacheFirst({ cacheName: "editor-decoders" }),
);
registerRoute(
  ({ url }) => url.href.startsWith(ASSETS),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
registerRoute(
  ({ url }) => url.href.startsWith(LIBRARY),
  new NetworkFirst({
    cacheName: LIBRARY_CACHE,
    networkTimeoutSeconds: PATIENCE_SECONDS,
  }),
);

self.addEventListener("install", (event) => {
  // The editor is worth keeping even where the library cannot be had.
  event.waitUntil(keepLibrary().catch(() => {}));
  event.waitUntil(keepEarlierBuild());
  self.skipWaiting();
});
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);
