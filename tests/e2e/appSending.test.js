import assert from "node:assert/strict";
import { test } from "node:test";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { openBing } from "../../core/wire/messages.js";
import { createClock } from "../relay/support/relays.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, manifestOf, numbered } from "../support/boards.js";
import { startSite } from "../support/site.js";
import { startRelay } from "../sync/support.js";

const suite = appSuite();

/** A device on a shared Board, with one friend listening. */
async function withFriend(
  t,
  { labels = ["Dinner", "Hurry"], relay, ...options } = {},
) {
  const contents = await makeContents(labels, relay && { relay });
  const friend = await suite.friend(t, contents.board, relay);
  const app = await suite.device(t, options);
  await app.join(await writeGroupFile(contents));
  await app.sees("2 members");
  return { app, friend, board: contents.board };
}

for (const touch of [false, true]) {
  test(`acceptance 4: a hold on A plays on B and not on A, by ${touch ? "touch" : "mouse"}`, async (t) => {
    const [a, b] = [
      await suite.device(t, { touch }),
      await suite.device(t, { touch }),
    ];
    await a.addDemoGroup();
    const [first, second] = await a.soundNames();
    await b.join(await a.shareFile());
    await b.playSoundsHere();
    await a.sees("2 members");

    await b.stopClock();
    await a.hold(second);
    const [heard] = await b.hasPlayed(1);
    await b.page.getByRole("alert").filter({ hasText: second }).waitFor();
    await a.sees("1 reached now");
    const [notification] = await b.notified();
    assert.match(notification.title, /^\S+ Demo group$/);
    assert(notification.body.includes(second) && notification.silent);
    assert.deepEqual(
      [await a.played(), await a.notified(), a.sends().length],
      [[], [], 1],
    );

    await b.page.getByRole("timer").waitFor();
    await b.tap(first);
    await b.hasPlayed(2);
    await b.tap(second);
    const played = await b.hasPlayed(3);
    assert.deepEqual(
      played.map(({ sound }) => sound === heard.sound),
      [true, false, true],
    );
    assert.equal(b.sends().length, 0);

    await b.startClock();
    await b.countdownOver();
    await b.hold(first);
    const answer = await until(async () => (await a.notified())[0]);
    assert(answer.body.includes(first) && !answer.silent);
    assert.deepEqual(await a.played(), []);
  });
}

test("acceptance 5: a second hold within 5 s is refused with a countdown and no request", async (t) => {
  const { app } = await withFriend(t);
  await app.stopClock();
  await app.hold("Dinner");
  await app.sees("1 reached now");
  await app.passTime(1500);
  await app.hold("Hurry");
  await app.sees("Not sent: wait");
  await app.role("timer", "3 seconds left").waitFor();
  assert.deepEqual([app.sends().length, await app.played()], [1, []]);
});

test("acceptance 10: offline, a hold sends nothing and a tap still plays", async (t) => {
  const { app, friend } = await withFriend(t);
  await app.context.setOffline(true);
  await app.sees("You're offline");
  await app.hold("Dinner");
  await app.tap("Hurry");
  assert.deepEqual(
    [(await app.hasPlayed(1)).length, app.sends().length],
    [1, 0],
  );
  await app.context.setOffline(false);
  await app.text("You're offline").waitFor({ state: "hidden" });
  await app.hold("Dinner");
  await until(() => friend.stream.bings.length === 1);
});

test("acceptance 11: the relay gets a topic ID and ciphertext, and nothing else", async (t) => {
  const { app, board } = await withFriend(t);
  await app.hold("Dinner");
  await app.sees("1 reached now");
  const body = app.sends()[0].postDataJSON();
  assert.deepEqual(Object.keys(body), ["topicId", "nonceB64", "cipherB64"]);
  const { soundId, senderTag } = openBing(body, board.keyB64);
  assert.equal(soundId, board.sounds[0].id);
  const wire = app.requests
    .map((one) => JSON.stringify([one.url(), one.headers(), one.postData()]))
    .join();
  for (const secret of ["Dinner", "Family", board.keyB64, soundId, senderTag]) {
    assert(!wire.includes(secret), secret);
  }
  assert(app.requests.every((one) => new URL(one.url()).origin === app.url));
});

test("a hold on a solo board plays here, with no send", async (t) => {
  const app = await suite.device(t);
  await app.addDemoGroup();
  const [first] = await app.soundNames();
  await app.sees("Tap to hear. Hold to send.");
  await app.stopClock();
  await app.hold(first);
  await app.sees("Friends would see and hear");
  await app.press("Close message");
  await app.startClock();
  await app.shareFile();
  await app.hold(first);
  assert.deepEqual(
    [(await app.hasPlayed(2)).length, app.sends().length],
    [2, 0],
  );
  await app.context.setOffline(true);
  await app.sees("You're offline");
  await app.hold(first);
  await app.hasPlayed(3);
  await app.context.setOffline(false);
  await app.openGroup("Demo group");
  assert.equal(await app.text("Tap to hear. Hold to send.").count(), 0);
});

test("a toast goes by itself, and one that replaces it gets its own full time", async (t) => {
  const app = await suite.device(t);
  await app.addDemoGroup();
  const [first, second] = await app.soundNames();
  const toast = app.page
    .getByRole("alert")
    .filter({ hasText: "Friends would" });
  await app.stopClock();
  await app.hold(first);
  await toast.filter({ hasText: first }).waitFor();
  await app.passTime(4000);
  await app.hold(second);
  await toast.filter({ hasText: second }).waitFor();
  await app.passTime(4000);
  assert.equal(await toast.count(), 1);
  await app.passTime(2000);
  await toast.waitFor({ state: "detached" });
});

test("scrolling neither sends nor plays, and a context menu does not break a hold", async (t) => {
  const { app, friend } = await withFriend(t, {
    touch: true,
    labels: numbered(48),
  });
  const top = async () => (await app.button("Sound 8").boundingBox()).y;
  const before = await top();
  // Or a slow start to the scroll would be a hold.
  await app.stopClock();
  const scrolling = await app.touchDown("Sound 8");
  for (const dy of [-30, -60, -120]) await scrolling.move(0, dy);
  await app.passTime(600);
  await scrolling.lift();
  assert((await top()) < before);
  assert.deepEqual([await app.played(), app.sends()], [[], []]);

  // Real time, in which the browser would make its own long press of it.
  await app.startClock();
  const finger = await app.touchDown("Sound 11");
  await app.passTime(500);
  const menuOpens = await app
    .text("Sound 11")
    .evaluate((label) =>
      label.dispatchEvent(
        new MouseEvent("contextmenu", { bubbles: true, cancelable: true }),
      ),
    );
  await app.passTime(1500);
  await finger.lift();
  await until(() => friend.stream.bings.length === 1);
  const selected = await app.page.evaluate(() => String(getSelection()));
  assert.deepEqual(
    [menuOpens, selected, await app.played(), app.sends().length],
    [false, "", [], 1],
  );
});

test("a keyboard plays with Enter and sends with no hold", async (t) => {
  const { app, friend, board } = await withFriend(t);
  await app.button("Dinner").press("Enter");
  await app.hasPlayed(1);
  await app.page.keyboard.press("Tab");
  await app.page.keyboard.press("Enter");
  await app.sees("1 reached now");
  await app.countdownOver();
  await app.button("Hurry").press("Shift+Enter");
  await until(() => friend.stream.bings.length === 2);
  assert.deepEqual(
    friend.stream.bings.map((bing) => openBing(bing, board.keyB64).soundId),
    board.sounds.map(({ id }) => id),
  );
  assert.equal((await app.played()).length, 1);
});

test("whoever loses a race to send is told so", async (t) => {
  const { url: relay } = await startRelay(t, { now: createClock().now });
  const { app, friend, board } = await withFriend(t, { relay });
  await app.stopClock();
  await app.page.route("**/v1/send", async (route) => {
    await friend.send(board.sounds[1].id);
    await route.continue();
  });
  await app.hold("Dinner");
  await app.sees("Not sent: wait");
  assert.deepEqual(friend.stream.bings, []);
});

test("after a lost answer the same bytes go again by themselves, and are heard once", async (t) => {
  const { app, friend } = await withFriend(t);
  await app.page.route(
    "**/v1/send",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.stopClock();
  await app.hold("Dinner");
  await app.sees("1 reached now");
  const [first, second] = app.sends().map((one) => one.postData());
  assert.deepEqual([second, friend.stream.bings.length], [first, 1]);
});

test("when the relay stops and comes back empty, devices say so and then repair", async (t) => {
  let site = await startSite();
  t.after(() => site.stop());
  const [a, b] = [await suite.device(t, site), await suite.device(t, site)];
  await a.addDemoGroup();
  const file = await a.shareFile();
  await b.join(file);
  await a.sees("2 members");
  const [first] = await a.soundNames();

  await site.stop();
  await a.sees("Can't connect to the server");
  await b.back();
  await b.sees("Can't connect to the server");
  await a.stopClock();
  await a.hold(first);
  await a.sees("Couldn't send");
  site = await startSite({ env: { PORT: site.port } });
  await a.press("Retry");
  await a.startClock();
  await a.sees(/^Sent /);
  await a.sees("2 members");

  const { topicId } = await manifestOf(file);
  const { stream } = await suite.friend(
    t,
    { ...(await makeContents([])).board, topicId },
    site.url,
  );
  await until(() => stream.cards(topicId)?.length === 2);
  await a.countdownOver();
  const before = (await b.notified()).length;
  await a.hold(first);
  await until(async () => (await b.notified()).length > before);
  await a.sees("2 members");
});
