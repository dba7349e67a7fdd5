/**
 * sharedCases.js
 * Extra sample files, kept beside the checkout because they are not ours.
 */

import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const folder = fileURLToPath(new URL("../../../shared/", import.meta.url));

/** Test options that skip a test where the samples are absent. */
export const needsSharedCases = {
  skip: !existsSync(folder) && "no ../shared folder",
};

export const sharedPath = (name) => folder + name;

export const readShared = (name) =>
  new Uint8Array(readFileSync(sharedPath(name)));
