import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";

import { boardDigest, PACK_IDENTITY } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { UserError } from "../../core/errors.js";
import {
  groupFileName,
  isPack,
  readGroupFile,
  splitForSharing,
  writeGroupFile,
} from "../../core/file/groupFile.js";
import { readManifest } from "../../core/file/manifest.js";
import { newTopic } from "../../core/identity.js";
import { MAX_SHARED_FILE_BYTES, MEGABYTE } from "../../core/limits.js";
import {
  makeContents,
  makeFile,
  manifestOf,
  numbered,
  padded,
  randomBytes,
  tone,
  zipOf,
} from "../support/boards.js";

const INVALID = { message: "This file isn't a valid group file." };
const sound = (fields) => ({
  id: randomUUID(),
  label: "Dinner",
  emoji: "🍝",
  colour: "#E12504",
  file: "audio/café.mp3",
  durationMs: 300,
  ...fields,
});
const plain = {
  format: 1,
  ...newTopic(randomBytes),
  name: "Family",
  emoji: "🏠",
  revision: 2,
  sounds: [sound()],
};
const plainFile = (changes, audio = tone(0)) =>
  zipOf({
    "manifest.json": JSON.stringify({ ...plain, ...changes }),
    "audio/café.mp3": audio,
  });
const read = async (file) => readGroupFile(await file);

test("a board comes back from its file whole", async () => {
  const members = [{ deviceTag: "0123456789abcdef", nickname: "Ana" }];
  const contents = await makeContents(["One", "Two"], {
    members,
    relay: "https://a.example",
  });
  const again = await read(writeGroupFile(contents));
  assert.equal(boardDigest(again.board), boardDigest(contents.board));
  assert.deepEqual(again.audio, contents.audio);
  assert.deepEqual(
    [again.board.members, again.board.relay],
    [members, "https://a.example"],
  );
});

test("mutes, local names and secrets never enter a file", async () => {
  const members = [
    {
      deviceTag: "0123456789abcdef",
      nickname: null,
      localName: "PRIVATE",
      relays: "PRIVATE",
    },
  ];
  const { board, audio } = await makeContents(["One"], {
    members,
    muted: "PRIVATE",
    activity: ["PRIVATE"],
  });
  board.sounds[0].muted = "PRIVATE";
  const file = await writeGroupFile({ board, audio });
  assert.doesNotMatch(JSON.stringify(await manifestOf(file)), /PRIVATE/);
});

test("a file as people really save it reads like a clean one", async () => {
  const clean = await read(plainFile());
  assert.match(clean.board.sounds[0].audio, /^[0-9a-f]{64}\.mp3$/);
  const text = JSON.stringify(plain);
  const variants = {
    "zipped in a folder on a Mac": {
      "Family/manifest.json": text,
      [`Family/audio/${"café".normalize("NFD")}.mp3`]: tone(0),
      "Family/.DS_Store": "x",
      "__MACOSX/manifest.json": "x",
      "__MACOSX/Family/._manifest.json": "x",
    },
    "zipped on Windows": { "Manifest.json": text, "audio\\Café.MP3": tone(0) },
    "saved in Notepad": {
      "manifest.json": `\uFEFF${JSON.stringify(plain, null, 2).replaceAll("\n", "\r\n")}`,
      "audio/café.mp3": tone(0),
    },
    "with capitals, spaces and unknown fields": {
      "manifest.json": JSON.stringify({
        ...plain,
        topicId: plain.topicId.toUpperCase(),
        name: " Family ",
        later: {},
        sounds: [
          {
            ...plain.sounds[0],
            id: plain.sounds[0].id.toUpperCase(),
            colour: "#e12504",
            durationMs: null,
          },
        ],
      }),
      "audio/café.mp3": tone(0),
    },
  };
  for (const [name, files] of Object.entries(variants)) {
    assert.deepEqual(await read(zipOf(files)), clean, name);
  }
});

test("damaged or missing audio marks only its own sound", async () => {
  const sounds = [
    sound(),
    sound({ file: "gone.mp3" }),
    sound({ file: "manifest.json" }),
    sound({ file: "../../x" }),
  ];
  const { board } = await read(plainFile({ sounds }));
  assert.deepEqual(
    board.sounds.map(({ audio }) => Boolean(audio)),
    [true, false, false, false],
  );

  const file = await makeFile(["One", "Two"]);
  file[Buffer.from(file).indexOf(tone(1)) + 2000] ^= 1;
  assert.deepEqual(
    (await read(file)).board.sounds.map(({ audio }) => Boolean(audio)),
    [true, false],
  );
});

test("each refusal names its cause", async () => {
  await assert.rejects(read(Buffer.from("just some text")), INVALID);
  await assert.rejects(read((await plainFile()).slice(0, -40)), INVALID);
  await assert.rejects(read(zipOf({ "a.txt": "x" })), {
    ...INVALID,
    detail: /no manifest/,
  });
  await assert.rejects(read(zipOf({ "manifest.json": "{" })), {
    ...INVALID,
    detail: /JSON/,
  });
  await assert.rejects(read(plainFile({ keyB64: "AAAA" })), {
    ...INVALID,
    detail: /key/,
  });
  await assert.rejects(read(plainFile({ sounds: [sound({ id: "../x" })] })), {
    ...INVALID,
    detail: /UUID/,
  });
  await assert.rejects(
    read(plainFile({ sounds: [plain.sounds[0], plain.sounds[0]] })),
    { detail: /same ID/ },
  );
  await assert.rejects(
    read(plainFile({ sounds: [sound({ label: "x".repeat(25) })] })),
    { detail: /Sound 1.*24/ },
  );
  await assert.rejects(read(plainFile({ revision: 2 ** 53 - 1 })), {
    detail: /too high/,
  });
  await assert.rejects(
    read(plainFile({ waiting: numbered(433).map(() => sound()) })),
    { detail: /432/ },
  );
  await assert.rejects(
    read(zipOf(Object.fromEntries(numbered(1001).map((name) => [name, ""])))),
    { detail: /1000 files/ },
  );
  await assert.rejects(read(plainFile({ format: 2 })), /newer version/);
  await assert.rejects(
    read(plainFile({ sounds: numbered(49).map(() => sound()) })),
    /49.*48/,
  );
  await assert.rejects(read(plainFile({}, tone(0, 10.2))), /"Dinner".*10 s/);
  await assert.rejects(
    read(plainFile({}, new Uint8Array(20 * MEGABYTE))),
    /"Dinner".*2 MB/,
  );
  await assert.rejects(
    read(plainFile({ later: " ".repeat(4 * MEGABYTE) })),
    /list of sounds.*4 MB/,
  );
  assert.equal(
    (await read(plainFile({}, tone(0, 10)))).board.sounds[0].durationMs,
    10000,
  );
});

test("a pack never brings a relay or members", async () => {
  const members = [{ deviceTag: "0123456789abcdef" }];
  const { board } = await read(
    plainFile({ ...PACK_IDENTITY, members, relay: "https://a.example" }),
  );
  assert(isPack(board));
  assert.deepEqual([board.relay, board.members], [null, []]);
});

test("a board over 15 MB splits into parts that merge in any order", async () => {
  const contents = await makeContents(numbered(20), {
    audioOf: () => padded(tone(0), 1.6 * MEGABYTE),
  });
  const parts = splitForSharing(contents);
  assert.equal(groupFileName(parts[1].board), "Family (part 2 of 3).bingbong");
  const boards = [];
  for (const part of [parts[2], parts[0], parts[1]]) {
    const file = await writeGroupFile(part);
    assert(file.length <= MAX_SHARED_FILE_BYTES);
    boards.push((await read(file)).board);
  }
  assert.equal(
    boardDigest(boards.reduce(mergeBoards)),
    boardDigest(contents.board),
  );
  assert.equal(splitForSharing(await makeContents(["One"])).length, 1);
});

const onlyUserErrors = (error) => assert(error instanceof UserError, error);

test("any value in any field of a manifest is read or clearly refused", () => {
  const fields = [
    ...Object.keys(plain),
    "waiting",
    "order",
    "removed",
    "members",
    "relay",
    "part",
    "nameRevision",
    "stamps",
    "removedAt",
  ];
  const soundFields = [
    ...Object.keys(sound()),
    "revision",
    "audioFrom",
    "place",
    "stamps",
  ];
  const stamped = {
    ...plain,
    stamps: { name: [5, ""], emoji: 1 },
    sounds: [sound({ place: "8", stamps: { label: [7, "0123456789abcdef"] } })],
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...fields),
      fc.constantFrom(...soundFields),
      fc.jsonValue(),
      (field, soundField, value) => {
        for (const manifest of [
          value,
          { ...plain, [field]: value },
          { ...plain, sounds: [sound({ [soundField]: value })] },
          { ...stamped, [field]: value },
          { ...stamped, stamps: { name: [value, value], emoji: [1, value] } },
          {
            ...stamped,
            sounds: [{ ...stamped.sounds[0], [soundField]: value }],
          },
        ]) {
          try {
            assert.equal(typeof readManifest(manifest).name, "string");
          } catch (error) {
            onlyUserErrors(error);
          }
        }
      },
    ),
    { seed: 3, numRuns: 2000 },
  );
});

test("a file with any bytes changed is refused, or gives no wrong audio", async () => {
  const file = await plainFile();
  const { audio } = await read(file);
  const changes = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(changes, async (edits) => {
      const bytes = file.slice();
      for (const [at, value] of edits) bytes[at] = value;
      const contents = await read(bytes).catch(onlyUserErrors);
      if (contents?.audio.size) assert.deepEqual(contents.audio, audio);
    }),
    { seed: 4, numRuns: 600 },
  );
});

test("a group file that was zipped once more opens, but no deeper", async () => {
  const file = await plainFile();
  const wrapped = await zipOf({
    "Mail/Family.bingbong": file,
    "Mail/note.txt": "Enjoy",
    "__MACOSX/Mail/._Family.bingbong": "x",
  });
  assert.deepEqual(await readGroupFile(wrapped), await readGroupFile(file));
  await assert.rejects(read(zipOf({ "again.zip": wrapped })), INVALID);
  await assert.rejects(
    read(zipOf({ "a.bingbong": file, "b.bingbong": file })),
    {
      ...INVALID,
      detail: /several files. Unzip it/,
    },
  );
});
