/**
 * What the Board says of a hold when the relay or the network fails it.
 */

import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { symlinkSync } from "node:fs";
import { test } from "node:test";

import { removeSound } from "../../core/board/board.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { ROOT } from "../../server/paths.js";
import { startRelayProcess, tempFolder } from "../relay/support/processes.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { byFriend, makeContents } from "../support/boards.js";
import { startSite } from "../support/site.js";

const suite = appSuite();
const FIRST_RELEASE = "38a6d72";
const SEND = "**/v1/send";
const [DINNER, HURRY] = ["🔔 Dinner", "🔔 Hurry"];

/** From Groups, joins a group that has one friend listening. */
async function join(t, app, fields, friendsBoard = (board) => board) {
  const contents = await makeContents(["Dinner", "Hurry"], fields);
  const { board } = contents;
  const friend = await suite.friend(t, friendsBoard(board), fields?.relay);
  await app.join(await writeGroupFile(contents));
  await app.sees("2 members");
  await until(() => friend.stream.cards(board.topicId)?.length);
  return { app, friend, board };
}

const withFriend = async (t, ...rest) =>
  join(t, await suite.device(t), ...rest);

async function ownRelay(t, args) {
  const relay = await startRelayProcess({}, args);
  t.after(() => relay.stop("SIGKILL"));
  return relay;
}

async function leave(app) {
  for (const name of ["Group settings", "Leave group", "Leave"])
    await app.press(name);
  await app.sees("Just you so far");
}

test("a hold on a paused relay is unsure, then settled, and never heard late", async (t) => {
  const relay = await ownRelay(t);
  const { app, friend } = await withFriend(t, { relay: relay.url });
  await app.hold("Hurry");
  await app.sees("1 reached now");
  await app.countdownOver();

  relay.signal("SIGSTOP");
  await app.hold("Dinner");
  await app.sees("Not sure it was sent");
  relay.signal("SIGCONT");
  await app.sees(`Not sent: ${DINNER}`);
  await app.hold("Dinner");
  await app.sees(`Sent ${DINNER}`);
  const last = await friend.stream.heard(app.sends().at(-1).postDataJSON());
  assert.deepEqual(friend.stream.bings.slice(1), [last]);
});

test("a send whose answer is lost is Sent once that is known, and a second hold repeats nothing", async (t) => {
  const { app, friend } = await withFriend(t);
  await app.page.route(SEND, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await app.hold("Dinner");
  await app.sees("Not sure it was sent");
  await app.hold("Dinner");
  await app.page.unrouteAll({ behavior: "wait" });
  await app.sees(`Sent ${DINNER}`);
  const bodies = new Set(app.sends().map((one) => one.postData()));
  assert.deepEqual([bodies.size, friend.stream.bings.length], [1, 1]);
  await app.press("Activity");
  await app.page.getByRole("button", { name: "Replay Dinner" }).click();
});

test("the foot drops Sent for an offline hold, a deleted sound and a group that was left", async (t) => {
  const { app, friend } = await withFriend(t);
  const foot = () => app.page.getByRole("status").last().innerText();
  await app.hold("Dinner");
  await app.sees(`Sent ${DINNER}`);
  await app.press("Edit");
  await app.page.getByRole("button", { name: "Dinner" }).first().click();
  await app.press("Delete sound");
  await app.press("Delete");
  await app.press("Done");
  await app.sees("Hold to send");
  assert.doesNotMatch(await foot(), /Sent|Removed/);

  await app.countdownOver();
  await app.hold("Hurry");
  await app.sees(`Sent ${HURRY}`);
  await app.context.setOffline(true);
  await app.sees("You're offline");
  await app.hold("Hurry");
  await app.sees(`Not sent: ${HURRY}`);
  await app.context.setOffline(false);
  await app.countdownOver();
  await app.hold("Hurry");
  await app.sees(`Sent ${HURRY}`);
  await leave(app);
  assert.equal(friend.stream.bings.length, 3);
});

const refuse = (route) => route.fulfill({ status: 400, json: {} });

test("leaving cancels a hold, and its Retry", async (t) => {
  const { app, friend } = await withFriend(t);
  await app.page.route(SEND, refuse, { times: 1 });
  await app.stopClock();
  await app.hold("Dinner");
  await app.button("Retry").waitFor();
  await app.button("Group settings").press("Enter");
  await app.press("Leave group");
  await app.passTime(1000);
  await app.press("Leave");
  await app.passTime(1000);
  await app.sees("Just you so far");
  await app.press("Retry");
  await app.sees("You have since left 🏠 Family");
  assert.deepEqual([app.sends().length, friend.stream.bings], [1, []]);
});

test("a hold while another group's is pending is told, and each failure is named", async (t) => {
  const { app } = await withFriend(t, { name: "Trip" });
  await app.back();
  const { friend } = await join(t, app);
  const held = new Promise((resolve) =>
    app.page.route(SEND, resolve, { times: 1 }),
  );
  await app.stopClock();
  await app.hold("Dinner");
  await app.back();
  await app.page.getByRole("button", { name: "Trip" }).click();
  await app.hold("Hurry");
  await app.sees(`Couldn't send ${HURRY} to 🏠 Trip`);
  await app.sees("Another sound was still on its way");
  await refuse(await held);
  await app.sees(`Couldn't send ${DINNER} to 🏠 Family`);
  await app.press("Retry");
  await until(() => friend.stream.bings.length === 1);
});

test("a hold of a sound that someone lacks says so", async (t) => {
  const { app } = await withFriend(t, undefined, (board) =>
    removeSound(board, board.sounds[0].id, byFriend()),
  );
  await app.hold("Dinner");
  await app.sees("1 reached now. 🦊 Fox doesn't have this sound yet");
});

test("a board that nobody has joined just plays while its relay is stopped", async (t) => {
  const site = await startSite();
  t.after(site.stop);
  const app = await suite.device(t, site);
  await app.addDemoGroup();
  const [first] = await app.soundNames();
  const connecting = app.page.waitForEvent("websocket");
  await app.press("Share");
  await connecting;
  await app.back();
  await site.stop();
  // The second try shows that the first has failed.
  for (let tries = 0; tries < 2; tries += 1)
    await app.page.waitForEvent("websocket");
  await app.hold(first);
  await app.hasPlayed(1);
  await app.sees("Just you so far");
  const text = await app.page.locator("body").innerText();
  assert.doesNotMatch(text, /Can't connect|Couldn't send|Not sent/);
  assert.deepEqual(app.sends(), []);
});

test("the app sends and receives through the relay of release 0.1.0", async (t) => {
  const folder = tempFolder();
  const unpack = `git archive ${FIRST_RELEASE} core relay | tar -xC "$0"`;
  if (spawnSync("sh", ["-c", unpack, folder], { cwd: ROOT }).status !== 0) {
    return t.skip("This copy has no git history.");
  }
  symlinkSync(`${ROOT}/node_modules`, `${folder}/node_modules`);
  const { url: relay } = await ownRelay(t, [`${folder}/relay/main.js`]);
  const { app, friend, board } = await withFriend(t, { relay });
  assert.equal(friend.stream.ready.version, undefined);
  await friend.send(board.sounds[1].id);
  await until(async () => (await app.notified()).length === 1);
  await app.role("timer").waitFor();
  await app.countdownOver();
  await app.page.route(
    SEND,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.hold("Dinner");
  await app.sees(`Sent ${DINNER}`);
  assert.equal(friend.stream.bings.length, 1);
});
