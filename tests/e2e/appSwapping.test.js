import assert from "node:assert/strict";
import { test } from "node:test";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { CARD_BYTES, OFFER_BYTES, TAG_BYTES } from "../../core/limits.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import {
  makeContents,
  makeFile,
  numbered,
  padded,
  tone,
} from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { tapRelay } from "../support/serverTap.js";
import { soundEditor } from "../support/soundEditor.js";

const suite = appSuite();
const BASE = ["Dinner", "Hurry"];

async function members(t, count, file, options) {
  const bytes = await (file ?? makeFile(BASE));
  return Promise.all(
    Array.from({ length: count }, async () => {
      const app = await suite.device(t);
      await app.join(bytes, options);
      await app.sees(`${count} member`);
      return app;
    }),
  );
}

async function addSound(app, label, index) {
  const editor = soundEditor(app);
  await editor.open();
  await editor.importMp3(tone(index));
  await editor.save(label);
}

async function setNickname(app, nickname) {
  await app.home();
  await app.press("Settings");
  await app.role("textbox", "Nickname").fill(nickname);
  await app.back();
}

const goAway = (app) => app.page.goto("about:blank");
const cut = (app, path) =>
  app.page.route(`**${path}`, (route) => route.abort());

test("a link alone brings the board and the nicknames, and later sounds come marked", async (t) => {
  const [ana] = await members(t, 1);
  const ben = await suite.device(t);
  await Promise.all([setNickname(ana, "Ana"), setNickname(ben, "Ben")]);
  await ana.openGroup("Family");
  await ben.joinByLink(await ana.joinLink());
  await ben.hasSounds(BASE);
  await ben.tap("Dinner");
  await ben.hasPlayed(1);
  assert.equal(await ben.text("New from").count(), 0);

  await addSound(ben, "Mine", 5);
  await ana.hasSounds([...BASE, "Mine"]);
  await ana.sees("New from Ben");
  await assertAccessible(ana.page);
  await ana.press("Edit");
  await ana.press("Edit Hurry");
  await ana.press("Delete sound");
  await ana.press("Delete");
  await ben.hasSounds(["Dinner", "Mine"]);
  await ben.press("Group settings");
  await ben.page.getByRole("button", { name: /^Ana/ }).waitFor();
  await ben.press("Recently deleted");
  await ben.role("group", "Hurry").waitFor();

  await ana.home();
  await ana.press("Settings");
  await ana.page.getByRole("button", { name: /Can I be reached/ }).click();
  await ana.sees("It should work from this network");
});

test("three devices that edit at once converge with no file", async (t) => {
  const apps = await members(t, 3);
  await Promise.all(apps.map((app, n) => addSound(app, `By ${n}`, 5 + n)));
  await until(async () => (await apps[0].soundNames()).length === 5);
  const names = await apps[0].soundNames();
  assert.deepEqual(names.slice(2).sort(), ["By 0", "By 1", "By 2"]);
  for (const app of apps) await app.hasSounds(names);
});

test("a sound passes from A to C through B while A is away", async (t) => {
  const [a, b, c] = await members(t, 3);
  await goAway(c);
  await addSound(a, "From A", 5);
  await b.hasSounds([...BASE, "From A"]);
  await a.sees("doesn't have 1 of your sounds");
  await goAway(a);
  await c.openGroup("Family");
  await c.hasSounds([...BASE, "From A"]);
  await c.page.getByRole("button", { name: /^From A, New/ }).click();
  await c.hasPlayed(1);
});

test("an unknown sound is fetched and played, or after 3 s gets the spec's text", async (t) => {
  const [a, b] = await members(t, 2);
  await b.playSoundsHere();
  // Neither starts a swap by itself: A cannot look for B, and B's timers stand still.
  await Promise.all([cut(a, "/online"), b.stopClock()]);
  await addSound(a, "Fresh", 5);
  await a.hold("Fresh");
  const [heard] = await b.hasPlayed(1);
  await a.tap("Fresh");
  assert.equal(heard.sound, (await a.hasPlayed(1))[0].sound);

  await cut(a, "/offers");
  await addSound(a, "Stuck", 6);
  await a.countdownOver();
  const knocked = b.page.waitForRequest("**/offers");
  await a.hold("Stuck");
  await knocked;
  assert.equal((await b.notified()).length, 1);
  await b.passTime(3000);
  await until(async () => (await b.notified()).length === 2);
  assert.match(
    (await b.notified())[1].body,
    /^New sound — ask for the updated/,
  );
});

test("a change that arrives under a finger waits until it lifts", async (t) => {
  const [a, b] = await members(t, 2);
  const other = await b.newTab();
  await other.openGroup("Family");
  await b.page.bringToFront();
  const finger = await b.touchDown("Hurry");
  await a.press("Edit");
  await a.press("Move Hurry");
  await a.press("Put it at place 1, now Dinner");
  await other.hasSounds(["Hurry", "Dinner"]);
  assert.deepEqual(await b.soundNames(), BASE);
  await finger.lift();
  await b.hasSounds(["Hurry", "Dinner"]);
});

test("with the switch off there is no offer and no STUN request, until it is turned on", async (t) => {
  const relay = await tapRelay(t);
  const file = await makeFile(BASE, { relay: relay.url });
  const [on, off] = [await suite.device(t), await suite.device(t)];
  await on.join(file);
  await off.join(file, { byFileOnly: true });
  await addSound(on, "Mine", 5);
  await on.sees("doesn't have 1 of your sounds");
  await off.sees("has 1 sound that you don't");
  await on.hold("Mine");
  await off.sees("New sound — ask for the updated group file");
  await off.home();
  await off.press("Settings");
  await off.page.getByRole("button", { name: /Can I be reached/ }).click();
  await off.sees("It is off in all your groups");
  const offers = relay.requests().filter(({ path }) => path === "/v1/offers");
  assert.deepEqual([offers, relay.packets], [[], []]);

  await off.openGroup("Family");
  await off.press("Group settings");
  await off.toggleSwapping();
  await off.back();
  await off.hasSounds([...BASE, "Mine"]);
  assert(relay.packets.length > 0);
});

test("of a swap, the server gets only ciphertext of fixed sizes, and keeps no offer", async (t) => {
  const relay = await tapRelay(t);
  const contents = await makeContents(numbered(4, "Secret label"), {
    name: "Secret name",
    relay: relay.url,
    audioOf: () => padded(tone(0), 1.5e6),
  });
  const [ana] = await members(t, 1, writeGroupFile(contents));
  const ben = await suite.device(t);
  await setNickname(ben, "Secret Ben");
  await ben.joinByLink(await ana.joinLink());
  await ben.hasSounds(numbered(4, "Secret label"));
  await Promise.all([goAway(ana), goAway(ben)]);

  const requests = relay.requests();
  const offers = [];
  for (const { method, path, body } of requests) {
    if (path === "/v1/stream") assert(body.length < 300, "only a hello");
    else if (body !== "" && body !== "{}") {
      const { topicId, to, nonceB64, cipherB64, ...others } = JSON.parse(body);
      const size = Buffer.from(cipherB64, "base64").length - TAG_BYTES;
      const expected = method === "PUT" ? CARD_BYTES : OFFER_BYTES;
      assert.deepEqual([size, others], [expected, {}]);
      if (path === "/v1/offers") offers.push(cipherB64);
    }
  }
  assert(offers.length >= 3);
  assert(relay.packets.length > 0);
  assert.deepEqual(
    [...new Set(relay.packets.map(({ length }) => length))],
    [20],
  );
  const received = requests.map(({ head, body }) => head + body).join("");
  assert(received.length < 1e5, "a sixtieth of the audio");
  const stored = relay.stored();
  assert.doesNotMatch(received + stored, /Secret|candidate|fingerprint|LAME/);
  for (const offer of offers) {
    const start = offer.slice(0, 32);
    assert(!stored.includes(start));
    assert(!stored.includes(Buffer.from(start, "base64").toString("latin1")));
  }
});
