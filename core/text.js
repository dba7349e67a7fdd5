/**
 * text.js
 * The rules for names, labels and emoji, shared by forms and file readers.
 * Each `…Problem` gives a sentence, or null when the text is fine.
 */

import { isExtendedPictographic } from "unicode-segmenter/emoji";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

import {
  MAX_GROUP_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NICKNAME_LENGTH,
} from "./limits.js";

// The longest emoji has 15 code units. Beyond that lie only piles of accents.
const MAX_UNITS_PER_CHARACTER = 16;

/** Trims, and turns line breaks and control characters into spaces. */
export function tidyText(text) {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\u0000-\u001f\u007f\u2028\u2029]+/g, " ").trim();
}

/** Counts characters as people see them: one emoji is one. */
export const countCharacters = (text) => countGraphemes(text);

export const lastCharacter = (text) => [...splitGraphemes(text)].pop() ?? "";

function lengthProblem(text, noun, limit) {
  const tidy = typeof text === "string" ? tidyText(text) : "";
  if (/^[\s\u200b-\u200f\u2060]*$/.test(tidy)) return `The ${noun} is empty.`;
  const tooLong =
    tidy.length > limit * MAX_UNITS_PER_CHARACTER ||
    countCharacters(tidy) > limit;
  return tooLong ? `The ${noun} can have at most ${limit} characters.` : null;
}

export const groupNameProblem = (text) =>
  lengthProblem(text, "group name", MAX_GROUP_NAME_LENGTH);

export const labelProblem = (text) =>
  lengthProblem(text, "label", MAX_LABEL_LENGTH);

export const nicknameProblem = (text) =>
  lengthProblem(text, "nickname", MAX_NICKNAME_LENGTH);

/** Reads a nickname that may be left empty, giving `{nickname, problem}`. */
export function optionalNickname(text) {
  const nickname = tidyText(text) || null;
  return { nickname, problem: nickname && nicknameProblem(nickname) };
}

export const emojiProblem = (text) =>
  lengthProblem(text, "emoji", 1) && "The emoji must be a single character.";

/** Whether a typed character is a picture, a flag or a keycap, and not a letter. */
export const isEmoji = (character) =>
  isExtendedPictographic(character.codePointAt(0) ?? 0) ||
  /^\ud83c[\udde6-\uddff]|\u20e3$/.test(character);

/** "1 sound", "2 sounds". */
export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Makes a user's text safe as the stem of a file name on every system. */
export function fileStem(text) {
  const characters = [
    ...splitGraphemes(tidyText(text).replace(/[\\/:*?"<>|%#]+/g, " ")),
  ];
  // File systems allow 255 bytes, and a code unit takes up to three.
  while (characters.join("").length > 60) characters.pop();
  const stem = characters.join("").replace(/ +/g, " ");
  return stem.replace(/^[. ]+|[. ]+$/g, "") || "Sounds";
}
