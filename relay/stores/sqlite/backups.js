/**
 * backups.js
 * Copies the database out while the relay runs, and back in while it does not.
 * Each gives a line to print, or throws one that names the cause.
 */

import fs from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { databaseFile, lockFolder, schemaOf } from "./database.js";

const TABLES = ["devices", "subscriptions", "cards", "bings"];

/** Writes `file` as a whole copy of `source`, and gives its number of subscriptions. */
function copyChecked(source, file) {
  if (!fs.existsSync(source)) throw new Error(`There is no ${source}.`);
  let db;
  try {
    db = new Database(source, { readonly: true });
    const tables = db.prepare("SELECT name FROM sqlite_schema").pluck().all();
    if (!TABLES.every((table) => tables.includes(table))) {
      throw new Error("It is not a relay's database.");
    }
    schemaOf(db);
    if (db.pragma("quick_check", { simple: true }) !== "ok") {
      throw new Error("It is damaged.");
    }
    fs.writeFileSync(file, "", { mode: 0o600 });
    db.prepare("VACUUM INTO ?").run(file);
    return db.prepare("SELECT count(*) FROM subscriptions").pluck().get();
  } catch (cause) {
    fs.rmSync(file, { force: true });
    throw new Error(`${source} could not be copied. ${cause.message}`, {
      cause,
    });
  } finally {
    db?.close();
  }
}

export function backUp({ dataDir }, target) {
  if (fs.existsSync(target)) throw new Error(`${target} exists already.`);
  if (!fs.existsSync(dirname(target))) {
    throw new Error(`There is no folder ${dirname(target)}.`);
  }
  const draft = `${target}.${process.pid}.partial`;
  const count = copyChecked(databaseFile(dataDir), draft);
  fs.renameSync(draft, target);
  return `Saved ${count} subscriptions in ${target}.`;
}

function lockOut(dataDir) {
  try {
    return lockFolder(dataDir);
  } catch (error) {
    if (error.cause?.code !== "SQLITE_BUSY") throw error;
    throw new Error(`A relay is using ${dataDir}. Stop it first.`, {
      cause: error,
    });
  }
}

export function restore({ dataDir }, source) {
  if (!fs.existsSync(dataDir)) {
    throw new Error(
      `There is no DATA_DIR ${dataDir}. Start the relay once to make it.`,
    );
  }
  const file = databaseFile(dataDir);
  const [draft, earlier] = ["partial", `before-${Date.now()}`].map(
    (ending) => `${file}.${ending}`,
  );
  const lock = lockOut(dataDir);
  try {
    const count = copyChecked(source, draft);
    // Run as root, it must leave the files to the relay's own user.
    const { uid, gid } = fs.statSync(dataDir);
    if (process.getuid?.() === 0) {
      for (const made of [draft, lock.name]) fs.chownSync(made, uid, gid);
    }
    const parts = ["", "-wal", "-shm"].filter((end) =>
      fs.existsSync(file + end),
    );
    for (const end of parts) fs.renameSync(file + end, earlier + end);
    fs.renameSync(draft, file);
    const kept = parts.length > 0 ? ` What was there is now ${earlier}.` : "";
    return `Restored ${count} subscriptions.${kept}`;
  } finally {
    lock.close();
  }
}
