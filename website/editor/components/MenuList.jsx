/**
 * MenuList.jsx
 * The commands of an open menu, inside its popover.
 * Props: label, groups (lists of command IDs, shown with lines between), left
 * and top (where on the page), onChosen.
 */

import { Check } from "lucide-react";
import { Fragment } from "react";

import { COMMANDS, isEnabled } from "../actions/commands.js";
import { spellKeys } from "../actions/keyboard.js";
import { useEditor } from "../store/editorStore.js";
import styles from "./Menu.module.css";

function Item({ id, onChosen }) {
  const { label, icon: Icon, keys, pressed, run } = COMMANDS[id];
  const state = useEditor();
  const checked = pressed?.(state);
  return (
    <button
      type="button"
      role={pressed ? "menuitemcheckbox" : "menuitem"}
      aria-checked={checked}
      disabled={!isEnabled(COMMANDS[id], state)}
      className={styles.item}
      onClick={() => {
        onChosen();
        run();
      }}
    >
      <Icon size={20} aria-hidden />
      <span>{label}</span>
      {checked && <Check size={18} aria-hidden />}
      {keys && <kbd aria-hidden>{spellKeys(keys[0]).join("+")}</kbd>}
    </button>
  );
}

function moveFocus(event) {
  const items = [...event.currentTarget.querySelectorAll("button:enabled")];
  const at = items.indexOf(document.activeElement);
  const to = { ArrowDown: at + 1, ArrowUp: at - 1, Home: 0, End: -1 }[
    event.key
  ];
  if (to === undefined) return;
  event.preventDefault();
  items.at(to % items.length).focus();
}

const focusFirst = (list) => list?.querySelector("button:enabled").focus();

export default function MenuList({ label, groups, left, top, onChosen }) {
  return (
    <div
      ref={focusFirst}
      role="menu"
      aria-label={label}
      className={styles.menu}
      style={{ "--left": `${left}px`, "--top": `${top}px` }}
      onKeyDown={moveFocus}
    >
      {groups.map((ids, index) => (
        <Fragment key={ids[0]}>
          {index > 0 && <hr />}
          {ids.map((command) => (
            <Item key={command} id={command} onChosen={onChosen} />
          ))}
        </Fragment>
      ))}
    </div>
  );
}
