import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, makeFile } from "../support/boards.js";
import { startRelay } from "../sync/support.js";

const suite = appSuite(["--host-resolver-rules=MAP lan.test 127.0.0.1"]);

/** A device that plays sounds here, and a friend whom the relay lets send at any pace. */
async function listening(t, options) {
  const clock = { offset: 0 };
  const { url: relay } = await startRelay(t, {
    sendIntervalMs: 0,
    now: () => Date.now() + clock.offset,
  });
  const contents = await makeContents(["Dinner", "Hurry"], { relay });
  const { board } = contents;
  const friend = await suite.friend(t, board, relay);
  const app = await suite.device(t, options);
  await app.join(await writeGroupFile(contents));
  await app.sees("2 members");
  await app.playSoundsHere();
  const [dinner, hurry] = board.sounds.map(({ id }) => id);
  return { app, friend, board, clock, dinner, hurry };
}

const bodies = async (app) =>
  (await app.notified()).map(({ body }) => body.split("\n")[0]);

async function toggle(app, name) {
  await app.press("Group settings");
  const control = app.role("switch", name);
  const before = await control.isChecked();
  await control.click();
  await until(async () => (await control.isChecked()) !== before);
  await app.back();
}

test("acceptance 6: a muted group shows and plays nothing", async (t) => {
  const { app, friend, dinner, hurry } = await listening(t);
  await toggle(app, "Mute group");
  await app.stopClock();
  await friend.send(dinner);
  // The countdown starts once the bing has been dealt with.
  await app.page.getByRole("timer").waitFor();
  assert.deepEqual([await app.notified(), await app.played()], [[], []]);
  await app.startClock();
  await app.press("Unmute");
  await app.button("Unmute").waitFor({ state: "detached" });
  await friend.send(hurry);
  await app.sees("🔔 Hurry");
  await app.press("Activity");
  await app.sees("The last 100");
  assert.equal(
    await app.page.getByRole("button", { name: "Replay" }).count(),
    1,
  );
  assert.deepEqual(await bodies(app), ["🔔 Hurry"]);
});

test("acceptance 7: a muted sound does not arrive, and others do", async (t) => {
  const { app, friend, dinner, hurry } = await listening(t);
  await toggle(app, "Mute Dinner");
  await app.button("Dinner, muted").waitFor();
  await friend.send(dinner);
  await friend.send(hurry);
  await until(async () => (await bodies(app)).length);
  assert.deepEqual(
    [await bodies(app), (await app.played()).length],
    [["🔔 Hurry"], 1],
  );
});

test("a timed mute ends by itself", async (t) => {
  const { app } = await listening(t);
  await app.page.clock.install();
  await app.press("Group settings");
  await app.press("Mute for 1 hour");
  await app.back();
  await app.sees(/Muted until .*\d/);
  await app.page.clock.fastForward("59:00");
  await app.button("Unmute").waitFor();
  await app.page.clock.fastForward("01:01");
  await app.button("Unmute").waitFor({ state: "detached" });
});

test("a device can be named, muted and removed", async (t) => {
  const { app, friend, dinner } = await listening(t);
  await app.press("Group settings");
  await app.page.getByRole("button", { name: "Fox" }).click();
  await app.role("textbox", "Your name for this device").fill("Mum");
  await app.role("switch", "Mute this device").click();
  await app.press("Done");
  await app.page.getByRole("button", { name: /Mum Muted/ }).click();
  await app.sees("still hears your sounds");
  await app.press("Remove device");
  await app.back();
  await app.sees("1 member");
  await friend.send(dinner);
  await app.sees("2 members");
  assert.deepEqual(await app.notified(), []);
});

test("an unknown sound asks for the file, and marks the group unread", async (t) => {
  const { app, friend } = await listening(t);
  await app.back();
  await app.stopClock();
  await friend.send(randomUUID());
  await app.sees("New sound — ask for the updated group file");
  const [{ silent }] = await until(
    async () => (await app.notified()).length && app.notified(),
  );
  assert.deepEqual([silent, await app.played()], [false, []]);
  await app.startClock();
  await app.page.getByRole("button", { name: /Family.*unread/ }).click();
  await app.onBoard();
  await app.back();
  await app.button("Family, 2 sounds · 2 members").waitFor();
});

test("a friend's sound is not played into a recording", async (t) => {
  const { app, friend, dinner } = await listening(t);
  await app.press("Add sound");
  await app.press("Record");
  await app.button("Stop").waitFor();
  await friend.send(dinner);
  const { silent } = await until(async () => (await app.notified())[0]);
  assert.deepEqual([silent, await app.played()], [true, []]);
});

test("sounds sent while the page was closed come once, and wait on the Board", async (t) => {
  const { app, friend, dinner, hurry } = await listening(t);
  await app.page.goto("about:blank");
  for (const sound of [dinner, dinner, hurry]) await friend.send(sound);
  await app.openGroup("Family");
  await app.sees("You missed 3 sounds");
  assert.deepEqual(await bodies(app), ["🔔 Hurry +2 more"]);
  const before = (await app.played()).length;
  await app.openNotices();
  await app.page.getByRole("button", { name: "Replay Hurry, 🦊 Fox" }).click();
  await app.hasPlayed(before + 1);
  await app.page.reload();
  await app.tap("Dinner");
  await app.press("Dismiss");
  await friend.send(dinner);
  await until(async () => (await bodies(app)).length);
  assert.deepEqual(await bodies(app), ["🔔 Dinner"]);
});

test("replaying the missed sounds takes their notice away", async (t) => {
  const { app, friend, dinner, hurry } = await listening(t);
  await app.page.goto("about:blank");
  for (const sound of [dinner, dinner, hurry]) await friend.send(sound);
  await app.openGroup("Family");
  const replay = (label) =>
    app.page
      .getByRole("button", { name: `Replay ${label}` })
      .first()
      .click();
  await app.openNotices();
  await replay("Hurry");
  await app.sees("You missed 2 sounds");
  await replay("Dinner");
  await app.text("You missed").waitFor({ state: "hidden" });
});

test("ten sounds queued while a tab slept give one notification, and no stale sound", async (t) => {
  const { app, friend, clock, dinner } = await listening(t);
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send("Debugger.enable");
  const paused = new Promise((resolve) =>
    devtools.once("Debugger.paused", resolve),
  );
  // The page stops mid-task with its socket open, and wakes an hour later.
  devtools.send("Runtime.evaluate", {
    expression:
      "debugger; { const { now } = Date; Date.now = () => now() + 3600000; }",
  });
  await paused;
  for (let count = 0; count < 10; count++) {
    await friend.send(dinner);
    clock.offset += 5000;
  }
  clock.offset = 3600000;
  await devtools.send("Debugger.resume");
  await app.sees("You missed 10 sounds");
  await until(async () => (await bodies(app)).length);
  assert.deepEqual(
    [await bodies(app), await app.played()],
    [["🔔 Dinner +9 more"], []],
  );
});

for (const host of ["127.0.0.1", "lan.test"]) {
  test(`two tabs at ${host} play a bing once, and keep each other's edits`, async (t) => {
    const url = `http://${host}:${suite.site.port}`;
    const { app, friend, dinner, hurry } = await listening(t, {
      url,
      permissions: [],
    });
    const other = await app.newTab();
    await other.openGroup("Family");
    const total = async () =>
      (await app.played()).length + (await other.played()).length;
    await friend.send(dinner);
    for (const tab of [app, other]) await tab.sees("From 🦊 Fox");
    await until(total);

    for (const tab of [app, other]) await tab.press("Group settings");
    const switches = [
      app.role("switch", "Mute Dinner"),
      other.role("switch", "Mute group"),
    ];
    await Promise.all(switches.map((control) => control.click()));
    await until(() => other.role("switch", "Mute Dinner").isChecked());
    await until(() => app.role("switch", "Mute group").isChecked());
    assert.equal(await total(), 1);

    await other.role("switch", "Mute group").click();
    await until(
      async () => !(await app.role("switch", "Mute group").isChecked()),
    );
    await other.page.close();
    await friend.send(hurry);
    await app.page.getByRole("alert").getByText("Hurry").waitFor();
  });
}

test("with notifications denied the Board says so, until sounds play here", async (t) => {
  const app = await suite.device(t, { permissions: [] });
  await app.join(await makeFile(["Dinner"]));
  await app.sees("You won't hear friends' sounds");
  await app.playSoundsHere();
  await app.text("You won't hear").waitFor({ state: "hidden" });
});

test("when the browser blocks sound, the notification rings and one tap allows it", async (t) => {
  const { app, friend, dinner } = await listening(t);
  // Playwright's own calls count as a touch, so the policy is stood in for.
  await app.page.addInitScript(() => {
    const { resume } = AudioContext.prototype;
    let touched = false;
    addEventListener("pointerdown", () => (touched = true), { capture: true });
    Object.defineProperty(navigator, "userActivation", {
      get: () => ({ isActive: touched, hasBeenActive: touched }),
    });
    window.AudioContext = class extends AudioContext {
      get state() {
        return touched ? super.state : "suspended";
      }
      resume() {
        return touched ? resume.call(this) : new Promise(() => {});
      }
    };
  });
  await app.page.reload();
  await app.sees("The browser is blocking sound");
  await app.stopClock();
  await friend.send(dinner);
  const notification = await until(async () => {
    // The app gives the browser a moment to allow the sound.
    await app.passTime(10);
    return (await app.notified())[0];
  });
  assert.deepEqual([notification.silent, await app.played()], [false, []]);
  await app.page.getByRole("button", { name: "Answer:" }).click();
  await app.hasPlayed(1);
  await app.text("blocking sound").waitFor({ state: "hidden" });
});
