import assert from "node:assert/strict";
import { test } from "node:test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { joinLink, readJoinLink } from "../../core/wire/joinLink.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, makeFile } from "../support/boards.js";

const suite = appSuite();

async function scan(app) {
  await app.role("img", "QR code of the join link").scrollIntoViewIfNeeded();
  const { data, width, height } = PNG.sync.read(await app.page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

test("from a link to a full board that is heard takes three presses, name and reload included", async (t) => {
  const ana = await suite.device(t);
  await ana.press("Settings");
  await ana.page.getByRole("textbox", { name: /nickname/i }).fill("Ana");
  await ana.back();
  await ana.addDemoGroup();
  const sounds = await ana.soundNames();
  await ana.press("Share");
  const link = await scan(ana);
  await ana.back();

  const ben = await suite.device(t, { touch: true, isNew: true });
  let presses = 0;
  await ben.context.exposeFunction("countPress", () => presses++);
  await ben.context.addInitScript(() =>
    addEventListener("pointerdown", window.countPress, { capture: true }),
  );
  await ben.page.goto(`${link}&utm_source=chat`);
  await ben.sees("Ana invites you to");
  await ben.page.reload();
  await ben.role("heading", "Demo group").waitFor();
  assert(await ben.role("switch", "Swap sounds directly").isChecked());
  await ben.role("textbox", "Your nickname (optional)").tap();
  await ben.page.keyboard.type("Ben");
  await ben.role("switch", "Play sounds here").tap();
  await ben.tap("Join as new group");
  await until(async () => (await ben.soundNames()).length === sounds.length);
  assert.deepEqual(await ben.soundNames(), sounds);

  await ana.sees("2 members");
  await ana.hold(sounds[0]);
  await ben.hasPlayed(1);
  await ben.sees("From Ana");
  await ana.sees(/\bBen\b/);
  assert.equal(presses, 3);

  await ben.page.reload();
  await ben.onBoard();
  assert.equal(await ben.text("invites you").count(), 0);
});

test("an invitation that was turned down does not come back with a reload", async (t) => {
  const app = await suite.device(t);
  const { board } = await makeContents([], { relay: app.url });
  await app.page.goto(joinLink(app.url, board));
  await app.sees("You're invited to");
  await app.back();
  await app.sees("No groups yet");
  await app.page.reload();
  await app.press("Create group");
  assert.equal(await app.text("You're invited to").count(), 0);
});

test("the QR code of a name of 40 family emoji is read from a small, dark screen", async (t) => {
  const viewport = { width: 320, height: 568 };
  const app = await suite.device(t, { viewport, colorScheme: "dark" });
  const name = "👨‍👩‍👧‍👦".repeat(40);
  await app.join(await makeFile(["Dinner"], { name }));
  await app.press("Share");
  const link = await scan(app);
  assert(name.startsWith(readJoinLink(link).name.slice(0, -1)));

  const friend = await suite.device(t);
  await friend.page.goto(link);
  await friend.press("Join as new group");
  await friend.sees(name);
});
