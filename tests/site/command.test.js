import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../server/paths.js";
import { describeTrial } from "../../server/tryIt.js";
import { assertOneLine, command, dist } from "./command.js";

test("--version prints the package's version", () => {
  const { version } = JSON.parse(readFileSync(join(ROOT, "package.json")));
  const { status, stdout } = command(["--version"]);
  assert.deepEqual([status, stdout], [0, `${version}\n`]);
});

test("--help names the settings, and starts nothing", () => {
  const { status, stdout, created } = command(["--help"], { PORT: "wrong" });
  assert.deepEqual([status, created], [0, []]);
  for (const name of ["PORT", "HOST", "DATA_DIR", "REDIS_URL", "TRUST_PROXY"]) {
    assert.match(stdout, new RegExp(`^ +${name} `, "m"));
  }
});

test("an unknown option is refused by name", () => {
  assertOneLine(command(["--port", "80"]), "--port", "--help");
});

test("a busy port gives one clear line", async (t) => {
  const squatter = createServer().listen(0, "127.0.0.1");
  t.after(() => squatter.close());
  await once(squatter, "listening");
  const PORT = String(squatter.address().port);
  assertOneLine(command([], { PORT }), PORT, "in use");
});

test("a data folder that cannot be written gives one clear line", () => {
  // Permissions do not stop root, but a file in the way does.
  const DATA_DIR = join(dist, "index.html", "data");
  assertOneLine(command([], { DATA_DIR }), DATA_DIR, "DATA_DIR");
});

test("a missing build gives one clear line", () => {
  const DIST_DIR = join(dist, "nothing");
  assertOneLine(command([], { DIST_DIR }), DIST_DIR, "npm run build");
});

test("an address that others can reach is offered for a phone, and loopback is not", async () => {
  const interfaces = {
    lo: [{ family: "IPv4", address: "127.0.0.1" }],
    wifi: [
      { family: "IPv6", address: "fe80::1" },
      { family: "IPv4", address: "192.0.2.7" },
    ],
  };
  const links = async (address) =>
    (await describeTrial({ address, port: 8080 }, interfaces)).match(
      /http\S+/g,
    );
  assert.deepEqual(await links("0.0.0.0"), ["http://192.0.2.7:8080/app/"]);
  assert.deepEqual(await links("2001:db8::1"), [
    "http://[2001:db8::1]:8080/app/",
  ]);
  assert.deepEqual(
    [await links("127.0.0.1"), await links("::1")],
    [null, null],
  );
});
