/**
 * browser.js
 * Starts the machine's own Chromium, and checks pages for accessibility.
 */

import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import axe from "axe-core";
import { chromium } from "playwright-core";

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** The path of Chromium: `CHROMIUM`, or the first one on PATH or in Applications. */
export function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) =>
      join(folder, name),
    ),
  );
  return (
    process.env.CHROMIUM ??
    [...onPath, "/Applications/Chromium.app/Contents/MacOS/Chromium"].find(
      existsSync,
    )
  );
}

/** Pages get a fake microphone once their context grants the permission. */
export function launchBrowser(extraArguments = []) {
  const executablePath = findChromium();
  assert(executablePath, "Chromium is missing: run `npm run setup`.");
  return chromium.launch({
    executablePath,
    args: [
      "--disable-quic",
      "--use-fake-device-for-media-stream",
      ...extraArguments,
    ],
  });
}

export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
  assert.deepEqual(serious, []);
}
