/**
 * takes.js
 * What the browser itself recorded. A busy machine drops audio, so a take's
 * length is compared with this, and not with the time that it took.
 */

import { decode } from "./ffmpeg.js";

export const watchTakes = (page) =>
  page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      const began = performance.now();
      this.addEventListener("dataavailable", ({ data }) => {
        window.lastTake = { data, openMs: performance.now() - began };
      });
      start.call(this);
    };
  });

/** How long the microphone was open, and how much audio it gave. */
export async function lastTake(page) {
  const { openMs, bytes } = await page.evaluate(async () => ({
    openMs: window.lastTake.openMs,
    bytes: new Uint8Array(await window.lastTake.data.arrayBuffer()),
  }));
  return { openMs, caughtMs: decode(bytes).durationMs };
}
