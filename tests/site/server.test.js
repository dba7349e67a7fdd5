import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { compressFolder } from "../../scripts/build/compress.js";
import { startSite } from "../support/site.js";
import { scratchFolder, writeFiles } from "./scratch.js";

const page = (name) => `<h1>${name}</h1>`.repeat(100);
const SCRIPT = "console.log(1);".repeat(100);

const parent = scratchFolder({ "outside.txt": "private" });
const dist = join(parent, "dist");
writeFiles(dist, {
  ".build/app.json": "private",
  "index.html": page("home"),
  "404.html": page("missing"),
  "app/index.html": page("app"),
  "app/_expo/static/js/web/index-0a1b.js": SCRIPT,
  "assets/site-Ab12.js": SCRIPT,
  "editor/index.html": page("editor"),
  "editor/sw.js": SCRIPT,
  "editor/assets/mp3-Ab12.wasm": SCRIPT,
  "join/index.html": page("join"),
  "packs/funny.bingbong": "PK",
  "packs/funny/rimshot.mp3": "0123456789",
});
await compressFolder(dist);
const site = await startSite({ env: { DIST_DIR: dist } });
after(site.stop);

/** Unlike fetch, this sends the path as it is and decodes nothing. */
async function request(path, headers) {
  const [response] = await once(get(site.url, { path, headers }), "response");
  const body = await buffer(response);
  return { status: response.statusCode, headers: response.headers, body };
}

const BROWSER = { "accept-encoding": "gzip, deflate, br, zstd" };

test("pages are served with the slash, and redirect to it without", async () => {
  for (const name of ["app", "editor", "join"]) {
    assert.equal(String((await request(`/${name}/?a=1`)).body), page(name));
    const { status, headers } = await request(`/${name}?a=1`, BROWSER);
    assert.deepEqual([status, headers.location], [301, `./${name}/?a=1`]);
  }
});

test("a join link with its # rewritten is sent on to the whole one, uncached", async () => {
  for (const path of ["/join%231.a.b-c", "/join/%231.a.b-c%3E?utm_source=x"]) {
    const { status, headers } = await request(path);
    const target = new URL(headers.location, `http://proxy/sounds${path}`);
    assert.deepEqual(
      [status, target.href, headers["cache-control"]],
      [302, "http://proxy/sounds/join/#1.a.b-c", "no-store"],
    );
  }
});

test("a file comes in the best encoding that the client accepts", async () => {
  for (const [accepted, encoding, decode] of [
    [BROWSER["accept-encoding"], "br", brotliDecompressSync],
    ["gzip, deflate", "gzip", gunzipSync],
    ["br;q=0, gzip", "gzip", gunzipSync],
    ["identity", undefined, (bytes) => bytes],
  ]) {
    const { headers, body } = await request("/", {
      "accept-encoding": accepted,
    });
    assert.equal(headers["content-encoding"], encoding);
    assert.equal(headers["content-type"], "text/html; charset=utf-8");
    assert.match(headers.vary, /accept-encoding/i);
    assert.equal(String(decode(body)), page("home"));
  }
});

test("files have the types that browsers insist on", async () => {
  for (const [path, type] of [
    ["/editor/assets/mp3-Ab12.wasm", /^application\/wasm$/],
    ["/editor/sw.js", /^(application|text)\/javascript/],
    ["/packs/funny/rimshot.mp3", /^audio\/mpeg$/],
    ["/packs/funny.bingbong", /^application\/octet-stream$/],
  ]) {
    assert.match((await request(path, BROWSER)).headers["content-type"], type);
  }
});

test("only files with a hash in their name are cached for good", async () => {
  const caching = async (path) =>
    (await request(path, BROWSER)).headers["cache-control"];
  for (const path of [
    "/assets/site-Ab12.js",
    "/editor/assets/mp3-Ab12.wasm",
    "/app/_expo/static/js/web/index-0a1b.js",
  ]) {
    assert.equal(await caching(path), "public, max-age=31536000, immutable");
  }
  for (const path of [
    "/app/",
    "/editor/sw.js",
    "/packs/funny.bingbong",
    "/assets/not-built-yet.js",
  ]) {
    assert.equal(await caching(path), "no-cache");
  }
});

test("a file is sent again only once it has changed", async () => {
  const path = "/packs/funny.bingbong";
  const known = { "if-none-match": (await request(path)).headers.etag };
  assert.equal((await request(path, known)).status, 304);
  writeFiles(dist, { [path]: "PK2" });
  assert.equal(String((await request(path, known)).body), "PK2");
});

test("audio is served in ranges", async () => {
  const ask = (range) =>
    request("/packs/funny/rimshot.mp3", { ...BROWSER, range });
  const { status, headers, body } = await ask("bytes=2-5");
  assert.deepEqual(
    [status, headers["content-range"], String(body)],
    [206, "bytes 2-5/10", "2345"],
  );
  const refused = await ask("bytes=50-");
  assert.equal(refused.status, 416);
  assert.equal(refused.headers["content-range"], "bytes */10");
  assert.equal(refused.headers["cache-control"], "no-store");
});

test("what is not a built file gets the 404 page", async () => {
  for (const path of [
    "/nothing",
    "/app/groups",
    "/packs/funny",
    "/packs/funny/",
    "/index.html/",
    "/.build/app.json",
    "/../outside.txt",
    "/app/%2e%2e/%2e%2e/outside.txt",
    "//app",
    "/index.html%00",
    `/${"a".repeat(3000)}`,
  ]) {
    const { status, body } = await request(path, BROWSER);
    assert.deepEqual(
      [path, status, String(body)],
      [path, 404, page("missing")],
    );
  }
});

test("the relay keeps its own paths", async () => {
  assert.equal((await request("/healthz")).status, 200);
  const { status, body } = await request("/v1/nothing");
  assert.equal(status, 404);
  assert.deepEqual(Object.keys(JSON.parse(body)), ["error", "message"]);
});

test("no page may run foreign or inline script, and only the app may connect out", async () => {
  for (const path of ["/", "/join/", "/nothing", "/editor/", "/app/"]) {
    const { headers } = await request(path);
    const policy = Object.fromEntries(
      headers["content-security-policy"]
        .split("; ")
        .map((directive) => directive.split(/ (.*)/)),
    );
    assert.equal(policy["default-src"], "'none'");
    assert.equal(policy["frame-ancestors"], "'none'");
    assert.match(policy["script-src"], /^'self'( 'wasm-unsafe-eval')?$/);
    const open = Object.keys(policy).filter((name) =>
      /http|ws|\*/.test(policy[name]),
    );
    assert.deepEqual(open, path === "/app/" ? ["connect-src"] : []);
    assert.equal(headers["x-content-type-options"], "nosniff");
  }
});
