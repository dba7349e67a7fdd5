/**
 * invalidFile.js
 * Refusing a group file, with the cause.
 */

import { UserError } from "../errors.js";

export const invalidFile = (detail) =>
  new UserError("This file isn't a valid group file.", detail);

export function demand(condition, detail) {
  if (!condition) throw invalidFile(detail);
}

export function readList(list, field) {
  demand(Array.isArray(list), `Its "${field}" is not a list.`);
  return list;
}
