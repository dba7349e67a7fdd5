/**
 * androidApp.js
 * A Fastify plugin that offers the owner's Android app, while the data folder holds one.
 * Options: dataDir.
 */

import { stat } from "node:fs/promises";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";

const APK = "group-soundboard.apk";

export default async function androidApp(app, { dataDir }) {
  await app.register(fastifyStatic, { serve: false, cacheControl: false });

  const isThere = () =>
    stat(join(dataDir, APK)).then(
      (stats) => stats.isFile(),
      () => false,
    );

  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-cache");
  });

  // In place of the built site's own file, which offers nothing.
  app.get("/downloads.json", async () => ({
    android: (await isThere()) ? APK : null,
  }));

  app.get(`/${APK}`, async (request, reply) =>
    (await isThere())
      ? reply.download(APK, APK, { root: dataDir })
      : reply.code(404).send("This site has no Android app."),
  );
}
