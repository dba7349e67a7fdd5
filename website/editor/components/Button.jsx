/**
 * Button.jsx
 * Every plain button. It cannot be without a label.
 * Props: label, icon, look ("primary", "outline", "quiet" or "light"),
 * text ("always", "wide" for wide screens only, or "never"), and any of <button>'s.
 */

import classes from "../utils/classes.js";
import styles from "./Button.module.css";

export default function Button({
  label,
  icon: Icon,
  look = "outline",
  text = "always",
  className,
  ...rest
}) {
  return (
    <button
      type="button"
      className={classes(styles.button, styles[look], styles[text], className)}
      {...(text !== "always" && { "aria-label": label, title: label })}
      {...rest}
    >
      {Icon && <Icon size={20} aria-hidden />}
      {text !== "never" && <span>{label}</span>}
    </button>
  );
}
