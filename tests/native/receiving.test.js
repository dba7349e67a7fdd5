import Socket from "ws";
import { newTopic, newUuid } from "../../core/identity";
import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import {
  clip,
  createFriend,
  HELLO,
  random,
  relayForTests,
} from "./support/relay";
import { DEFAULT_TONE } from "./support/system";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
let mia, phone, groupId;

beforeEach(async () => {
  mia = await createFriend(relay);
  phone = await new Phone().open();
  groupId = await phone.join(mia.file);
});

/** Frames are handled in order, so once this arrives all before it are dealt with. */
async function sendMarkerInAnotherGroup() {
  const other = await createFriend(relay, {
    sounds: [{ label: "Marker", emoji: "🏁", seconds: 3 }],
  });
  await phone.join(other.file);
  await other.send("Marker");
  await until(() => phone.shown.includes("🏁 Marker"));
}

test("a sound arrives with no screen mounted, as one notification that the system plays", async () => {
  await mia.send("Dinner");
  await phone.hasShown(1);

  expect(phone.system.posted.map(({ request }) => request.content)).toEqual([
    expect.objectContaining({
      title: "🏡 Family",
      body: "🍝 Dinner",
      subtitle: "Mia",
      interruptionLevel: "active",
    }),
  ]);
  expect(heardSeconds(phone)).toEqual([2]);
  expect(phone.parts.get("audio").played).toEqual([]);
  expect(phone.app.getGroup(groupId).activity).toHaveLength(1);
});

testOnce("acceptance 6: a muted group shows nothing", async () => {
  await phone.app.muteGroup(groupId, null);
  expect(await mia.send("Hello")).toMatchObject({ online: 1 });
  await sendMarkerInAnotherGroup();

  expect(phone.shown).toEqual(["🏁 Marker"]);
  expect(heardSeconds(phone)).toEqual([3]);
  expect(phone.app.getGroup(groupId).activity).toEqual([]);
});

testOnce(
  "acceptance 7: a muted sound does not arrive, and the others do",
  async () => {
    await phone.app.muteSound(groupId, mia.idOf("Hello"), true);
    await mia.send("Hello");
    await mia.send("Dinner");
    await phone.hasShown(1);

    expect(phone.shown).toEqual(["🍝 Dinner"]);
    expect(heardSeconds(phone)).toEqual([2]);
  },
);

testOnce(
  "what was sent during a mute stays muted when it arrives after it",
  async () => {
    const { app } = phone;
    // A minute each side, as a device's guess at the relay's clock is rough.
    async function atOffset(ms, act) {
      const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + ms);
      await act().finally(() => clock.mockRestore());
    }
    await atOffset(-60_000, () => app.muteGroup(groupId, null));
    phone.changeNetwork({ isConnected: false, type: "none" });
    await mia.send("Hello");
    await atOffset(60_000, () => app.unmuteGroup(groupId));
    phone.changeNetwork({ isConnected: true, type: "wifi" });
    await until(() => app.getGroup(groupId).cursor);
    await mia.send("Dinner");
    await phone.hasShown(1);

    expect(phone.shown).toEqual(["🍝 Dinner"]);
  },
);

testOnce(
  "after a restart the relay need not send the cards again",
  async () => {
    await until(() => phone.app.getGroup(groupId).knownCards?.ownAt);
    const { knownCards } = phone.app.getGroup(groupId);
    const said = jest.spyOn(Socket.prototype, "send");
    await phone.open();
    const [[hello]] = said.mock.calls;
    said.mockRestore();

    expect(JSON.parse(hello).digests).toEqual({
      [mia.board.topicId]: knownCards.digest,
    });
    await mia.send("Hello");
    await phone.hasShown(1);
  },
);

test("acceptance 8: in Do Not Disturb nothing plays, even with the app open", async () => {
  phone.system.doNotDisturb = true;
  await mia.send("Hello");
  await mia.post(mia.seal(newUuid(random)));
  await phone.hasShown(2);

  expect(phone.system.heard).toEqual([]);
  expect(phone.parts.get("audio").played).toEqual([]);
});

test("in quiet hours a sound is shown, not heard, and waits on the board", async () => {
  const now = new Date().getHours() * 60 + new Date().getMinutes();
  const [from, to] = [now + 1380, now + 60].map((minute) => minute % 1440);
  await phone.app.updateDevice({ quietHours: { enabled: true, from, to } });
  await mia.send("Hello");
  await phone.hasShown(1);

  expect(phone.system.heard).toEqual([]);
  expect(phone.app.getGroup(groupId).activity[0].missed).toBe(true);
});

test("an unknown or deleted sound gets its text and the default tone", async () => {
  await phone.app.deleteSound(groupId, mia.idOf("Hello"));
  await mia.post(mia.seal(newUuid(random)));
  await mia.send("Hello");
  await phone.hasShown(2);

  expect(phone.shown).toEqual([
    "New sound — ask for the updated group file",
    "Removed sound",
  ]);
  expect(phone.system.heard).toEqual([DEFAULT_TONE, DEFAULT_TONE]);
});

testOnce(
  "garbage, another key and a repeat show nothing, and the next sound arrives",
  async () => {
    const hello = mia.seal(mia.idOf("Hello"));
    await mia.post(hello);
    await mia.post(hello);
    await mia.post(mia.seal(mia.idOf("Hello"), newTopic(random).keyB64));
    await mia.post({
      ...mia.seal(mia.idOf("Hello")),
      cipherB64: Buffer.from(random(272)).toString("base64"),
    });
    await mia.send("Dinner");
    await phone.hasShown(2);

    expect(phone.shown).toEqual(["👋 Hello", "🍝 Dinner"]);
  },
);

testOnce(
  "a sound that the relay replays after a restart is not shown again",
  async () => {
    await mia.send("Hello");
    await phone.hasShown(1);
    await phone.app.patchGroup(groupId, { cursor: null });
    await phone.open();

    expect(phone.app.getGroup(groupId).cursor).not.toBeNull();
    expect(phone.shown).toEqual(["👋 Hello"]);
  },
);

test("deleting a group clears its notifications, and a sound on its way shows nothing", async () => {
  await mia.send("Hello");
  await phone.hasShown(1);
  await phone.app.pauseConnections();
  expect(await mia.send("Dinner")).toMatchObject({ recipients: 1 });
  await phone.app.deleteGroup(groupId);
  await phone.app.resumeConnections();
  await sendMarkerInAnotherGroup();

  expect(phone.shown).toEqual(["👋 Hello", "🏁 Marker"]);
  expect(phone.system.tray).toHaveLength(1);
  expect(await mia.send("Hello")).toMatchObject({ recipients: 0 });
});

test.each([
  ["missing", (files, path) => files.delete(path)],
  ["damaged", (files, path) => files.get(path).bytes.fill(7)],
])(
  "%s audio gives the default tone, not a lost notification",
  async (_, harm) => {
    const { files } = phone.disk;
    for (const path of files.keys()) {
      if (path.endsWith(".wav")) files.delete(path);
      else harm(files, path);
    }
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(phone.shown).toEqual(["👋 Hello"]);
    expect(phone.system.heard).toEqual([DEFAULT_TONE]);
  },
);

test("on a full disk a sound still arrives, once", async () => {
  phone.disk.freeBytes = 0;
  await mia.send("Hello");
  await phone.hasShown(1);
  await phone.app.resumeConnections();
  await phone.settled();

  expect(heardSeconds(phone)).toEqual([1]);
});

test("a trimmed sound plays its new audio, also when trimmed back again", async () => {
  const id = mia.idOf("Hello");
  for (const [count, seconds] of [3, 1].entries()) {
    const sound = { ...HELLO, id, colour: mia.board.sounds[0].colour };
    await phone.app.saveSound(groupId, { ...sound, clip: clip(seconds) });
    await mia.send("Hello");
    await phone.hasShown(count + 1);
  }
  await mia.send("Dinner");
  await phone.hasShown(3);

  expect(heardSeconds(phone)).toEqual([3, 1, 2]);
});

test("sounds keep coming after more than the system lets an app show", async () => {
  for (let count = 1; count <= 30; count++) {
    await mia.send("Hello");
    await phone.hasShown(count);
  }

  expect(phone.system.heard).toHaveLength(30);
  expect(phone.system.tray).toEqual(phone.system.posted.slice(-1));
  expect(phone.system.tray[0].request.content.body.split("\n")).toHaveLength(5);
});

test("each group has one notification, which lists its sounds newest first", async () => {
  const noor = await createFriend(relay, { name: "Friends" });
  await phone.join(noor.file);
  for (const [index, [friend, label]] of [
    [mia, "Hello"],
    [noor, "Hello"],
    [mia, "Dinner"],
  ].entries()) {
    await friend.send(label);
    await phone.hasShown(index + 1);
  }

  expect(phone.system.tray.map(({ request }) => request.content.body)).toEqual([
    "👋 Hello",
    expect.stringMatching(/^🍝 Dinner\n👋 Hello/),
  ]);
  expect(heardSeconds(phone)).toEqual([1, 1, 2]);
});

test("with more groups than Android would show, the oldest notifications make room", async () => {
  for (let count = 0; count < 30; count++) {
    const groupId = `group ${count}`;
    await phone.app.showNotification({ groupId, title: groupId, body: "Hi" });
    await phone.hasShown(count + 1);
  }

  expect(phone.system.tray).toEqual(phone.system.posted.slice(-20));
});

test("a notification that a busy app answered too late is raised again", async () => {
  phone.process.busy = true;
  await mia.send("Hello");
  await phone.hasShown(1);

  expect(heardSeconds(phone)).toEqual([1]);
});

test("ten sounds missed in two groups give a notification each, and one sound in all", async () => {
  const noor = await createFriend(relay, { name: "Friends" });
  await phone.join(noor.file);
  phone.kill();
  for (let count = 0; count < 6; count++) await mia.send("Hello");
  for (let count = 0; count < 4; count++) await noor.send("Dinner");
  await phone.open();

  expect(phone.shown).toEqual(["👋 Hello +5 more", "🍝 Dinner +3 more"]);
  expect(heardSeconds(phone)).toEqual([2]);
});

test("after a change of network nothing is lost, and nothing comes twice", async () => {
  phone.changeNetwork({ isConnected: false, type: "none" });
  await mia.send("Hello");
  await mia.send("Hello");
  phone.changeNetwork({ isConnected: true, type: "cellular" });
  await phone.hasShown(1);
  await mia.send("Dinner");
  await phone.hasShown(2);

  expect(phone.shown).toEqual(["👋 Hello +1 more", "🍝 Dinner"]);
  expect(phone.app.getGroup(groupId).activity).toHaveLength(3);
});

test("it contacts no host but the group's relay", async () => {
  await mia.send("Hello");
  await phone.hasShown(1);

  const hosts = new Set(phone.requests.map(({ url }) => url.split("/")[2]));
  expect([...hosts]).toEqual([relay.url.split("/")[2]]);
});
