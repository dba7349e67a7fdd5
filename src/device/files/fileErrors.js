/**
 * fileErrors.js
 * What both twins of files.js say when a file cannot be read.
 */

import { UserError } from "../../../core/errors";
import { MEGABYTE } from "../../../core/limits";

export function refuseOver(maxBytes, size) {
  if (size <= maxBytes) return;
  const limit = Math.round(maxBytes / MEGABYTE);
  throw new UserError(`This file is too large. The limit is ${limit} MB.`);
}

export const unreadable = (error) =>
  error instanceof UserError
    ? error
    : new UserError(
        "Couldn't read this file.",
        "It may have been moved, or not have finished downloading.",
      );
