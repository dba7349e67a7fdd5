/**
 * expo-document-picker.js
 * Picks `picker.next`, `{name, bytes, mimeType}`, unless the filter greys it
 * out. Android gives a `content://` URI, and iOS a copy outside the app's folders.
 */

import { Platform } from "react-native";

import { disk, makeFolder, toUri, writeBytes } from "../support/disk";
import phoneState from "../support/phoneState";

export const picker = phoneState("picker", () => ({ next: null }));

const allows = (filter, mimeType) =>
  new RegExp(`^${filter.replaceAll("*", ".*")}$`).test(mimeType);

export async function getDocumentAsync({ type = "*/*" } = {}) {
  const { next } = picker;
  picker.next = null;
  const mimeType = next?.mimeType ?? "application/octet-stream";
  if (!next || ![type].flat().some((filter) => allows(filter, mimeType))) {
    return { canceled: true, assets: null };
  }
  const { name, bytes } = next;
  let uri = `content://downloads/document/${encodeURIComponent(name)}`;
  if (Platform.OS === "ios") {
    makeFolder("/tmp/Picked");
    writeBytes(`/tmp/Picked/${name}`, bytes);
    uri = toUri(`/tmp/Picked/${name}`);
  } else {
    disk.provided.set(uri, bytes);
  }
  return {
    canceled: false,
    assets: [{ name, uri, mimeType, size: bytes.length }],
  };
}
