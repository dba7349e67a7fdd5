/**
 * home.js
 * Fills the home page's board with some of the packs' sounds, and lists the packs.
 */

import { findAndroidApp } from "../../core/wire/downloads.js";
import { createShortcut, loadPacks } from "./catalogue.js";
import { createTile } from "./tiles.js";

const ON_THE_BOARD = [
  "Dinner's ready",
  "Drum roll",
  "Sad trombone",
  "Wedding bells",
  "Air horn",
  "Ta-da",
  "Applause",
  "Good night",
  "Happy birthday",
];

const element = (id) => document.getElementById(id);

function show(packs) {
  const sounds = packs.flatMap((pack) => pack.sounds);
  const named = (label) => sounds.find((sound) => sound.label === label);
  element("samples").append(...ON_THE_BOARD.map(named).map(createTile));
  element("packs").append(
    ...packs.map((pack) => createShortcut(pack, "packs/")),
  );
}

loadPacks("packs/").then(
  show,
  // The links to the packs lead to a page that says what went wrong.
  () => (element("samples").parentElement.hidden = true),
);

findAndroidApp(".", fetch).then((address) => {
  if (!address) return;
  element("android-app").querySelector("a").href = address;
  element("android-app").hidden = false;
});
