/**
 * expo-sharing.js
 * Takes only `file://` URIs of the app's own files, and lists them in `shared`.
 */

import { posix } from "node:path";

import { isOwn, readBytes, toPath } from "../support/disk";
import phoneState from "../support/phoneState";

export const shared = phoneState("shared files", () => []);

export async function shareAsync(uri, options) {
  const path = toPath(uri);
  if (!uri.startsWith("file://") || !isOwn(path)) {
    throw new Error(`Not allowed to read file under given URL: ${uri}`);
  }
  const bytes = readBytes(path);
  shared.push({ name: posix.basename(path), bytes, path, ...options });
}
