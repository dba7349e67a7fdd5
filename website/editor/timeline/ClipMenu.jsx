/**
 * ClipMenu.jsx
 * The menu that a right click, or the menu key, opens on a clip.
 */

import { useCallback, useRef } from "react";
import { create } from "zustand";

import styles from "../components/Menu.module.css";
import MenuList from "../components/MenuList.jsx";
import { select, useEditor } from "../store/editorStore.js";

const GROUPS = [
  ["copy", "cut", "paste", "duplicate"],
  ["split", "trimSilence", "reverse", "loopClip"],
  ["remove"],
];
const ROOM_PIXELS = 410;

const usePlace = create(() => ({ place: null }));
const show = (place) => usePlace.setState({ place });

export function openClipMenu(event, id) {
  const { clientX, clientY, buttons, pointerType } = event.nativeEvent;
  // A finger that rests on a clip is about to drag it.
  if (pointerType === "touch") return;
  event.preventDefault();
  const { selection, range } = useEditor.getState();
  if (!range && !selection.includes(id)) select([id]);
  const top = Math.max(8, Math.min(clientY, innerHeight - ROOM_PIXELS));
  const open = () => setTimeout(show, 0, { left: clientX, top });
  // Opened while the button is still down, the release would close it.
  if (buttons) addEventListener("pointerup", open, { once: true });
  else open();
}

export default function ClipMenu() {
  const place = usePlace((state) => state.place);
  const popover = useRef();
  const open = useCallback((element) => {
    popover.current = element;
    element?.showPopover();
    element?.querySelector("button:enabled").focus();
  }, []);
  return (
    place && (
      <div
        ref={open}
        popover="auto"
        className={styles.popover}
        onToggle={({ newState }) => newState === "closed" && show(null)}
      >
        <MenuList
          label="Clip"
          groups={GROUPS}
          {...place}
          onChosen={() => popover.current.hidePopover()}
        />
      </div>
    )
  );
}
