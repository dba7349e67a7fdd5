/**
 * files.web.js
 * Files that are picked, dropped, linked to or downloaded in a browser.
 */

import { UserError } from "../../../core/errors";
import { refuseOver, unreadable } from "./fileErrors";

const ACCEPTED = { mp3: "audio/mpeg,.mp3", any: "" };
// A download reads its blob after the click has returned.
const DOWNLOAD_MS = 60_000;

async function readBlob(blob, maxBytes) {
  refuseOver(maxBytes, blob.size);
  try {
    return new Uint8Array(await blob.arrayBuffer());
  } catch (error) {
    throw unreadable(error);
  }
}

/** A file to `read` whole, or to `slice(offset, length)`. */
const opened = (file) => ({
  name: file.name,
  read: ({ maxBytes }) => readBlob(file, maxBytes),
  slice: (offset, length) =>
    readBlob(file.slice(offset, offset + length), length),
});

/** Gives a list, which is empty if the picker is closed. */
export async function pickFiles({ kind, multiple = false }) {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: ACCEPTED[kind],
    multiple,
    hidden: true,
  });
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return [...input.files].map(opened);
}

/** What a link leads to is never a backup, and so is only read whole. */
export const fileAt = (uri) => ({ read: (limit) => readFile(uri, limit) });

/** Reads an address on this site, or one of its `blob:` URLs. */
export async function readFile(uri, { maxBytes }) {
  try {
    if (new URL(uri, location.href).origin !== location.origin) {
      throw new UserError("Only files from this site can be opened by a link.");
    }
    // The mode also refuses a redirect to another site.
    const response = await fetch(uri, { mode: "same-origin" });
    if (!response.ok) throw new Error(response.statusText);
    let size = 0;
    const limited = response.body.pipeThrough(
      new TransformStream({
        transform(chunk, controller) {
          refuseOver(maxBytes, (size += chunk.length));
          controller.enqueue(chunk);
        },
      }),
    );
    const blob = await new Response(limited).blob().catch((error) => {
      // A Response hides why its stream failed.
      refuseOver(maxBytes, size);
      throw error;
    });
    return await readBlob(blob, maxBytes);
  } catch (error) {
    throw unreadable(error);
  }
}

/** False if there is no share sheet for it. Chrome says that it can, and then refuses. */
const offerToSheet = async (file) =>
  navigator.canShare?.({ files: [file] }) &&
  navigator.share({ files: [file] }).then(
    () => true,
    (error) => error.name === "AbortError",
  );

/** Gives "downloaded" where that had to do in place of the share sheet. */
export async function shareFile(name, bytes) {
  const file = new File([bytes], name, { type: "application/octet-stream" });
  if (await offerToSheet(file)) return undefined;
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return "downloaded";
}

/** Makes a file from what `produce(write)` writes, and gives the way to share it. */
export async function prepareToShare(name, produce) {
  // Blobs leave the page's memory, and the browser may keep them on disk.
  const parts = [];
  await produce((bytes) => parts.push(new Blob([bytes])));
  return () => shareFile(name, new Blob(parts));
}

let dropListeners = [];

function acceptDrag(event) {
  if (event.dataTransfer.types.includes("Files")) event.preventDefault();
}

function deliverDrop(event) {
  const files = [...event.dataTransfer.files].map(opened);
  if (files.length === 0) return;
  event.preventDefault();
  dropListeners.at(-1)?.(files[0], files);
}

/**
 * Calls `listener(first, all)`. Only the newest listener hears a drop, so that a
 * screen can take them over.
 */
export function onFileDropped(listener) {
  window.addEventListener("dragover", acceptDrag);
  window.addEventListener("drop", deliverDrop);
  dropListeners.push(listener);
  return () => {
    dropListeners = dropListeners.filter((other) => other !== listener);
  };
}
