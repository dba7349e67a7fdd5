/**
 * keyboard.js
 * Runs commands from key presses, leaving alone the keys that the focused
 * control uses itself.
 */

import { useEditor } from "../store/editorStore.js";
import { selectFocusedClip } from "../timeline/clipFocus.js";
import { COMMAND_GROUPS, COMMANDS, isEnabled } from "./commands.js";

const IS_APPLE = /Mac|iPhone|iPad/.test(navigator.userAgent);
const KEY_NAMES = {
  Mod: IS_APPLE ? "⌘" : "Ctrl",
  ArrowLeft: "←",
  ArrowRight: "→",
  Escape: "Esc",
  Delete: "Del",
};
const TEXT_FIELD =
  "input:not([type=range], [type=checkbox], [type=radio]), select";
const PRESSABLE = "button, input:not([type=range])";
const WORKS_IN_TEXT = ["Mod+S", "Mod+O", "Mod+E", "Mod+Shift+E"];
const HISTORY = [...COMMANDS.undo.keys, ...COMMANDS.redo.keys];
const ON_SELECTION = Object.values({
  ...COMMAND_GROUPS.Clips,
  ...COMMAND_GROUPS.Panels,
});

/** `Mod+Shift+Z` as `["Ctrl", "Shift", "Z"]`. */
export const spellKeys = (keys) =>
  keys.split(/\+(?=.)/).map((key) => KEY_NAMES[key] ?? key);

/** A key press as the table of commands spells it. */
export function keysOf({ key, code, ctrlKey, metaKey, shiftKey, altKey }) {
  // In Greek or Cyrillic the letter is another, but the key is where it always is.
  const letter =
    /^\p{L}$/u.test(key) &&
    (/[a-z]/i.test(key) ? key.toUpperCase() : code.slice(3));
  // Whether a sign needs Shift or AltGr depends on the keyboard's layout.
  const digit = !/[<>?+=[\]-]/.test(key) && /^Digit(\d)/.exec(code)?.[1];
  const sign = !letter && !digit && key.length === 1 && key !== " ";
  return [
    (metaKey || (ctrlKey && !altKey)) && "Mod",
    altKey && !sign && "Alt",
    shiftKey && !sign && "Shift",
    letter || digit || (key === " " ? "Space" : key),
  ]
    .filter(Boolean)
    .join("+");
}

// Space presses a focused control, but still plays if a click left the focus there.
let clicked = new WeakSet();

export function belongsTo(target, keys) {
  if (target.closest("dialog, [popover]")) return true;
  // With no typing of its own to undo, a field leaves undo to the project.
  if (target.matches("[data-settled=true]") && HISTORY.includes(keys))
    return false;
  if (target.matches(TEXT_FIELD)) return !WORKS_IN_TEXT.includes(keys);
  if (keys === "Mod+C") return String(getSelection()) !== "";
  if (keys === "Space") {
    return !clicked.has(target) && target.matches(PRESSABLE);
  }
  return target.matches("input") && /Arrow|Home|End/.test(keys);
}

function onKeyDown(event) {
  if (event.key === "Tab") clicked = new WeakSet();
  const state = useEditor.getState();
  if (event.defaultPrevented || state.dialog || !event.key) return;
  const keys = keysOf(event);
  const command = Object.values(COMMANDS).find((other) =>
    other.keys?.includes(keys),
  );
  if (!command || belongsTo(event.target, keys)) return;
  // With nothing of ours to paste, the browser may have a file.
  if (command === COMMANDS.paste && !state.clipboard) return;
  event.preventDefault();
  if (event.repeat && !command.repeats) return;
  if (ON_SELECTION.includes(command)) selectFocusedClip();
  if (isEnabled(command, useEditor.getState())) command.run();
}

const onPointerDown = ({ target }) =>
  clicked.add(target.closest(PRESSABLE) ?? target);

/** Gives the way to stop listening. */
export function listenForKeys() {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener("keydown", onKeyDown, { signal });
  addEventListener("pointerdown", onPointerDown, { signal, capture: true });
  return () => listening.abort();
}
