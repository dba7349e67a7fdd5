/**
 * renderPack.node.js
 * Renders a pack's recipes to MP3s and a `.bingbong` file. The same recipes
 * always give the same bytes.
 */

import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { audioName } from "../../core/audio/audioName.js";
import {
  createBoard,
  PACK_IDENTITY,
  putSound,
} from "../../core/board/board.js";
import { SWATCHES } from "../../core/board/colours.js";
import { BY_NOBODY } from "../../core/board/stamps.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { uuidFrom } from "../../core/identity.js";
import { createMp3Encoder } from "../studio/engine/levelledMp3.js";
import { renderRecipe } from "./renderRecipe.js";
import { creditFor, loadSample } from "./samples.node.js";

export async function loadMp3Encoder() {
  const wasm = createRequire(import.meta.url).resolve(
    "wasm-media-encoders/wasm/mp3",
  );
  return createMp3Encoder(await readFile(wasm));
}

/** `{file, sounds}`, each sound with its `bytes` and its `credit`. */
export async function renderPack({ slug, name, emoji, sounds: recipes }) {
  const encode = await loadMp3Encoder();
  const sounds = [];
  for (const recipe of recipes) {
    const { audio, samples } = await renderRecipe(recipe, loadSample);
    const { bytes, durationMs } = await encode(audio);
    sounds.push({
      id: uuidFrom(`${slug}/${recipe.label}`),
      label: recipe.label,
      emoji: recipe.emoji,
      colour: SWATCHES.find((swatch) => swatch.name === recipe.colour).hex,
      durationMs,
      audio: await audioName(bytes, "mp3"),
      bytes,
      credit: creditFor(samples),
    });
  }
  const file = await writeGroupFile({
    board: sounds.reduce(
      (board, sound) => putSound(board, sound, BY_NOBODY),
      createBoard({ name, emoji, ...PACK_IDENTITY }),
    ),
    audio: new Map(sounds.map((sound) => [sound.audio, sound.bytes])),
  });
  return { file, sounds };
}
