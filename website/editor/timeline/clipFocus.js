/**
 * clipFocus.js
 * Keeps the keyboard's focus and the selection on the same clip. Tab alone
 * selects nothing, so that passing over clips loses no selection.
 */

import { select, useEditor } from "../store/editorStore.js";

let reached = null;

export function noteFocus(element, id) {
  const { selection } = useEditor.getState();
  reached = element.matches(":focus-visible") && { element, id, selection };
}

/** Selects the clip that the keyboard is on, unless a selection was made since it got there. */
export function selectFocusedClip() {
  const { selection, range } = useEditor.getState();
  if (range || reached?.element !== document.activeElement) return;
  if (reached.selection === selection && !selection.includes(reached.id))
    select([reached.id]);
}

/** Gives the focus to a newly selected clip, if an unselected one has it. */
export function followSelection(face) {
  const left = "[aria-roledescription=clip][aria-pressed=false]";
  if (document.activeElement.matches(left)) face.focus({ preventScroll: true });
}
