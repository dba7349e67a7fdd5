/**
 * describeError.js
 * Words for any failure: `{message, detail}`.
 */

import { UserError } from "../../core/errors";

// As browsers, SQLite, Android and iOS each say it.
const FULL_DISK =
  /quota|SQLITE_FULL|disk is full|ENOSPC|(no|enough|out of)( free)? space/i;

export const isFullDisk = (error) =>
  FULL_DISK.test(`${error?.name} ${error?.message}`);

export function describeError(error) {
  if (error instanceof UserError) {
    return { message: error.message, detail: error.detail };
  }
  if (isFullDisk(error)) {
    return {
      message: "This device's storage is full.",
      detail: "Nothing was changed. Free some space and try again.",
    };
  }
  return { message: "That didn't work.", detail: error?.message };
}
