/**
 * Dialog.jsx
 * A modal dialog, open for as long as it is rendered.
 * Props: title, wide, onClose (for Escape and the close button), children.
 */

import { X } from "lucide-react";
import { useId, useLayoutEffect, useRef } from "react";

import { closeDialog } from "../store/editorStore.js";
import classes from "../utils/classes.js";
import Button from "./Button.jsx";
import styles from "./Dialog.module.css";

export default function Dialog({
  title,
  wide,
  onClose = closeDialog,
  children,
}) {
  const titleId = useId();
  const dialog = useRef();

  useLayoutEffect(() => {
    const element = dialog.current;
    element.showModal();
    element.querySelector("[data-autofocus]")?.focus();
    // Closing it, and not just removing it, gives the focus back.
    return () => element.close();
  }, []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      className={classes(styles.dialog, wide && styles.wide)}
      onCancel={onClose}
    >
      <div className={styles.heading}>
        <h2 id={titleId}>{title}</h2>
        <Button
          label="Close"
          icon={X}
          look="quiet"
          text="never"
          onClick={onClose}
        />
      </div>
      <div className={styles.body} tabIndex={wide ? 0 : undefined}>
        {children}
      </div>
    </dialog>
  );
}
