/**
 * expo-document-picker.js
 * Picks `picker.next`, `{name, bytes, mimeType}` or several, unless greyed
 * out. Android gives a `content://` URI, and iOS a copy outside the app's folders.
 */

import { Platform } from "react-native";

import { disk, makeFolder, toUri, writeBytes } from "../support/disk";
import phoneState from "../support/phoneState";

export const picker = phoneState("picker", () => ({ next: null }));

const allows = (filter, mimeType) =>
  new RegExp(`^${filter.replaceAll("*", ".*")}$`).test(mimeType);

function assetFor({ name, bytes, mimeType }) {
  let uri = `content://downloads/document/${encodeURIComponent(name)}`;
  if (Platform.OS === "ios") {
    makeFolder("/tmp/Picked");
    writeBytes(`/tmp/Picked/${name}`, bytes);
    uri = toUri(`/tmp/Picked/${name}`);
  } else {
    disk.provided.set(uri, bytes);
  }
  return { name, uri, mimeType, size: bytes.length };
}

export async function getDocumentAsync({ type = "*/*", multiple } = {}) {
  const picked = [picker.next ?? []]
    .flat()
    .map((file) => ({ mimeType: "application/octet-stream", ...file }))
    .filter(({ mimeType }) =>
      [type].flat().some((one) => allows(one, mimeType)),
    )
    .slice(0, multiple ? undefined : 1);
  picker.next = null;
  if (picked.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: picked.map(assetFor) };
}
