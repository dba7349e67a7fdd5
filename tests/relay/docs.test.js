/**
 * docs.test.js
 * The commands in docs/protocol.md run and print what the page says, and its
 * tables match the relay's.
 */

import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { promisify } from "node:util";
import { CLOSE_CODES, REFUSALS } from "../../relay/errors.js";
import { createClock, startRelay } from "./support/relays.js";

const ROOT = new URL("../../", import.meta.url);
const page = readFileSync(new URL("docs/protocol.md", ROOT), "utf8");

test("the commands print what their comments show", async (t) => {
  const { url } = await startRelay(t, {}, { now: createClock().now });
  const script = [...page.matchAll(/```sh\n(.*?)```/gs)]
    .map(([, block]) => block)
    .join("");
  const { stdout } = await promisify(execFile)("sh", ["-ec", script], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, RELAY: url },
  });
  const shown = script.match(/(?<=^# ).*\n/gm).join("");
  const pattern = shown.replace(/[{}[\]]/g, "\\$&").replaceAll("…", ".+");
  assert.match(stdout, new RegExp(`^${pattern}$`));
});

test("every error and close code is listed", () => {
  const closes = Object.entries(CLOSE_CODES);
  const refusals = Object.entries(REFUSALS).map(([name, [status]]) => [
    name,
    status,
  ]);
  for (const [name, code] of [...refusals, ...closes]) {
    assert.match(page, new RegExp(`^\\| ${code} .*\`${name}\``, "m"));
  }
});
