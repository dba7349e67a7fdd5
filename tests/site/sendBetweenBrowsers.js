/**
 * sendBetweenBrowsers.js
 * The product's main job, as the check of an installed copy.
 */

import assert from "node:assert/strict";
import { openApp } from "../support/app.js";

/** One browser shares a pack and holds a button. The other must play that sound. */
export async function sendBetweenBrowsers(browser, url) {
  const [anna, ben] = [
    await openApp(browser, url),
    await openApp(browser, url),
  ];
  await anna.page.goto(`${url}/packs/`);
  await anna.role("link", "Add to the app").first().click();
  await anna.press("Join as new group");
  await anna.onBoard();
  await ben.join(await anna.shareFile());
  await ben.playSoundsHere();
  await anna.sees("2 members");

  const [, label] = await anna.soundNames();
  await anna.tap(label);
  const [preview] = await anna.hasPlayed(1);
  await anna.hold(label);
  const [received] = await ben.hasPlayed(1);
  assert.equal(received.sound, preview.sound);
  assert.deepEqual([...anna.errors, ...ben.errors], []);
}
