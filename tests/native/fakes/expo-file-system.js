/**
 * expo-file-system.js
 * Keeps these rules of the real one: URIs are percent-encoded, only the app's
 * own files can be opened, nothing is made or moved over an existing entry,
 * deleting what is missing throws, and Android cuts a write short silently.
 */

import { createHash } from "node:crypto";
import { posix } from "node:path";
import { Platform } from "react-native";

import * as storage from "../support/disk";

const { disk, toPath, toUri } = storage;

class Entry {
  constructor(first, ...rest) {
    this.path = posix.join(toPath(first.uri ?? first), ...rest);
  }

  get ownPath() {
    const path = this.path.replace(/^\/private/, "");
    if (!storage.isOwn(path)) throw new Error(`No permission: ${this.path}`);
    return path;
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(toUri(posix.dirname(this.path)));
  }

  delete() {
    storage.remove(this.ownPath);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${toUri(this.path)}/`;
  }

  get exists() {
    return disk.folders.has(this.ownPath);
  }

  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error("It already exists");
    if (!intermediates) storage.entriesIn(posix.dirname(this.ownPath));
    storage.makeFolder(this.ownPath);
  }

  list() {
    return storage
      .entriesIn(this.ownPath)
      .map((path) =>
        disk.folders.has(path)
          ? new Directory(toUri(path))
          : new File(toUri(path)),
      );
  }
}

export class File extends Entry {
  get uri() {
    return toUri(this.path);
  }

  get contentUri() {
    if (Platform.OS !== "android") return undefined;
    const inside = posix.relative(storage.DOCUMENTS, this.ownPath);
    if (inside.startsWith("..")) throw new Error("Not a shared root");
    return `content://app.FileSystemFileProvider/expo_files/${inside}`;
  }

  get extension() {
    return posix.extname(this.path);
  }

  get exists() {
    return disk.files.has(this.ownPath);
  }

  get size() {
    return disk.files.get(this.ownPath)?.bytes.length ?? null;
  }

  get lastModified() {
    return disk.files.get(this.ownPath)?.modifiedAt ?? null;
  }

  get md5() {
    return createHash("md5").update(this.bytesSync()).digest("hex");
  }

  bytesSync() {
    return storage.readBytes(this.ownPath).slice();
  }

  async bytes() {
    return this.bytesSync();
  }

  write(content) {
    const bytes = typeof content === "string" ? Buffer.from(content) : content;
    const cutShort = Platform.OS === "android" && disk.freeBytes > 0;
    storage.writeBytes(
      this.ownPath,
      cutShort ? bytes.subarray(0, disk.freeBytes) : bytes,
    );
  }

  moveSync(target) {
    if (target.exists) throw new Error("It already exists");
    storage.move(this.ownPath, target.ownPath);
    this.path = target.path;
  }

  create() {
    if (this.exists) throw new Error("It already exists");
    storage.writeBytes(this.ownPath, new Uint8Array(0));
  }

  open() {
    const bytes = storage.readBytes(this.ownPath);
    let offset = 0;
    return {
      readBytes: (length) => bytes.slice(offset, (offset += length)),
      writeBytes: (more) =>
        storage.writeBytes(
          this.ownPath,
          Buffer.concat([storage.readBytes(this.ownPath), more]),
        ),
      close() {},
    };
  }
}

export const Paths = {
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  get document() {
    return new Directory(toUri(storage.DOCUMENTS));
  },
  get cache() {
    return new Directory(toUri(storage.CACHE));
  },
};
