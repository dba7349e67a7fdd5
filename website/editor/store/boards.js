/**
 * boards.js
 * What the editor's state says about boards. One is shown at a time: a group of
 * the app in this browser, or the project's own, which is a pack or an opened
 * group file. All are boards as in core/board.
 */

import { splitGraphemes } from "unicode-segmenter/grapheme";

import { findSound, PACK_IDENTITY } from "../../../core/board/board.js";
import { MAX_LABEL_LENGTH } from "../../../core/limits.js";
import { labelProblem, tidyText } from "../../../core/text.js";
import EMOJI from "../../../src/constants/emoji.js";
import {
  chosenLook,
  relatedId,
  soundDigest,
} from "../../studio/model/button.js";
import { EMPTY_PACK } from "../../studio/model/listedBoard.js";
import { VOICES } from "../../studio/model/voices.js";
import { nthSwatch } from "../utils/swatches.js";

/** The `target` for the project's own board. Any other is a group's ID. */
export const OWN_BOARD = "own";

export const holdsKey = (board) =>
  Boolean(board) && board.topicId !== PACK_IDENTITY.topicId;

/** The app's group that is shown, or null while the project's own board is. */
export function shownGroup({ groups, target, board }) {
  if (!groups || target === OWN_BOARD) return null;
  const likeliest = groups.find(({ isDemo }) => !isDemo) ?? groups[0];
  return (
    groups.find(({ id }) => id === target) ?? (board ? null : likeliest) ?? null
  );
}

export const shownBoard = (state) =>
  shownGroup(state) ?? state.board ?? EMPTY_PACK;

/** The shown board's button that the timeline's sound could replace. */
export const relatedSound = (state) =>
  findSound(shownBoard(state), relatedId(state.project));

/** That button, if replacing it is what the user set out to do. */
export const remixedSound = (state) =>
  findSound(shownBoard(state), state.project.button?.remixOf);

/** Whether the timeline's sound, as it is now, came from a button or went to one. */
export const isPlaced = ({ project, placed }) =>
  placed?.digest === soundDigest(project);

/** The shown board's button that has the timeline's sound as it is now. */
export function placedSound(state) {
  const sound = findSound(shownBoard(state), state.placed?.soundId);
  return sound && sound.audio === state.placed.audio && isPlaced(state)
    ? sound
    : undefined;
}

/** The button that was just made, unless its sound or look has been changed since. */
export function madeButton(state) {
  const sound = state.placed?.untouched ? undefined : placedSound(state);
  const isApplied = ([part, value]) => tidyText(value) === sound[part];
  return sound && Object.entries(chosenLook(state.project)).every(isApplied)
    ? sound
    : undefined;
}

/** Whether the sound has a name, and so belongs in whatever is saved next. */
export const isNamed = (state) =>
  state.project.clips.length > 0 &&
  (Object.keys(chosenLook(state.project)).length > 0 ||
    Boolean(remixedSound(state)));

/** As much of a clip's name as a label holds. */
export function labelFrom(name) {
  const characters = [...splitGraphemes(tidyText(name))];
  const label = characters.slice(0, MAX_LABEL_LENGTH).join("").trim();
  return labelProblem(label) ? "My sound" : label;
}

/** A look for a sound of these clips, as the board's button number `index`. */
export function suggestLook(clips, index) {
  const voice = VOICES.find(({ id }) =>
    clips.some((clip) => clip.voice === id),
  );
  return {
    label: voice?.label ?? labelFrom(clips[0]?.name ?? ""),
    emoji: voice?.emoji ?? EMOJI[0].emoji[0],
    colour: nthSwatch(index + 1),
  };
}

/** What was chosen; then the look of the button remixed, on any board; then a suggestion. */
export function lookOf(state) {
  const { project, groups, board } = state;
  const shown = shownBoard(state);
  const { label, emoji, colour } =
    [shown, board, ...(groups ?? [])]
      .map((one) => one && findSound(one, relatedId(project)))
      .find(Boolean) ?? suggestLook(project.clips, shown.sounds.length);
  return { label, emoji, colour, ...chosenLook(project) };
}
