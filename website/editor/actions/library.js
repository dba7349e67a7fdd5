/**
 * library.js
 * The built-in sounds, which are the site's sample packs.
 */

import { UserError } from "../../../core/errors.js";

const LIBRARY = new URL("../packs/", document.baseURI);

let packs;

/** Gives a Blob. `path` is as in the library's index. */
export async function fetchFromLibrary(path) {
  const response = await fetch(new URL(path, LIBRARY)).catch(() => null);
  if (response?.ok) return response.blob();
  throw new UserError(
    "The library could not be reached.",
    "Check your connection and try again.",
  );
}

/** Gives the packs: `[{slug, name, emoji, file, sounds}]`. */
export async function loadLibrary() {
  packs ??= JSON.parse(await (await fetchFromLibrary("index.json")).text());
  return packs;
}
