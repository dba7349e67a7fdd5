/**
 * checkpoints.js
 * A worker thread that copies the write-ahead log into the database. That
 * waits for the disk, which the thread that delivers bings must not.
 */

import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

// Also the most that a power cut can take back, since a checkpoint syncs the log.
const CHECKPOINT_MS = 1000;

const db = new Database(workerData, { fileMustExist: true });

const timer = setInterval(() => {
  try {
    db.pragma("wal_checkpoint(PASSIVE)");
  } catch {
    // A full disk also fails the relay's own writes, which report it.
  }
}, CHECKPOINT_MS);

parentPort.once("message", () => {
  clearInterval(timer);
  db.close();
});
