/**
 * Menu.jsx
 * A button that opens a list of commands.
 * Props: label, icon, groups (lists of command IDs, shown with lines between).
 */

import { Check } from "lucide-react";
import { Fragment, useId, useRef, useState } from "react";

import { COMMANDS, isEnabled } from "../actions/commands.js";
import { spellKeys } from "../actions/keyboard.js";
import { useEditor } from "../store/editorStore.js";
import Button from "./Button.jsx";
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

export default function Menu({ label, icon, groups }) {
  const id = useId();
  const button = useRef();
  const popover = useRef();
  const [place, setPlace] = useState(null);

  function onToggle({ newState }) {
    const { left, bottom } = button.current.getBoundingClientRect();
    setPlace(
      newState === "open"
        ? { "--left": `${left}px`, "--top": `${bottom + 4}px` }
        : null,
    );
  }

  return (
    <>
      <Button
        ref={button}
        label={label}
        icon={icon}
        look="quiet"
        text="never"
        aria-haspopup="menu"
        popoverTarget={id}
      />
      <div
        ref={popover}
        id={id}
        popover="auto"
        className={styles.popover}
        onToggle={onToggle}
      >
        {place && (
          <div
            ref={focusFirst}
            role="menu"
            aria-label={label}
            className={styles.menu}
            style={place}
            onKeyDown={moveFocus}
          >
            {groups.map((ids, index) => (
              <Fragment key={ids[0]}>
                {index > 0 && <hr />}
                {ids.map((command) => (
                  <Item
                    key={command}
                    id={command}
                    onChosen={() => popover.current.hidePopover()}
                  />
                ))}
              </Fragment>
            ))}
          </div>
        )}
      </div>
    </>
  );
}
