/**
 * build.node.js
 * Writes the sample packs for the website and the editor's library.
 */

import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { PACKS } from "./packs/index.js";
import { renderPack } from "./renderPack.node.js";

const fileNameOf = (label) =>
  `${label
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    .join("-")}.mp3`;

async function writePack(folder, pack) {
  const { slug, name, emoji, description } = pack;
  const { file, sounds } = await renderPack(pack);
  await rm(path.join(folder, slug), { recursive: true, force: true });
  await mkdir(path.join(folder, slug), { recursive: true });
  await writeFile(path.join(folder, `${slug}.bingbong`), file);
  const listed = [];
  for (const { label, emoji, colour, durationMs, credit, bytes } of sounds) {
    const soundFile = `${slug}/${fileNameOf(label)}`;
    await writeFile(path.join(folder, soundFile), bytes);
    listed.push({ label, emoji, colour, durationMs, file: soundFile, credit });
  }
  return {
    slug,
    name,
    emoji,
    description,
    file: `${slug}.bingbong`,
    sounds: listed,
  };
}

/**
 * Writes into `<distDir>/packs/` each pack's `.bingbong` file, a folder of its
 * MP3s, and `index.json`, which lists them all.
 */
export async function buildSounds(distDir) {
  const folder = path.join(distDir, "packs");
  const index = [];
  for (const pack of PACKS) index.push(await writePack(folder, pack));
  await writeFile(path.join(folder, "index.json"), JSON.stringify(index));
}
