import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, readdirSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../server/paths.js";
import { scratchFolder } from "./scratch.js";

const dist = scratchFolder({ "index.html": "home" });

function command(args, env) {
  const cwd = scratchFolder();
  const result = spawnSync(
    process.execPath,
    [join(ROOT, "bin/group-soundboard.js"), ...args],
    {
      cwd,
      env: { PORT: "0", DIST_DIR: dist, ...env },
      encoding: "utf8",
      timeout: 60_000,
    },
  );
  return { ...result, created: readdirSync(cwd) };
}

function assertOneLine({ status, stdout, stderr }, ...causes) {
  assert.ok(status > 0, `It ended with ${status}`);
  assert.equal(stdout, "");
  assert.match(stderr, /^.+\n$/);
  for (const cause of causes) assert.ok(stderr.includes(cause), stderr);
}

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
