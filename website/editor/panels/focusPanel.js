/**
 * focusPanel.js
 * Takes the keyboard to a side panel.
 */

import { flushSync } from "react-dom";

import { openPanel } from "../store/editorStore.js";

export const tabIdOf = (id) => `${id}-tab`;

export function focusPanel(id) {
  flushSync(() => openPanel(id));
  document.getElementById(tabIdOf(id))?.focus();
}
