/**
 * staticSite.js
 * A Fastify plugin that serves the built site beside the relay.
 * Options: root, the folder of built files.
 */

import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import { cacheControl, securityHeaders } from "./policies.js";

// Parent folders, hidden files, and slashes that a browser could read as a host.
const UNSAFE = /\/[./]|\\/;

export default async function staticSite(app, { root }) {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  // A refused range or precondition must not be cached as the file would be.
  app.addHook("onError", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });

  const isFile = (path) =>
    stat(join(root, path)).then(
      (stats) => stats.isFile(),
      () => false,
    );

  app.get("/*", async (request, reply) => {
    const path = `/${request.params["*"]}`;
    reply.headers(securityHeaders(path));

    if (!UNSAFE.test(path)) {
      const file = path.endsWith("/") ? `${path}index.html` : path;
      if (await isFile(file)) {
        return reply
          .header("cache-control", cacheControl(file))
          .header("vary", "accept-encoding")
          .sendFile(file);
      }
      if (await isFile(`${path}/index.html`)) {
        const query = request.url.replace(/^[^?]*/, "");
        return reply.redirect(`${encodeURI(path)}/${query}`, 301);
      }
    }

    const page = await readFile(join(root, "404.html")).catch(
      () => "Not found",
    );
    return reply
      .code(404)
      .header("cache-control", "no-cache")
      .type("text/html; charset=utf-8")
      .send(page);
  });
}
