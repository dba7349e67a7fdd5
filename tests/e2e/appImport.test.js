import assert from "node:assert/strict";
import { test } from "node:test";

import {
  PACK_IDENTITY,
  putSound,
  removeSound,
} from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import {
  byFriend,
  makeContents,
  makeFile,
  manifestOf,
  numbered,
  tone,
  withSound,
} from "../support/boards.js";
import { needsSharedCases, readShared } from "../support/sharedCases.js";
import { startRelay } from "../sync/support.js";

const suite = appSuite();
const INVALID = "This file isn't a valid group file.";

/** Reads a whole store of the page's IndexedDB, after putting `changes` in it. */
const stored = (app, database, store, changes = {}) =>
  app.page.evaluate(
    async ([database, store, changes]) => {
      const done = (request) =>
        new Promise(
          (resolve) => (request.onsuccess = () => resolve(request.result)),
        );
      const db = await done(indexedDB.open(database));
      const table = db.transaction(store, "readwrite").objectStore(store);
      for (const [key, value] of Object.entries(changes)) table.put(value, key);
      const [keys, values] = [
        await done(table.getAllKeys()),
        await done(table.getAll()),
      ];
      db.close();
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    [database, store, changes],
  );
const records = (app, changes) =>
  stored(app, "group-soundboard", "records", changes);
const audioPaths = async (app) =>
  Object.keys(await stored(app, "group-soundboard-audio", "savedAt"));

const drop = (app, file) =>
  app.page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], "x"));
      document.body.dispatchEvent(
        new DragEvent("drop", { dataTransfer, bubbles: true }),
      );
    },
    [...file],
  );

async function merge(app, file) {
  await app.home();
  await app.pickFile(file);
  await app.press("Merge into existing group");
  await app.onBoard();
}

test("acceptance 9: a renamed text file is refused, and no group is made", async (t) => {
  const app = await suite.device(t);
  await app.pickFile(Buffer.from("Just some text\n"), "notes.bingbong");
  await app.sees(INVALID);
  await app.back();
  await app.sees("No groups yet");
  assert.deepEqual(Object.keys(await records(app)), ["device"]);
});

test("content decides what a file is, whether picked or dropped", async (t) => {
  const app = await suite.device(t);
  const file = await makeFile(["Dinner"]);
  for (const name of ["x.bingbong.bin", "x.zip", "x"]) {
    await app.pickFile(file, name);
    await app.button("Join as new group").waitFor();
    await app.back();
  }
  await drop(app, file);
  await app.press("Join as new group");
  await app.button("Dinner").waitFor();
});

test("joining over an unsaved form asks once, and makes one group", async (t) => {
  const app = await suite.device(t);
  await app.press("Create group");
  await app.role("textbox", "Group name").fill("Half typed");
  await drop(app, await makeFile(["Dinner"]));
  await app.press("Join as new group");
  await app.press("Keep editing");
  assert.equal(
    await app.role("textbox", "Group name").inputValue(),
    "Half typed",
  );
  assert.equal(
    Object.keys(await records(app)).filter((key) => /^group:/.test(key)).length,
    1,
  );
});

test("a merge shows what it will do, keeps mutes, and drops audio once it is past restoring", async (t) => {
  const app = await suite.device(t);
  const first = await makeContents(["Dinner", "Hurry"]);
  await app.join(await writeGroupFile(first));
  await app.press("Group settings");
  await app.role("switch", "Mute Dinner").click();
  await until(() => app.role("switch", "Mute Dinner").isChecked());
  const [dinner, hurry] = first.board.sounds;
  const board = removeSound(
    putSound(first.board, { ...dinner, label: "Lunch" }, byFriend()),
    hurry.id,
    byFriend(),
  );
  const second = await writeGroupFile(
    await withSound({ ...first, board }, "Bed", tone(3)),
  );

  await app.home();
  await app.pickFile(second);
  for (const text of ["Adds 1 sound", "Changes 1 sound", "Removes 1 sound"])
    await app.sees(text);
  await app.press("Merge into existing group");
  await app.onBoard();
  await merge(app, await writeGroupFile(first));
  assert.deepEqual(await app.soundNames(), ["Lunch, muted", "Bed"]);
  assert.equal((await audioPaths(app)).length, 3);
  await app.page.clock.setSystemTime(Date.now() + 31 * 24 * 3600000);
  await app.home();
  await until(async () => (await audioPaths(app)).length === 2);

  await app.pickFile(second);
  await app.press("Join as new group");
  await app.press("Make a private copy");
  await app.onBoard();
  assert.notEqual(
    (await manifestOf(await app.shareFile())).topicId,
    board.topicId,
  );
});

test("a merge past 48 keeps the rest off the board, and says so", async (t) => {
  const app = await suite.device(t);
  const base = await makeContents(numbered(47));
  const [a, b] = [
    await withSound(base, "Mine", tone(0)),
    await withSound(base, "Yours", tone(0)),
  ];
  await app.join(await writeGroupFile(a));
  await merge(app, await writeGroupFile(b));
  await app.sees("1 sound waiting off the board");
  const expected = mergeBoards(a.board, b.board)
    .sounds.slice(0, 48)
    .map(({ label }) => label);
  assert.deepEqual(await app.soundNames(), expected);
});

test("chosen sounds of a pack are copied into a group, under new IDs", async (t) => {
  const app = await suite.device(t);
  const family = await makeContents(["Dinner"]);
  await app.join(await writeGroupFile(family));
  const pack = await makeContents(["Dinner", "Ha", "Boo"], PACK_IDENTITY);
  await app.back();
  await app.pickFile(await writeGroupFile(pack));
  await app.press("Merge into existing group");
  await app.page.getByRole("checkbox", { name: "Ha" }).click();
  await app.press("Add 1 sound to Family");
  await app.onBoard();
  const { topicId, sounds } = await manifestOf(await app.shareFile());
  assert.deepEqual(
    [topicId, sounds.map(({ label }) => label)],
    [family.board.topicId, ["Dinner", "Boo"]],
  );
  assert.notEqual(sounds[1].id, pack.board.sounds[2].id);
});

test("another relay is named, and not contacted before joining", async (t) => {
  const { url: relay } = await startRelay(t);
  const app = await suite.device(t);
  const sockets = [];
  app.page.on("websocket", (socket) => sockets.push(socket));
  const contacts = () =>
    sockets.length +
    app.requests.filter((one) => one.url().startsWith(relay)).length;
  await app.pickFile(await makeFile(["Dinner"], { relay }));
  await app.sees(new URL(relay).host);
  assert.equal(contacts(), 0);
  await app.press("Join as new group");
  await until(() => contacts() >= 2);
});

test("a deleted group's dead relay is tried at each start for a week, and no more", async (t) => {
  const { url: relay, stop } = await startRelay(t);
  const app = await suite.device(t);
  await app.join(await makeFile(["Dinner"], { relay }));
  await stop();
  await app.press("Group settings");
  await app.press("Delete group");
  await app.press("Delete");
  await app.sees("No groups yet");
  async function triesAfterStart() {
    await app.page.goto("about:blank");
    app.requests.length = 0;
    await app.home();
    await app.page.clock.runFor(60000);
    await app.createGroup("Other");
    return app.requests.filter((one) => one.url().startsWith(relay)).length;
  }
  await app.page.clock.install();
  await app.page.clock.setSystemTime(Date.now() + 3600000);
  assert.equal(await triesAfterStart(), 1);
  await app.page.clock.setSystemTime(Date.now() + 8 * 24 * 3600000);
  assert.equal(await triesAfterStart(), 0);
});

for (const failing of ["bytes", "records"]) {
  test(`a disk that fills while writing ${failing} leaves the old state whole`, async (t) => {
    const app = await suite.device(t);
    const first = await makeContents(["Dinner"]);
    await app.join(await writeGroupFile(first));
    const before = await audioPaths(app);
    await app.back();
    await app.pickFile(
      await writeGroupFile(
        await withSound(await withSound(first, "A", tone(1)), "B", tone(2)),
      ),
    );
    await app.page.evaluate((failing) => {
      const { put } = IDBObjectStore.prototype;
      let room = failing === "bytes" ? 2 : 0;
      IDBObjectStore.prototype.put = function (...args) {
        if (this.name !== failing || room-- > 0) return put.apply(this, args);
        throw new DOMException("", "QuotaExceededError");
      };
    }, failing);
    await app.press("Merge into existing group");
    await app.sees(/storage is full|enough free space/);
    await app.openGroup("Family");
    await app.tap("Dinner");
    await app.hasPlayed(1);
    assert.deepEqual(
      [await app.soundNames(), await audioPaths(app)],
      [["Dinner"], before],
    );
  });
}

test("stored data that cannot be read is reported and never overwritten", async (t) => {
  const app = await suite.device(t);
  await app.join(await makeFile(["Dinner"]));
  await app.page.goto(app.url);
  const key = Object.keys(await records(app)).find((name) =>
    name.startsWith("group:"),
  );
  const [audio] = await audioPaths(app);
  await stored(app, "group-soundboard-audio", "savedAt", {
    [audio]: 0,
    "orphan/x.mp3": 0,
  });
  await records(app, {
    [key]: '{"version":1,"data":{"name":"Fam',
    device: "{",
  });

  await app.page.goto(`${app.url}/app/`);
  await app.sees("The data saved on this device is damaged.");
  await app.press("Keep my groups and start as a new device");
  await app.sees("1 group could not be read");
  await app.press("Dismiss");
  await app.text("could not be read").waitFor({ state: "hidden" });
  await app.createGroup("New");
  await until(async () => (await audioPaths(app)).join() === audio);
  const after = await records(app);
  assert.equal(after[key], '{"version":1,"data":{"name":"Fam');
  assert(Object.values(after).includes("{"));
});

const sample = (name) => readShared(`group-files/${name}.bingbong`);

test(
  "sample files that must be refused store nothing",
  needsSharedCases,
  async (t) => {
    const app = await suite.device(t);
    const refusals = {
      "49-sounds": "at most 48",
      "format-2": "newer version",
      "cut-short": INVALID,
      "renamed-text": INVALID,
    };
    for (const [name, message] of Object.entries(refusals)) {
      await app.pickFile(sample(name));
      await app.sees(message);
      await app.back();
    }
    assert.deepEqual(
      [Object.keys(await records(app)), await audioPaths(app)],
      [["device"], []],
    );
  },
);

test(
  "sample files that join give their listed sounds",
  needsSharedCases,
  async (t) => {
    const app = await suite.device(t);
    const damaged = ["Dinner, can't be played", "Miss you"];
    const results = {
      "spec-fields-only": ["Dinner", "Miss you"],
      "rezipped-on-macos": ["Dinner", "Miss you"],
      "edited-in-notepad": ["Dinner", "Miss you"],
      "unusual-text": ["👍🏽".repeat(24), "<img src=x>"],
      "damaged-audio": damaged,
      "missing-audio": damaged,
      pack: ["Dinner", "Miss you"],
    };
    for (const [name, sounds] of Object.entries(results)) {
      await app.home();
      await app.join(sample(name));
      assert.deepEqual(await app.soundNames(), sounds, name);
      await app.tap(sounds[0]);
      await (sounds === damaged
        ? app.sees("Can't play this sound")
        : app.hasPlayed(1));
      await app.tap(sounds[1]);
      await app.hasPlayed(sounds === damaged ? 1 : 2);
    }
    const other = await suite.device(t);
    await other.join(sample("pack"));
    const [mine, theirs] = [
      await manifestOf(await app.shareFile()),
      await manifestOf(await other.shareFile()),
    ];
    assert(mine.topicId !== theirs.topicId && mine.keyB64 !== theirs.keyB64);
  },
);

test(
  "sample edits merge in either order, and another key conflicts",
  needsSharedCases,
  async (t) => {
    const boards = [];
    for (const edits of [
      ["edit-by-a", "edit-by-b"],
      ["edit-by-b", "edit-by-a"],
    ]) {
      const app = await suite.device(t);
      await app.join(sample("spec-fields-only"));
      for (const name of edits) await merge(app, sample(name));
      await app.home();
      await app.pickFile(sample("other-key"));
      await app.sees("Conflict");
      assert.equal(await app.button("Merge into existing group").count(), 0);
      await app.press("Open my group");
      await app.onBoard();
      boards.push(await app.soundNames());
    }
    assert.deepEqual([boards[0].length, boards[0]], [4, boards[1]]);
  },
);
