/**
 * packs.js
 * Lists each pack with its sounds and the three things to do with it.
 */

import { createShortcut, loadPacks } from "../catalogue.js";
import { createTile } from "../tiles.js";

const element = (id) => document.getElementById(id);
const create = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

/** Each credit once, with the sounds that it covers. */
function createCredits(sounds) {
  const credits = new Set(sounds.map(({ credit }) => credit));
  return [...credits].flatMap((credit) => [
    create("dt", {
      textContent: sounds
        .filter((sound) => sound.credit === credit)
        .map(({ label }) => label)
        .join(", "),
    }),
    create("dd", { textContent: credit }),
  ]);
}

function createPack({ slug, name, emoji, description, file, sounds }) {
  const section = element("pack").content.firstElementChild.cloneNode(true);
  const part = (selector) => section.querySelector(selector);
  section.id = slug;
  section.setAttribute("aria-label", name);
  part(".avatar").textContent = emoji;
  part("h2").textContent = name;
  part(".description").textContent = description;
  part(".add").href = `../app/#file=${encodeURIComponent(file)}`;
  part(".download").href = file;
  part(".remix").href = `../editor/#pack=${slug}`;
  part(".tiles").append(...sounds.map(createTile));
  part(".credits").append(...createCredits(sounds));
  return section;
}

async function show() {
  element("failed").hidden = true;
  element("loading").hidden = false;
  try {
    const packs = await loadPacks("./");
    element("contents").append(
      ...packs.map((pack) => createShortcut(pack, "")),
    );
    element("packs").append(...packs.map(createPack));
  } catch {
    element("failed").hidden = false;
  }
  element("loading").hidden = true;
}

element("retry").addEventListener("click", show);
// The browser looked for the pack in the address before it was on the page.
show().then(() => element(location.hash.slice(1))?.scrollIntoView());
