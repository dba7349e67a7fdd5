import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { cpSync, existsSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { runJobs } from "../../scripts/test/runJobs.js";
import { ROOT } from "../../server/paths.js";
import { scratchFolder } from "./scratch.js";

test("jobs start in order and within the limit, and others pass one that has to wait", async () => {
  const started = [];
  const end = {};
  const job = (name, needs) => ({
    name,
    needs,
    run() {
      started.push(name);
      return new Promise((done) => (end[name] = () => done({ failed: 0 })));
    },
  });
  async function startedAfter(name) {
    end[name]();
    await new Promise(setImmediate);
    return started.join("");
  }
  const a = job("a");
  const all = runJobs(
    [a, job("b", a), job("c"), job("d"), job("e")],
    2,
    () => {},
  );
  assert.deepEqual(started, ["a", "c"]);
  assert.equal(await startedAfter("c"), "acd");
  assert.equal(await startedAfter("a"), "acdb");
  assert.equal(await startedAfter("b"), "acdbe");
  for (const name of ["d", "e"]) end[name]();
  await all;
});

const BUILD = `
  import { mkdirSync } from "node:fs";
  mkdirSync("dist");`;
const USES_SITE = `
  import { readdirSync } from "node:fs";
  import { test } from "node:test";
  import { distDir } from "../../server/paths.js";
  test("site", () => void readdirSync(distDir(process.env)));`;

/** Runs the real `npm test` script on a small project. */
function npmTest(paths, build = BUILD) {
  const root = scratchFolder({
    "package.json": '{"type":"module"}',
    "tests/core/a.test.js": `import { test } from "node:test"; test("a");`,
    "tests/e2e/b.test.js": USES_SITE,
    "tests/misplaced/c.test.js": USES_SITE,
    "tests/native/d.ios.test.js": "",
    "node_modules/jest/bin/jest.js": "process.kill(process.pid, 'SIGKILL');",
    "scripts/build.js": build,
  });
  for (const path of [
    "scripts/build/files.js",
    "scripts/run.js",
    "scripts/test",
    "scripts/test.js",
    "server/paths.js",
  ]) {
    cpSync(join(ROOT, path), join(root, path), { recursive: true });
  }
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ["scripts/test.js", ...paths],
    { cwd: root, env: {}, encoding: "utf8" },
  );
  const lastLine = (stdout + stderr).trimEnd().split("\n").at(-1);
  return [
    lastLine,
    status,
    existsSync(join(root, "dist")) ? "built" : "unbuilt",
  ];
}

for (const [name, paths, expected, build] of [
  [
    "a selection outside e2e builds nothing",
    ["./tests/core/"],
    ["1 passed, 0 failed", 0, "unbuilt"],
  ],
  [
    "e2e tests wait for the build",
    ["tests/e2e", "tests/core"],
    ["2 passed, 0 failed", 0, "built"],
  ],
  [
    "a test outside e2e cannot use the site, even a built one",
    ["tests/e2e", "tests/misplaced"],
    ["1 passed, 1 failed", 1, "built"],
  ],
  [
    "a failed build fails with what needs it, and the rest still runs",
    ["tests/e2e", "tests/core"],
    ["1 passed, 2 failed", 1, "unbuilt"],
    "process.exit(1);",
  ],
  [
    "a Jest that crashes counts as a failure",
    ["tests/native"],
    ["0 passed, 1 failed", 1, "unbuilt"],
  ],
  [
    "a mistyped path is refused, even beside a good one",
    ["tests/core", "tests/cor"],
    ["There are no tests under tests/cor.", 1, "unbuilt"],
  ],
]) {
  test(name, () => assert.deepEqual(npmTest(paths, build), expected));
}
