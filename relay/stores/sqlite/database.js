/**
 * database.js
 * Opens the SQLite file, brings its schema up to date, and keeps other relays out.
 */

import { hash } from "node:crypto";
import { once } from "node:events";
import { accessSync, constants, existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import Database from "better-sqlite3";
import { errorCode } from "../../log.js";

/** Entry n takes the schema from version n to n + 1. Add entries; never edit one. */
const MIGRATIONS = [
  `CREATE TABLE devices (
     id TEXT PRIMARY KEY,
     seen_at INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE INDEX devices_by_age ON devices (seen_at);

   -- A subscription receives the bings whose time is later than its start.
   CREATE TABLE subscriptions (
     topic TEXT NOT NULL,
     device TEXT NOT NULL,
     start INTEGER NOT NULL,
     PRIMARY KEY (topic, device)
   ) WITHOUT ROWID;
   CREATE INDEX subscriptions_by_device ON subscriptions (device);

   CREATE TABLE cards (
     topic TEXT NOT NULL,
     device TEXT NOT NULL,
     at INTEGER NOT NULL,
     nonce TEXT NOT NULL,
     cipher TEXT NOT NULL,
     PRIMARY KEY (topic, device)
   ) WITHOUT ROWID;

   -- Rows are appended, and a send reads only the small index.
   CREATE TABLE bings (
     id INTEGER PRIMARY KEY,
     topic TEXT NOT NULL,
     at INTEGER NOT NULL,
     sender TEXT NOT NULL,
     nonce TEXT NOT NULL,
     cipher TEXT NOT NULL
   );
   CREATE INDEX bings_by_topic ON bings (topic, at, nonce);`,

  `CREATE TABLE handovers (
     topic TEXT NOT NULL,
     device TEXT NOT NULL,
     at INTEGER NOT NULL,
     nonce TEXT NOT NULL,
     cipher TEXT NOT NULL,
     UNIQUE (topic, device)
   );

   -- Of each topic's cards, so that a device that has them costs no reading.
   CREATE TABLE digests (
     topic TEXT PRIMARY KEY,
     digest TEXT NOT NULL
   ) WITHOUT ROWID;
   INSERT INTO digests
     SELECT topic, digest_of(group_concat(device || at || nonce || cipher))
     FROM cards GROUP BY topic;`,
];

// SQLite walks its whole cache after a page splits, so a larger one is slower.
// The system's own cache holds the rest of the file.
const CACHE_KB = 2048;

// A busy relay never lets the checkpoint thread quite catch up. At this many
// pages the main thread copies the remainder, so that the log can start over.
const MAX_LOG_PAGES = 16_384;

export const databaseFile = (dataDir) => join(dataDir, "relay.sqlite");

/** Throws if the schema is one that this relay does not know. */
export function schemaOf(db) {
  const version = db.pragma("user_version", { simple: true });
  if (version > MIGRATIONS.length) {
    throw new Error(
      `It was written by a newer relay (schema ${version}; this one knows ${MIGRATIONS.length}).`,
    );
  }
  return version;
}

function migrate(db) {
  const version = schemaOf(db);
  if (version < MIGRATIONS.length) {
    db.transaction(() => {
      for (const step of MIGRATIONS.slice(version)) db.exec(step);
      db.pragma(`user_version = ${MIGRATIONS.length}`);
    })();
  }
}

/** Holds a file lock that the system releases however this process ends. */
export function lockFolder(dataDir) {
  // The wait covers a relay that is still shutting down.
  const lock = new Database(join(dataDir, "relay.lock"), { timeout: 2000 });
  try {
    return lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (cause) {
    lock.close();
    if (cause.code !== "SQLITE_BUSY") throw cause;
    throw new Error(
      "Another relay is already using it. Stop that one, or give this one its own DATA_DIR and PORT.",
      { cause },
    );
  }
}

function startCheckpoints(file, log) {
  const worker = new Worker(new URL("checkpoints.js", import.meta.url), {
    workerData: file,
    execArgv: [],
  });
  worker.on("error", (error) =>
    log.warn(`Checkpoints now run on the main thread: ${errorCode(error)}`),
  );
  const exited = once(worker, "exit").catch(() => {});
  return async function stop() {
    worker.postMessage("stop");
    await exited;
  };
}

/** Gives `{db, close}`, or throws an error that says what is wrong with the folder. */
export function openDatabase({ dataDir, maxDataBytes }, log) {
  const file = databaseFile(dataDir);
  let lock;
  let db;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would open a file that it may not write, and fail only later.
    if (existsSync(file)) accessSync(file, constants.W_OK);
    lock = lockFolder(dataDir);
    // Waiting long for someone else's lock would freeze every socket.
    db = new Database(file, { timeout: 250 });
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = NORMAL");
    db.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);
    db.pragma(`cache_size = -${CACHE_KB}`);
    db.function("digest_of", (text) => hash("sha256", text).slice(0, 16));
    migrate(db);
    const pageBytes = db.pragma("page_size", { simple: true });
    db.pragma(`max_page_count = ${Math.floor(maxDataBytes / pageBytes)}`);
  } catch (cause) {
    db?.close();
    lock?.close();
    throw new Error(`DATA_DIR ${dataDir} cannot be used: ${cause.message}`, {
      cause,
    });
  }
  const stopCheckpoints = startCheckpoints(file, log);
  return {
    db,
    async close() {
      await stopCheckpoints();
      db.close();
      lock.close();
    },
  };
}
