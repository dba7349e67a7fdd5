import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { chmodSync, readFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../server/paths.js";
import { scratchFolder } from "./scratch.js";

const lastLine = (text) => text.trimEnd().split("\n").at(-1);

/** Runs a test file through the runner, in a process of its own. */
function tally(source) {
  const folder = scratchFolder({
    "a.test.mjs": `import { describe, test } from "node:test";\n${source}`,
    "run.mjs": `
      import { runNodeTest } from "${import.meta.resolve("../../scripts/test/runners.js")}";
      const { output, ...counts } = await runNodeTest(process.argv[2]);
      console.log(JSON.stringify(counts));`,
  });
  const { stdout } = spawnSync(
    process.execPath,
    ["run.mjs", join(folder, "a.test.mjs")],
    { cwd: folder, env: {}, encoding: "utf8" },
  );
  return JSON.parse(lastLine(stdout));
}

test("the tally counts tests, and not the suites round them", () => {
  const source = `describe("suite", () => {
    test("a", () => {});
    test("b", () => {});
    test("c", () => { throw new Error(); });
    test("d", { skip: true }, () => {});
  });`;
  assert.deepEqual(tally(source), { passed: 2, failed: 1, skipped: 1 });
});

for (const [fault, source] of Object.entries({
  "does not parse": "test(",
  "is killed": `test("a", () => process.kill(process.pid, "SIGKILL"));`,
  "throws after its tests": `test("a", () => { setTimeout(() => { throw new Error(); }, 50); });`,
})) {
  test(`a test file that ${fault} counts as a failure`, () => {
    assert.equal(tally(source).failed, 1);
  });
}

/** Runs .ci/run with an npm whose `failing` command fails. */
function runCi({ failing, summary }) {
  const folder = scratchFolder({
    ".ci/run": readFileSync(join(ROOT, ".ci/run")),
    npm: `#!/bin/sh
      if [ "$*" = test ]; then echo "${summary}"; fi
      [ "$*" != "${failing}" ]`,
  });
  chmodSync(join(folder, "npm"), 0o755);
  const { stdout, status } = spawnSync("bash", [join(folder, ".ci/run")], {
    env: { PATH: folder + delimiter + process.env.PATH },
    encoding: "utf8",
  });
  return [lastLine(stdout), status];
}

for (const [failing, summary, expected] of [
  ["nothing", "7 passed, 0 failed", ["7 passed, 0 failed", 0]],
  ["ci", "7 passed, 0 failed", ["0 passed, 1 failed", 1]],
  ["run setup", "7 passed, 0 failed", ["0 passed, 1 failed", 1]],
  ["test", "5 passed, 2 failed", ["5 passed, 2 failed", 1]],
  ["run check", "7 passed, 0 failed", ["7 passed, 1 failed", 1]],
]) {
  test(`CI ends with "${expected[0]}" when ${failing} fails`, () => {
    assert.deepEqual(runCi({ failing, summary }), expected);
  });
}
