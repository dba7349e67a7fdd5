/**
 * command.js
 * Runs `group-soundboard` to its end.
 */

import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../../server/paths.js";
import { scratchFolder } from "./scratch.js";

export const dist = scratchFolder({ "index.html": "home" });

export function command(args, env) {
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

export function assertOneLine({ status, stdout, stderr }, ...causes) {
  assert.ok(status > 0, `It ended with ${status}`);
  assert.equal(stdout, "");
  assert.match(stderr, /^.+\n$/);
  for (const cause of causes) assert.ok(stderr.includes(cause), stderr);
}
