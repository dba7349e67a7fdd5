import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertAccessible, launchLeanBrowser } from "../support/browser.js";

const browser = await launchLeanBrowser();
after(() => browser.close());

async function pageWith(colour) {
  const page = await browser.newPage();
  await page.setContent(
    `<html lang="en"><title>Fade</title><p style="color: ${colour}">Delete</p>`,
  );
  return page;
}

const FADES = {
  CSS: (text) => void text.animate({ opacity: [0.2, 0.2, 1] }, 1500),
  script(text) {
    text.style.opacity = 0.1;
    (async () => {
      for (let frame = 1; frame <= 60; frame++) {
        await new Promise(requestAnimationFrame);
        text.style.opacity = frame < 60 ? 0.1 + frame / 600 : 1;
      }
    })();
  },
};

for (const [means, fade] of Object.entries(FADES)) {
  test(`the access check waits for text that fades in by ${means}`, async () => {
    const page = await pageWith("black");
    await page.locator("p").evaluate(fade);
    await assertAccessible(page);
  });
}

test("the access check refuses text that stays faint", async () => {
  await assert.rejects(assertAccessible(await pageWith("#ccc")), /contrast/);
});
