import { readGroupFile } from "../../core/file/groupFile";
import { appRecords, seedPhone } from "../support/release";
import Phone from "./support/Phone";
import { clip, createFriend, relayForTests } from "./support/relay";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = relayForTests();
let mia, phone;

beforeAll(async () => {
  mia = await createFriend(relay);
});
beforeEach(async () => {
  phone = await new Phone().open();
});

/** What the owner would find: each sound's label, and the size of its audio. */
async function boardsOn({ app }) {
  const sounds = app.allGroups().flatMap((group) => group.sounds);
  return Promise.all(
    sounds.map(async ({ label, filePath }) => [
      label,
      (await app.readAudio(filePath)).length,
    ]),
  );
}

const size = (...args) => clip(...args).bytes.length;
const imported = () => [
  ["Hello", size(1)],
  ["Dinner", size(2, "m4a")],
];
const edited = () => [["Hi", size(3)], imported()[1]];

const importFile = async ({ app }) =>
  app.joinAsNewGroup(await readGroupFile(mia.file));

function editHello({ app }) {
  const [{ id, sounds }] = app.allGroups();
  return app.saveSound(id, { ...sounds[0], label: "Hi", clip: clip(3) });
}

/** The phone as a kill would leave it after each write that `job` makes. */
async function killedAtEachStep(job, look = boardsOn) {
  const { disk } = phone;
  const texts = phone.parts.get("storage");
  const remains = [];
  function keep() {
    const files = new Map(disk.files);
    const copy = { ...disk, files, folders: new Set(disk.folders) };
    remains.push(new Map().set("disk", copy).set("storage", new Map(texts)));
  }
  for (const store of [disk.files, texts]) {
    for (const method of ["set", "delete"]) {
      store[method] = (...args) => {
        keep();
        return Map.prototype[method].apply(store, args);
      };
    }
  }
  await job(phone);
  keep();
  phone.kill();
  const found = new Set();
  for (const parts of remains.splice(0)) {
    const restarted = new Phone(parts);
    await restarted.launch().startApp();
    found.add(JSON.stringify(await look(restarted)));
    restarted.kill();
  }
  return [...found].map((text) => JSON.parse(text));
}

test("groups, audio and the device are there after a restart", async () => {
  const groupId = await phone.join(mia.file);
  await phone.app.muteSound(groupId, mia.idOf("Hello"), true);
  const { groups, device } = phone.app.useAppStore.getState();
  await phone.open();

  expect(phone.app.getDevice()).toEqual(device);
  expect(phone.app.getGroup(groupId).sounds).toEqual(groups[groupId].sounds);
  expect(await boardsOn(phone)).toEqual(imported());
});

test("a key that a killed deletion left with no text is no group", async () => {
  phone.parts.get("storage").set("group:half-deleted", null);
  await phone.open();
  expect(phone.app.allGroups()).toEqual([]);
});

test("a kill during an import leaves no group or the whole group", async () => {
  expect(await killedAtEachStep(importFile)).toEqual([[], imported()]);
});

test("a kill during a save leaves the old sound or the new one", async () => {
  await phone.join(mia.file);
  expect(await killedAtEachStep(editHello)).toEqual([imported(), edited()]);
});

test("a kill during a deletion leaves the whole group, or none of its records", async () => {
  const groupId = await phone.join(mia.file);
  const look = async (restarted) => [
    await boardsOn(restarted),
    restarted.parts.get("storage").size,
  ];
  expect(
    await killedAtEachStep(({ app }) => app.deleteGroup(groupId), look),
  ).toEqual([
    [imported(), 5],
    [[], 1],
  ]);
});

test("an arriving sound rewrites the inbox alone, and a mute the preferences", async () => {
  const groupId = await phone.join(mia.file);
  async function kindsWrittenBy(job) {
    const before = new Map(phone.parts.get("storage"));
    await job();
    return [...phone.parts.get("storage")]
      .filter(([key, text]) => text !== before.get(key))
      .map(([key]) => key.split(":")[0]);
  }
  await until(() => phone.app.getGroup(groupId).members[0].card);
  const hear = () => mia.send("Hello").then(() => phone.hasShown(1));
  const mute = () => phone.app.muteSound(groupId, mia.idOf("Hello"), true);
  expect(await kindsWrittenBy(hear)).toEqual(["inbox"]);
  expect(await kindsWrittenBy(mute)).toEqual(["preferences"]);
});

describe("records of release 0.1.0", () => {
  const muteAll = async ({ app }) => {
    for (const { id } of app.allGroups()) await app.muteGroup(id, null);
  };
  const allButMutes = ({ app }) =>
    app.allGroups().map(({ muted, muteSpans, mutedUntil, ...group }) => group);
  const sorted = (value) =>
    JSON.parse(
      JSON.stringify(value, (key, one) =>
        one?.constructor === Object
          ? Object.fromEntries(Object.entries(one).sort())
          : one,
      ),
    );
  const stored = (one) => sorted(allButMutes(one));

  beforeEach(async () => {
    const records = appRecords("phone", relay.url);
    phone.kill();
    seedPhone(phone.parts, records, phone.app.storage.DOCUMENTS);
    // Not connected, so that the relay changes no record meanwhile.
    await phone.launch().loadStored();
  });

  testOnce("lose nothing when their migration is killed half-way", async () => {
    const whole = stored(phone);
    expect(whole).toHaveLength(5);
    expect(await killedAtEachStep(muteAll, stored)).toEqual([whole]);
    const versions = [...phone.parts.get("storage")]
      .filter(([key]) => key !== "device")
      .map(([, text]) => JSON.parse(text).version);
    expect(versions).toEqual(Array(20).fill(2));
  });

  test("open on a full disk, and are whole when there is room again", async () => {
    const whole = stored(phone);
    phone.disk.freeBytes = 700;
    await expect(muteAll(phone)).rejects.toThrow(/full/);
    await phone.launch().loadStored();
    expect(stored(phone)).toEqual(whole);
  });
});

test("a record of a later version is reported and left alone, audio and all", async () => {
  const groupId = await phone.join(mia.file);
  const texts = phone.parts.get("storage");
  const key = `inbox:${groupId}`;
  texts.set(key, texts.get(key).replace('"version":2', '"version":99'));
  const before = new Map(texts);
  await phone.open();
  const { groups, unreadableKeys } = phone.app.useAppStore.getState();
  expect([groups, unreadableKeys]).toEqual([{}, [`group:${groupId}`]]);
  expect(texts).toEqual(before);
  expect(await phone.app.listAudio()).toHaveLength(2);
});

describe.each([
  ["at once", () => 0],
  ["in the middle of the audio", () => 5000],
  ["after the audio", (audioBytes) => audioBytes + 10],
])("a disk that fills %s", (_, room) => {
  async function expectNothingChanged(job, audioBytes) {
    const before = [await boardsOn(phone), await phone.app.listAudio()];
    phone.disk.freeBytes = room(audioBytes);
    const failure = await job(phone).then(() => null, phone.app.describeError);
    expect(failure.message).toMatch(/free space|storage is full/);

    expect([await boardsOn(phone), await phone.app.listAudio()]).toEqual(
      before,
    );
    // A later change must not bring the failed one back with it.
    phone.disk.freeBytes = Infinity;
    for (const { id } of phone.app.allGroups())
      await phone.app.muteGroup(id, null);
    await phone.open();
    expect(await boardsOn(phone)).toEqual(before[0]);
  }

  test("refuses an import, says why, and stores none of it", async () => {
    await expectNothingChanged(importFile, size(1) + size(2, "m4a"));
  });

  test("refuses a save, says why, and keeps the old sound", async () => {
    await phone.join(mia.file);
    await expectNothingChanged(editHello, size(3));
  });
});
