/**
 * screenshots.js
 * `node scripts/screenshots.js`: retakes the pictures in docs/images/, which
 * the README and the home page show, from the built app and editor.
 */

import { join } from "node:path";
import { readGroupFile, writeGroupFile } from "../core/file/groupFile.js";
import { ROOT } from "../server/paths.js";
import { openApp } from "../tests/support/app.js";
import { DESKTOP, launchBrowser } from "../tests/support/browser.js";
import { startSite } from "../tests/support/site.js";

const image = (name) => ({ path: join(ROOT, "docs/images", `${name}.png`) });

async function takeBoard(browser, url) {
  const pack = await fetch(`${url}/packs/group-chats.bingbong`);
  const { board, audio } = await readGroupFile(await pack.bytes());
  const sounds = board.sounds.slice(0, 12);
  const named = { ...board, sounds, name: "Game night", emoji: "🎲" };
  const app = await openApp(browser, url, {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    touch: true,
  });
  await app.join(await writeGroupFile({ board: named, audio }));
  const file = await app.shareFile();
  const ben = await openApp(browser, url);
  await ben.pickFile(file);
  await ben.role("textbox", "Your nickname (optional)").fill("Ben");
  await ben.press("Join as new group");
  await app.sees("Ben joined");
  await app.press("OK");
  await app.playSoundsHere();
  await ben.hold("Air horn");
  await app.sees("Hold to send it back");
  await app.page.screenshot(image("board"));
}

async function takeEditor(browser, url) {
  const page = await browser.newPage({ viewport: DESKTOP });
  await page.goto(`${url}/editor/`);
  await page.getByRole("button", { name: "Try an example" }).click();
  await page.getByRole("button", { name: "Export MP3" }).click({ trial: true });
  // For the waveforms to be drawn, and the playhead to move along.
  await page.waitForTimeout(1500);
  await page.mouse.move(0, 0);
  await page.screenshot(image("editor"));
  await page.emulateMedia({ colorScheme: "dark" });
  await page.waitForTimeout(300);
  await page.screenshot(image("editor-dark"));
}

const [site, browser] = await Promise.all([startSite(), launchBrowser()]);
try {
  await takeBoard(browser, site.url);
  await takeEditor(browser, site.url);
} finally {
  await Promise.all([site.stop(), browser.close()]);
}
