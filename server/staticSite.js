/**
 * staticSite.js
 * A Fastify plugin that serves the built site beside the relay.
 * Options: root, the folder of built files.
 */

import { readFile, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import fastifyStatic from "@fastify/static";
import { cacheControl, securityHeaders } from "./policies.js";

// Parent folders, hidden files, and slashes that a browser could read as a host.
const UNSAFE = /\/[./]|\\/;
// A join link whose "#" a mail or chat app has rewritten as "%23".
const REWRITTEN_LINK = /^\/join\/?#([\w.-]*)/;

/** Addresses in answers are relative, since a proxy may serve the site under a path. */
function wayHome({ url }) {
  const depth = url.split("?")[0].split("/").length - 2;
  return "../".repeat(depth) || "./";
}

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

    const fragment = REWRITTEN_LINK.exec(path)?.[1];
    if (fragment) {
      return reply
        .header("cache-control", "no-store")
        .redirect(`${wayHome(request)}join/#${fragment}`);
    }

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
        return reply.redirect(
          `./${encodeURIComponent(basename(path))}/${query}`,
          301,
        );
      }
    }

    const page = await readFile(join(root, "404.html"), "utf8").catch(
      () => "Not found",
    );
    return reply
      .code(404)
      .header("cache-control", "no-cache")
      .type("text/html; charset=utf-8")
      .send(page.replace('<base href="/"', `<base href="${wayHome(request)}"`));
  });
}
