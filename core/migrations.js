/**
 * migrations.js
 * A stored format is a list of migrations. The first takes version 1 to 2, so
 * the present version is one more than their number.
 */

import { UserError } from "./errors.js";

export class NewerData extends UserError {
  constructor() {
    super("This data was saved by a newer version of the app.");
  }
}

export const versionOf = (migrations) => migrations.length + 1;

export function migrate(migrations, version, data) {
  if (version > versionOf(migrations)) {
    throw new NewerData();
  }
  return migrations.slice(version - 1).reduce((old, step) => step(old), data);
}
