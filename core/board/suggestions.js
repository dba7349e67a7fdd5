/**
 * suggestions.js
 * First guesses at a new button's look, so that there is less to type.
 */

import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MAX_LABEL_LENGTH } from "../limits.js";
import { isEmoji, tidyText } from "../text.js";
import { SWATCHES } from "./colours.js";

// Steps through all twelve swatches so that neighbours differ clearly.
const SWATCH_STRIDE = 7;

/** The colour for the button at `position` on a board. */
export const colourAt = (position) =>
  SWATCHES[(position * SWATCH_STRIDE) % SWATCHES.length].hex;

// What libraries and downloads put round a sound's name.
const CLUTTER = [
  /^\d+__.+?__/, // freesound.org's number and author
  /^(0\d+[ _.-]+|\d{1,3}( ?[.-] +|_))/, // A track number
  /[([][^)\]]*[)\]]/g,
  /[ _-]+\d{5,}$/, // A catalogue number
  /[ _-]+(sound[ _-]?effects?|sfx)(?![a-z])/gi,
];

function shorten(text) {
  const characters = [...splitGraphemes(text)];
  if (characters.length <= MAX_LABEL_LENGTH) return text;
  const space = characters.lastIndexOf(" ", MAX_LABEL_LENGTH);
  const end = space >= MAX_LABEL_LENGTH / 2 ? space : MAX_LABEL_LENGTH;
  return characters.slice(0, end).join("");
}

/** "03_dog-bark-104512.mp3" gives "Dog bark". */
export function labelForFile(fileName) {
  const stem = tidyText(fileName.normalize("NFC")).replace(/\.\w{2,4}$/, "");
  const bare = CLUTTER.reduce(
    (text, clutter) => text.replace(clutter, ""),
    stem,
  );
  const words = bare.replace(/[\s_+-]+/g, " ").trim() || stem;
  // Only a name with no other way to part its words is in camel case.
  const spaced = words.includes(" ")
    ? words
    : words.replace(
        /([a-z]{2})([A-Z])(?=[a-z])/g,
        (_, end, start) => `${end} ${start.toLowerCase()}`,
      );
  return shorten(spaced.replace(/^./, (first) => first.toUpperCase()));
}

const FILLERS = new Set(
  "a an and are at be big for get go good i im in is it its me my of on so sound the time to up us way we you your".split(
    " ",
  ),
);
// Flags match every short word, and older phones cannot draw joined or recent emoji.
const UNSUITED = /^\ud83c[\udde6-\uddff\udff4]|\u200d|\ud83e[\ude70-\udeff]/;

const wordsOf = (text) =>
  text
    .toLowerCase()
    .replace(/['’]/g, "")
    .split(/[^a-z\u00c0-\u024f]+/)
    .filter(Boolean);

/** "claps" and "clapping" may be listed as "clap". */
const formsOf = (word) => [
  word,
  ...[/s$/, /es$/, /(ing|ed)$/, /.(ing|ed)$/]
    .map((ending) => word.replace(ending, ""))
    .filter((stem) => stem !== word && stem.length > 2),
];

/**
 * `keywords` maps each emoji to its name and then other words for it, as emojilib
 * does. Gives `emojiFor(label)`, which gives null if nothing fits. The `familiar`
 * emoji win close calls.
 */
export function createEmojiFinder(keywords, familiar = []) {
  const best = new Map();
  function offer(term, emoji, score) {
    if (score > (best.get(term)?.score ?? 0)) best.set(term, { emoji, score });
  }
  for (const [emoji, [name, ...others]] of Object.entries(keywords)) {
    if (UNSUITED.test(emoji)) continue;
    const bonus = familiar.includes(emoji) ? 3 : 0;
    const named = name.split("_").filter((word) => word !== "face");
    offer(named.join("_"), emoji, 8 + bonus);
    for (const word of named) offer(word, emoji, 2 + 4 / named.length + bonus);
    others.forEach((word, rank) =>
      offer(word.replace(" ", "_"), emoji, 2 + 1 / (rank + 1) + bonus),
    );
  }

  return function emojiFor(label) {
    const typed = [...splitGraphemes(label)].find(isEmoji);
    if (typed) return typed;
    const words = wordsOf(label);
    const pairs = words.slice(1).map((word, at) => `${words[at]}_${word}`);
    const singles = words.filter((word) => !FILLERS.has(word)).flatMap(formsOf);
    // An earlier word wins unless a later one fits clearly better.
    const strongest = (terms) =>
      terms
        .map((term) => best.get(term))
        .reduce((a, b) => (b && (!a || b.score > a.score + 1) ? b : a), null);
    return (strongest(pairs) ?? strongest(singles))?.emoji ?? null;
  };
}
