import { createHash } from "node:crypto";
import { picker } from "expo-document-picker";
import { shared } from "expo-sharing";
import { Platform } from "react-native";

import { MEGABYTE } from "../../core/limits";
import {
  audioUri,
  hashAudio,
  listAudio,
  readAudio,
  removeAudio,
  writeAudio,
} from "../../src/device/files/audioFiles";
import { pickFiles, readFile, shareFile } from "../../src/device/files/files";
import * as storage from "./support/disk";

const { CACHE, disk, DOCUMENTS, filesUnder, toPath, toUri } = storage;
const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const textOf = (bytes) => Buffer.from(bytes).toString();
const LIMIT = { maxBytes: 20 * MEGABYTE };

beforeEach(() => {
  disk.files.clear();
  disk.freeBytes = Infinity;
});

describe("stored audio", () => {
  test("is written, listed, read and removed, and stays out of backups", async () => {
    expect(await listAudio()).toEqual([]);
    await writeAudio("g1/a.mp3", bytesOf("first"));
    await writeAudio("g2/b.m4a", bytesOf("[second]").subarray(1, -1));
    expect(await listAudio()).toEqual([
      { path: "g1/a.mp3", savedAt: expect.closeTo(Date.now(), -5) },
      { path: "g2/b.m4a", savedAt: expect.any(Number) },
    ]);
    expect(textOf(await readAudio("g2/b.m4a"))).toBe("second");
    expect(toPath(audioUri("g1/a.mp3"))).toBe(`${DOCUMENTS}/sounds/g1/a.mp3`);
    expect(filesUnder(DOCUMENTS).filter(storage.isBackedUp)).toEqual([]);

    await removeAudio("g1/a.mp3");
    await removeAudio("g1/a.mp3");
    await expect(readAudio("g1/a.mp3")).rejects.toThrow();
    expect(filesUnder(CACHE)).toEqual([]);
  });

  test("is repaired if damaged, and otherwise kept in place but made young", async () => {
    await writeAudio("g/a.mp3", bytesOf("sound"));
    const path = toPath(audioUri("g/a.mp3"));
    const original = Object.assign(disk.files.get(path), { modifiedAt: 0 });
    await writeAudio("g/a.mp3", bytesOf("sound"));
    expect(disk.files.get(path)).toBe(original);
    expect(original.modifiedAt).toBeGreaterThan(0);

    storage.writeBytes(path, bytesOf("noise"));
    await writeAudio("g/a.mp3", bytesOf("sound"));
    expect(textOf(await readAudio("g/a.mp3"))).toBe("sound");
  });

  test.each([0, 3])("is whole or absent with %i bytes free", async (free) => {
    await writeAudio("g/a.mp3", bytesOf("sound"));
    disk.freeBytes = free;
    for (const path of ["g/a.mp3", "g/b.mp3"]) {
      await expect(writeAudio(path, bytesOf("sound"))).rejects.toThrow(
        /free space/,
      );
    }
    expect([...disk.files.values()].map(({ bytes }) => textOf(bytes))).toEqual([
      "sound",
    ]);
  });

  test("is named by its SHA-256", async () => {
    const expected = createHash("sha256").update("sound").digest("hex");
    expect(await hashAudio(bytesOf("sound"))).toBe(expected);
  });
});

describe("other apps' files", () => {
  test.each([
    ["any", "x.bingbong.bin", "application/octet-stream"],
    ["any", "x.zip", "application/zip"],
    ["any", "100% ours #1", "application/octet-stream"],
    ["mp3", "Für Elise.mp3", "audio/mpeg"],
    ["mp3", "download", "application/octet-stream"],
  ])("as %s, %s can be picked", async (kind, name, mimeType) => {
    picker.next = { name, mimeType, bytes: bytesOf("content") };
    const [file] = await pickFiles({ kind });
    expect([file.name, textOf(await file.read(LIMIT))]).toEqual([
      name,
      "content",
    ]);
    expect(filesUnder(CACHE)).toEqual([]);
  });

  test("closing the picker gives no files", async () => {
    expect(await pickFiles({ kind: "any" })).toEqual([]);
  });

  test("a file at the limit is read whole, and one past it is not even copied", async () => {
    const bytes = new Uint8Array(Buffer.alloc(LIMIT.maxBytes + 1, "pattern"));
    picker.next = { name: "long.mp3", bytes: bytes.subarray(1) };
    const readPicked = async () =>
      (await pickFiles({ kind: "mp3" }))[0].read(LIMIT);
    expect(Buffer.compare(await readPicked(), bytes.subarray(1))).toBe(0);

    picker.next = { name: "longer.mp3", bytes };
    disk.freeBytes = Platform.OS === "ios" ? bytes.length : 0;
    await expect(readPicked()).rejects.toThrow("The limit is 20 MB");
  });

  test("a missing file and a full disk each say so", async () => {
    const uri = toUri(`${DOCUMENTS}/file`);
    await expect(readFile(uri, LIMIT)).rejects.toThrow(
      "Couldn't read this file.",
    );
    storage.writeBytes(toPath(uri), bytesOf("content"));
    disk.freeBytes = 2;
    await expect(readFile(uri, LIMIT)).rejects.toThrow(/free space/);
    expect([...disk.files.keys()]).toEqual([toPath(uri)]);
  });

  test("the copy that iOS puts in Inbox is cleared once read", async () => {
    const path = `${DOCUMENTS}/Inbox/Our group.bingbong`;
    storage.makeFolder(`${DOCUMENTS}/Inbox`);
    storage.writeBytes(path, bytesOf("keys"));
    expect(textOf(await readFile(toUri(`/private${path}`), LIMIT))).toBe(
      "keys",
    );
    expect(disk.files.size).toBe(0);
  });

  test("a shared file has its name, and its newest content", async () => {
    await shareFile("Tom & Zoë.bingbong", bytesOf("old"));
    await shareFile("Tom & Zoë.bingbong", bytesOf("new"));
    const { name, path } = shared.at(-1);
    expect(name).toBe("Tom & Zoë.bingbong");
    expect(textOf(storage.readBytes(path))).toBe("new");
    expect(storage.isBackedUp(path)).toBe(false);
  });
});
