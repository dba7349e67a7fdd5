import { cleanup } from "node-datachannel";

import { renameBoard } from "../../core/board/board";
import { readGroupFile } from "../../core/file/groupFile";
import { findMember } from "../../core/group/members";
import { newDeviceTag, newUuid } from "../../core/identity";
import { memberCard, sealCard } from "../../core/wire/messages";
import { openOffer, sealOffer } from "../../core/wire/offers";
import { CHUNK_BYTES, CHUNKS_AHEAD, STALL_MS } from "../../src/sync/swap/pipe";
import Device from "../relay/support/Device";
import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { clip, createFriend, random, relayForTests } from "./support/relay";
import { isAndroid } from "./support/system";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";
import { cutWires, wires } from "./support/wires";

const relay = relayForTests({ quick: true });
const LOOK = { emoji: "🎲", colour: "#E12504" };
let mia, ana;

async function member(swapDirectly = true) {
  const phone = await new Phone().open();
  const contents = await readGroupFile(mia.file);
  const id = await phone.app.joinAsNewGroup(contents, { swapDirectly });
  const group = () => phone.app.getGroup(id);
  await until(() => group().registration);
  await phone.settled();
  return Object.assign(phone, {
    id,
    group,
    tag: phone.app.getDevice().deviceTag,
    labels: () => group().sounds.map(({ label }) => label),
    has: (label) => until(() => phone.labels().includes(label)),
    add: (label, seconds = 6) =>
      phone.app.saveSound(id, { ...LOOK, label, clip: clip(seconds) }),
    hindered: () => phone.app.useAppStore.getState().swaps[id]?.hindered ?? {},
  });
}

/** A member with no app, online, whose card says that its board is another. */
async function stranger() {
  const device = new Device(relay.url);
  const tag = newDeviceTag(random);
  const by = { author: tag, now: Date.now() };
  const board = renameBoard(mia.board, { name: "Other" }, by);
  const card = memberCard({ ...board, swapDirectly: true }, tag);
  const { topicId, keyB64 } = board;
  await device.register(topicId, sealCard(card, keyB64, random));
  const { socket } = await device.connect();
  const steps = [];
  socket.on("message", (text) => {
    const frame = JSON.parse(text);
    if (frame.type === "offer") steps.push(openOffer(frame, keyB64, tag));
  });
  sockets.push(socket);
  async function tellAll(sealed) {
    for (const { handle } of (await device.online(topicId)).body.online) {
      await device.offer(topicId, handle, sealed);
    }
  }
  const knock = (to, key = keyB64) =>
    sealOffer(
      { step: "knock", from: tag, to, id: newUuid(random) },
      key,
      random,
    );
  return { steps, tellAll, knock };
}

const sockets = [];
beforeEach(async () => {
  mia = await createFriend(relay);
  ana = await member();
});
afterEach(() => {
  cutWires();
  sockets.splice(0).forEach((socket) => socket.terminate());
});
afterAll(cleanup);

test("a new sound reaches another phone by itself, and its notification plays it", async () => {
  const ben = await member();
  await ana.app.setNickname("Ana");
  if (isAndroid) ben.leaveApp();
  await ana.add("Roll");
  await ben.has("Roll");
  const sound = ben.group().sounds[2];
  expect(await ben.app.readAudio(sound.filePath)).toEqual(clip(6).bytes);
  expect(ben.group().newSounds).toEqual([sound.id]);

  await ana.app.holdSound(ana.group().sounds[2]);
  await ben.hasShown(1);
  expect(ben.system.posted[0].request.content.subtitle).toBe("Ana");
  expect(heardSeconds(ben)).toEqual([6]);
});

testOnce(
  "only audio that the other lacks is sent, and a lost file comes back",
  async () => {
    const ben = await member();
    await ana.app.saveSound(ana.id, { id: mia.idOf("Hello"), label: "Hi" });
    await ben.has("Hi");
    expect(wires.bytesSent).toBeLessThan(clip(1).bytes.length);

    const { filePath } = ben.group().sounds[0];
    await ben.app.removeAudio(filePath);
    await ana.app.saveSound(ana.id, { id: mia.idOf("Hello"), label: "Hey" });
    await ben.has("Hey");
    expect(await ben.app.readAudio(filePath)).toEqual(clip(1).bytes);
  },
);

testOnce("two that call each other at once make one connection", async () => {
  const ben = await member();
  await until(() =>
    ana.group().members.some((one) => one.deviceTag === ben.tag),
  );
  const knocking = new Set();
  for (const { process } of [ana, ben]) {
    const { fetch } = process.globals;
    process.globals.fetch = async (url, options) => {
      if (url.endsWith("/offers")) {
        knocking.add(process);
        await until(() => knocking.size === 2);
      }
      return fetch(url, options);
    };
  }
  await Promise.all([ana.add("Ana's", 3), ben.add("Ben's", 4)]);
  await Promise.all([ana.has("Ben's"), ben.has("Ana's")]);
  expect(ana.labels()).toEqual(ben.labels());
  expect(wires.connections).toHaveLength(2);
});

const MISDEEDS = {
  lies: (chunk, channel) =>
    channel.put(chunk.map((byte, at) => (at === 999 ? ~byte : byte))),
  "hangs up half-way": (chunk, channel) => channel.close(),
  "sends short chunks": (chunk, channel) => channel.put(chunk.subarray(1)),
  floods(chunk, channel) {
    for (let sent = 0; sent < 4 * CHUNKS_AHEAD; sent++) channel.put(chunk);
  },
  stalls(chunk, channel, victim) {
    channel.put = () => {};
    until(
      () => victim.app.useAppStore.getState().swaps[victim.id].progress,
    ).then(() => victim.process.expire(STALL_MS));
  },
};

for (const [name, misdeed] of Object.entries(MISDEEDS)) {
  testOnce(
    `a member that ${name} changes nothing, and is tried again`,
    async () => {
      const ben = await member();
      const stored = async () => [
        ben.labels(),
        (await ben.app.listAudio()).length,
      ];
      const before = await stored();
      wires.meddle = (data, channel) =>
        data.length === CHUNK_BYTES
          ? misdeed(data, channel, ben)
          : channel.put(data);
      // The short sound is one chunk and comes whole, so all or nothing is at stake.
      await Promise.all([ana.add("Short", 0.5), ana.add("Long")]);
      await until(() => ben.hindered()[ana.tag] === "failing");
      expect(await stored()).toEqual(before);

      wires.meddle = null;
      await ben.has("Long");
      await until(() => !ben.hindered()[ana.tag]);
    },
  );
}

test("a sound that was added and sent while the app was closed is fetched, and plays", async () => {
  const ben = await member();
  await until(() =>
    ana.group().members.some((one) => one.deviceTag === ben.tag),
  );
  ben.kill();
  await ana.add("Roll");
  await ana.app.holdSound(ana.group().sounds[2]);
  const app = ben.launch();
  ben.process.holdTimers(3000);
  await app.startApp();
  await ben.hasShown(1);
  expect([ben.shown, heardSeconds(ben)]).toEqual([["🎲 Roll"], [6]]);
});

testOnce(
  "a nickname arrives although its owner comes online second",
  async () => {
    const ben = await member();
    ana.kill();
    await ben.app.setNickname("Ben");
    await until(() =>
      ben.group().registration.includes(`${ben.app.getDevice().named}`),
    );
    ben.kill();
    await ana.open();
    await until(() => ana.requests.some(({ url }) => url.endsWith("/online")));
    ana.process.holdTimers(1000);
    await ben.open();
    await until(() =>
      ana.group().members.some(({ nickname }) => nickname === "Ben"),
    );
  },
);

testOnce(
  "a full disk is named as the cause, and the sender learns that the sound did not arrive",
  async () => {
    const ben = await member();
    ben.disk.freeBytes = 9000;
    await ana.add("Roll");
    await until(
      () =>
        ben.hindered()[ana.tag] === "full" &&
        ana.hindered()[ben.tag] === "failing",
    );
    ben.disk.freeBytes = Infinity;
    await ben.has("Roll");
  },
);

testOnce(
  "a newcomer fetches each sound once, however many members are online",
  async () => {
    const others = [await member(), await member()];
    await ana.add("Roll", 9);
    await Promise.all(others.map((one) => one.has("Roll")));
    wires.bytesSent = 0;
    await (await member()).has("Roll");
    expect(wires.bytesSent).toBeLessThan(2 * clip(9).bytes.length);
  },
);

testOnce("of many members online, only a few are called at once", async () => {
  const crowd = await Promise.all(Array.from({ length: 20 }, stranger));
  const knocks = () => crowd.flatMap(({ steps }) => steps).length;
  ana.process.holdTimers(5000);
  await ana.add("Roll", 1);
  await until(() => knocks() >= 3);
  await mia.send("Hello");
  await ana.hasShown(1);
  expect([knocks(), wires.connections.length]).toEqual([3, 0]);
});

testOnce(
  "a knock is answered once, never without the key, and never with the switch off",
  async () => {
    const ben = await member(false);
    const caller = await stranger();
    const offers = () => caller.steps.filter(({ step }) => step === "offer");
    // Ana's own knock is ignored, so that she is free to answer whatever the tags.
    ana.process.globals.fetch = ((fetch) => (url, options) =>
      url.endsWith("/online") ? new Promise(() => {}) : fetch(url, options))(
      ana.process.globals.fetch,
    );
    const knock = caller.knock(ana.tag);
    await caller.tellAll(
      caller.knock(ana.tag, Buffer.alloc(32).toString("base64")),
    );
    await caller.tellAll(caller.knock(ben.tag));
    await caller.tellAll(knock);
    await until(() => offers().length > 0);
    ana.process.expire(8000);
    await caller.tellAll(knock);
    await mia.send("Hello");
    await Promise.all([ana.hasShown(1), ben.hasShown(1)]);

    expect(offers().map(({ from }) => from)).toEqual([ana.tag]);
    expect(offers()[0].sdp).toMatch(/a=fingerprint:sha-256/i);
    expect(wires.connections).toHaveLength(1);
    expect(ben.requests.filter(({ url }) => /offers|online/.test(url))).toEqual(
      [],
    );
  },
);

testOnce(
  "without WebRTC the rest works, and the file is named as the way",
  async () => {
    wires.moduleIsMissing = true;
    const ben = await member();
    await ana.add("Roll", 1);
    await until(() => ben.hindered()[ana.tag] === "blocked");
    await ana.app.holdSound(ana.group().sounds[2]);
    await ben.hasShown(1);
    expect(ben.shown).toEqual(["New sound — ask for the updated group file"]);
  },
);

testOnce(
  "a member who is shut out swaps nothing more, in either direction",
  async () => {
    const [ben, mal] = [await member(), await member()];
    await until(() => findMember(ana.group(), ben.tag)?.publicKey);
    await ana.app.moveToNewChannel(ana.group(), { keepTags: [ben.tag] });
    await ben.app.follow(ben.group(), await until(() => ben.group().offers[0]));
    await mal.add("Boo");
    await ana.add("Secret");
    await ben.has("Secret");
    await ben.add("Reply", 5);
    await ana.has("Reply");
    expect(mal.labels()).toEqual(["Hello", "Dinner", "Boo"]);
    expect([...ana.labels(), ...ben.labels()]).not.toContain("Boo");
    expect(mal.group().keyB64).toBe(mia.board.keyB64);
  },
);
