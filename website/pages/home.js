/**
 * home.js
 * Puts a few of the packs' sounds on the home page, to try.
 */

import { loadPacks } from "./catalogue.js";
import { createTile } from "./tiles.js";

const SAMPLES = 6;

/** Takes a sound from each pack in turn, each in a colour not yet used. */
function chooseSamples(packs) {
  const chosen = [];
  const isNew = (sound) =>
    chosen.every(({ colour }) => colour !== sound.colour);
  for (let turn = 0; turn < SAMPLES; turn++) {
    chosen.push(packs[turn % packs.length].sounds.find(isNew));
  }
  return chosen;
}

const list = document.getElementById("samples");
loadPacks("packs/").then(
  (packs) => list.append(...chooseSamples(packs).map(createTile)),
  // The link under the list leads to a page that says what went wrong.
  () => (list.hidden = true),
);
