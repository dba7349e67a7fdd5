/**
 * expo-sharing.js
 * Takes only `file://` URIs of the app's own files, and lists them in `shared`.
 * What was shared to the app stays until it is cleared. iOS has no share extension to ask.
 */

import { posix } from "node:path";

import app from "../support/appProcess";
import { isOwn, readBytes, toPath } from "../support/disk";
import phoneState from "../support/phoneState";
import { isAndroid } from "../support/system";

export const shared = phoneState("shared files", () => []);

export async function shareAsync(uri, options) {
  const path = toPath(uri);
  if (!uri.startsWith("file://") || !isOwn(path)) {
    throw new Error(`Not allowed to read file under given URL: ${uri}`);
  }
  const bytes = readBytes(path);
  shared.push({ name: posix.basename(path), bytes, path, ...options });
}

export function getSharedPayloads() {
  if (!isAndroid) throw new Error("The app has no app group");
  return app.sharedUri ? [{ value: app.sharedUri }] : [];
}

export function clearSharedPayloads() {
  app.sharedUri = null;
}
