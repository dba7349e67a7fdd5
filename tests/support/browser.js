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

/**
 * Pages get a fake microphone once their context grants the permission.
 * Other `options` go to Playwright.
 */
export function launchBrowser(extraArguments = [], options) {
  const executablePath = findChromium();
  assert(executablePath, "Chromium is missing: run `npm run setup`.");
  return chromium.launch({
    executablePath,
    args: [
      "--disable-quic",
      // WebRTC then offers only the address that our STUN tells it: loopback.
      "--webrtc-ip-handling-policy=default_public_interface_only",
      "--use-fake-device-for-media-stream",
      ...extraArguments,
    ],
    ...options,
  });
}

/** For tests. Benchmarks keep the browser as people have it. */
export const launchLeanBrowser = (extraArguments) =>
  launchBrowser(extraArguments, {
    executablePath: join(import.meta.dirname, "leanChromium.sh"),
    env: { ...process.env, CHROMIUM: findChromium() },
  });

/** Runs in the page: ends once nothing fades or slides. Frames count, not time. */
async function comeToRest() {
  // React Native's Animated writes inline styles, which getAnimations cannot see.
  const look = () =>
    [...document.querySelectorAll("[style*=opacity]")]
      .map(({ style }) => style.opacity)
      .join();
  const willEnd = ({ playState, effect }) =>
    playState === "running" && effect.getComputedTiming().endTime < Infinity;
  for (let still = 0; still < 3;) {
    const before = look();
    await new Promise(requestAnimationFrame);
    const moving = look() !== before || document.getAnimations().some(willEnd);
    still = moving ? 0 : still + 1;
  }
}

export async function assertAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  // Text that is fading in has too little contrast.
  await page.evaluate(comeToRest);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ["violations"] }),
  );
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
  assert.deepEqual(serious, []);
}
