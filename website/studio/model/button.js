/**
 * button.js
 * The button that a project's sound is to become. `project.button` holds what
 * was chosen of its label, emoji and colour, and the ID of the button that it
 * is a `remixOf`, or else that it was last `addedAs`.
 */

import { fingerprint } from "../../../core/identity.js";
import { patch } from "./changes.js";
import { createProject } from "./project.js";

export const chooseLook = (project, look) =>
  patch(project, { button: { ...project.button, ...look } });

export function chosenLook({ button }) {
  const { remixOf, addedAs, ...look } = button ?? {};
  return look;
}

/** From here on the look is that button's own, until another is chosen. */
export const remixing = (project, soundId) =>
  patch(project, { button: { remixOf: soundId } });

/** As `remixing`, but the next sound made of it is more likely another button. */
export const addedAs = (project, soundId) =>
  patch(project, { button: { addedAs: soundId } });

export const relatedId = ({ button }) => button?.remixOf ?? button?.addedAs;

/** Nothing of the last sound stays. Counting on keeps new clips apart from those that undo holds. */
export const cleanStart = ({ name, nextId }) => ({
  ...createProject(),
  name,
  nextId,
});

/** A project that plays only this clip, with its voice and effects. */
export function clipAlone({ sources }, clip) {
  const empty = createProject();
  const clips = [{ ...clip, start: 0, trackId: empty.tracks[0].id }];
  return { ...empty, sources, clips };
}

// Reading a stored project puts keys in another order.
const inKeyOrder = (_, value) =>
  value?.constructor === Object
    ? Object.entries(value)
        .filter(([, item]) => item !== undefined)
        .sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

export const digestOf = (value) =>
  fingerprint(JSON.stringify(value, inKeyOrder));

/** Equal for two projects that make the same sound in the same way. */
export const soundDigest = ({
  name,
  nextId,
  sources,
  beat,
  button,
  ...heard
}) => digestOf(heard);
