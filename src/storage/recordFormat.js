/**
 * recordFormat.js
 * A record is `{version, data}` as JSON. One of an earlier version is migrated
 * as it is read, and stored anew with its next change.
 */

import { UserError } from "../../core/errors";
import { migrate, versionOf } from "../../core/migrations";
import { MIGRATIONS } from "./migrations";

export class UnreadableRecord extends UserError {
  constructor() {
    super("The data saved on this device is damaged.");
  }
}

export const encodeRecord = (kind, data) =>
  JSON.stringify({ version: versionOf(MIGRATIONS[kind]), data });

export function parseRecord(text) {
  let record = null;
  try {
    record = JSON.parse(text);
  } catch {
    // Reported below, with the other kinds of damage.
  }
  if (!(record?.version >= 1) || !record.data) throw new UnreadableRecord();
  return record;
}

export const upgradeRecord = (kind, { version, data }) =>
  migrate(MIGRATIONS[kind], version, data);
