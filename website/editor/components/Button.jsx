/**
 * Button.jsx
 * Every plain button. It cannot be without a label.
 * Props: label, icon, look ("primary", "outline", "quiet" or "light"),
 * text ("always", "wide" for wide screens only, or "never"), note (a
 * second line), and any of <button>'s.
 */

import classes from "../utils/classes.js";
import styles from "./Button.module.css";

export default function Button({
  label,
  icon: Icon,
  look = "outline",
  text = "always",
  note,
  className,
  ...rest
}) {
  return (
    <button
      type="button"
      className={classes(styles.button, styles[look], styles[text], className)}
      {...(text !== "always" && { "aria-label": label, title: label })}
      {...(note && { "aria-label": label, "aria-description": note })}
      {...rest}
    >
      {Icon && <Icon size={20} aria-hidden />}
      {text !== "never" && <span data-note={note}>{label}</span>}
    </button>
  );
}
