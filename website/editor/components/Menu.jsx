/**
 * Menu.jsx
 * A button that opens a list of commands.
 * Props: label, icon, groups (lists of command IDs, shown with lines between).
 */

import { useId, useRef, useState } from "react";

import Button from "./Button.jsx";
import styles from "./Menu.module.css";
import MenuList from "./MenuList.jsx";

export default function Menu({ label, icon, groups }) {
  const id = useId();
  const button = useRef();
  const popover = useRef();
  const [place, setPlace] = useState(null);

  function onToggle({ newState }) {
    const { left, bottom } = button.current.getBoundingClientRect();
    setPlace(newState === "open" ? { left, top: bottom + 4 } : null);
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
          <MenuList
            label={label}
            groups={groups}
            {...place}
            onChosen={() => popover.current.hidePopover()}
          />
        )}
      </div>
    </>
  );
}
