/**
 * packs.js
 * The sample packs, which are static files of the product's own site.
 */

import { UserError } from "../../core/errors";
import { readGroupFile } from "../../core/file/groupFile";
import { relayHost } from "../../core/wire/relayAddress";
import { hashAudio } from "../device/files/audioFiles";
import { siteFor } from "../device/system/links";
import { addPrivateGroup, defaultRelay } from "./groupActions";

// A pack is about 400 KB.
const PATIENCE_MS = 30_000;

/** The site of a group, or of new groups. Throws if this app knows of none. */
export function siteOf(group) {
  const site = siteFor(group?.relay ?? defaultRelay());
  if (site) return site;
  throw new UserError(
    "This app doesn't know its website yet.",
    "The packs and the web editor are there. Enter its address in Settings, as the relay.",
  );
}

const noPacks = (site) =>
  new UserError(
    `There are no packs at ${relayHost(site)}.`,
    "You can still record, or import a pack's file.",
  );

async function download(site, file) {
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), PATIENCE_MS);
  try {
    const response = await fetch(`${site}/packs/${file}`, {
      signal: giveUp.signal,
    });
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
    if (response.status !== 404) throw new Error(`Status ${response.status}`);
  } catch {
    throw new UserError(
      "Couldn't fetch the packs.",
      `They come from ${relayHost(site)}. Check that you are online.`,
    );
  } finally {
    clearTimeout(timer);
  }
  throw noPacks(site);
}

/** Gives `[{site, file, name, emoji, description}]`, with at least one. */
export async function listPacks(group) {
  const site = siteOf(group);
  const bytes = await download(site, "index.json");
  try {
    const packs = JSON.parse(new TextDecoder().decode(bytes)).map(
      ({ file, name, emoji, description }) => ({
        site,
        file: encodeURIComponent(file),
        name: name.trim(),
        emoji: emoji.trim(),
        description: description.trim(),
      }),
    );
    if (packs.length > 0) return packs;
  } catch {
    // Some hosts answer every address with their home page.
  }
  throw noPacks(site);
}

/** Gives a listed pack's contents, as of any group file. */
export const openPack = async ({ site, file }) =>
  readGroupFile(await download(site, file), { hashAudio });

export async function addGroupFromPack(names, pack) {
  const { board, audio } = await openPack(pack);
  const named = { board: { ...board, ...names }, audio };
  return addPrivateGroup(named, { source: "pack" });
}
