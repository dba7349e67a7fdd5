import assert from "node:assert/strict";
import { test } from "node:test";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { openBing } from "../../core/wire/messages.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, numbered } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";

const suite = appSuite();
const LAPTOP = { width: 1366, height: 657 };
const IPHONE_INSETS = { top: 47, bottom: 34 };

async function withFriend(t, count, options) {
  const contents = await makeContents(numbered(count));
  const { board } = contents;
  const friend = await suite.friend(t, board);
  const app = await suite.device(t, options);
  await app.join(await writeGroupFile(contents));
  await app.sees("2 members");
  const heard = () =>
    friend.stream.bings.map((bing) => {
      const { soundId } = openBing(bing, board.keyB64);
      return board.sounds.find(({ id }) => id === soundId).label;
    });
  return { app, friend, board, heard };
}

/** How many buttons have nothing over their top, middle or foot. */
const wholeInView = (app) =>
  app.page.getByTestId("sound").evaluateAll(
    (all) =>
      all.filter((button) => {
        const { x, width, top, bottom } = button.getBoundingClientRect();
        return [top + 1, (top + bottom) / 2, bottom - 1].every((y) =>
          button.contains(document.elementFromPoint(x + width / 2, y)),
        );
      }).length,
  );

test("one notice shows, none moves the grid, and nine buttons stay whole between the safe areas", async (t) => {
  const { app, friend, board } = await withFriend(t, 48, { permissions: [] });
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: IPHONE_INSETS,
  });
  await app.page.reload();
  const header = app.page.getByRole("banner").filter({ visible: true });
  await until(
    async () => (await header.boundingBox()).height === 56 + IPHONE_INSETS.top,
  );
  const place = () => app.button("Sound 1").boundingBox();
  const before = await place();
  async function check(text) {
    await app.sees(text);
    assert.deepEqual(await place(), before, text);
    assert((await wholeInView(app)) >= 9, text);
    assert((await app.page.getByTestId("notice").count()) <= 1, text);
  }

  await check("You won't hear friends' sounds");
  assert.equal(await app.text("Tap to hear. Hold to send.").count(), 0);
  await app.openNotices();
  await app.sees("Tap to hear. Hold to send.");
  await assertAccessible(app.page);
  await app.press("Close");
  await app.playSoundsHere();
  await app.role("switch", "Play sounds here").scrollIntoViewIfNeeded();
  await app.stopClock();
  await friend.send(board.sounds[1].id);
  await check("Fox sent");
  await app.startClock();
  await app.context.setOffline(true);
  await check("You're offline");
});

test("a friend's sound lights its button, one hold answers after the countdown, and Groups shows it", async (t) => {
  const { app, friend, board, heard } = await withFriend(t, 3, {
    colorScheme: "dark",
    reducedMotion: "reduce",
  });
  await app.stopClock();
  await friend.send(board.sounds[1].id);
  await app.button("Sound 2").locator("..").getByText("🦊 Fox").waitFor();
  const card = "Answer: 🦊 Fox sent Sound 2.";
  await app.hold(`${card} Tap to hear it again`);
  assert.deepEqual(app.sends(), []);
  await app.startClock();
  await app.button(`${card} Hold to send it back`).waitFor();
  await app.stopClock();
  await app.hold(`${card} Hold to send it back`);
  await app.startClock();
  await until(() => heard().length > 0);
  assert.deepEqual(heard(), ["Sound 2"]);
  await app.text("Fox sent").waitFor({ state: "detached" });
  await app.back();
  await app.sees(/🔔 Sound 2 · You · \d/);
});

for (const touch of [true, false]) {
  test(`a ${touch ? "finger" : "mouse"} that wobbles sends once, and a slow scroll does nothing`, async (t) => {
    const { app, heard } = await withFriend(t, 48, { touch });
    await app.stopClock();
    const scrolling = await app.touchDown("Sound 8");
    for (let step = 1; step <= 20; step++) {
      await scrolling.move(0, -2 * step);
      await app.passTime(30);
    }
    await scrolling.lift();
    const finger = await app.touchDown("Sound 8");
    for (const [dx, dy] of [
      [5, 3],
      [12, 0],
      [0, 12],
      [-9, -9],
    ]) {
      await finger.move(dx, dy);
      await app.passTime(80);
    }
    await app.passTime(280);
    await finger.lift();
    await app.startClock();
    await until(() => heard().length > 0);
    assert.deepEqual(
      [heard(), app.sends().length, await app.played()],
      [["Sound 8"], 1, []],
    );
  });
}

test("48 buttons fit on a laptop, where keys play, send, stop and search", async (t) => {
  const { app, heard } = await withFriend(t, 48, { viewport: LAPTOP });
  const { keyboard } = app.page;
  assert.equal(await wholeInView(app), 48);
  await assertAccessible(app.page);
  await app.repeatSounds();
  await keyboard.press("q");
  await app.hasPlayed(1);
  await app.button("Stop playing").waitFor();
  await keyboard.press("Escape");
  await app.button("Stop playing").waitFor({ state: "detached" });
  await keyboard.press("Shift+Digit2");
  await until(() => heard().length === 1);

  await keyboard.press("/");
  await app.role("searchbox", "Search sounds").waitFor();
  await keyboard.type("SOUND 47");
  await until(async () => (await app.soundNames()).join() === "Sound 47");
  await app.countdownOver();
  await keyboard.press("Shift+Enter");
  await until(() => heard().length === 2);
  await keyboard.type("x");
  await app.sees("No sound has that name");
  await keyboard.press("Escape");
  await until(async () => (await app.soundNames()).length === 48);

  await app.press("Group settings");
  await keyboard.press("q");
  await app.back();
  assert.deepEqual(
    [heard(), (await app.played()).length],
    [["Sound 2", "Sound 47"], 1],
  );
});
