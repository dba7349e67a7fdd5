/**
 * Tile.jsx
 * The face of a sound button, as the app shows it.
 * Props: look ({label, emoji, colour}), mark (an icon for its corner).
 */

import { paintedIn } from "../../utils/swatches.js";
import styles from "./Tile.module.css";

export default function Tile({ look: { label, emoji, colour }, mark: Mark }) {
  return (
    <span className={styles.tile} style={paintedIn(colour)}>
      <span aria-hidden>{emoji}</span>
      <b>{label}</b>
      {Mark && <Mark size={16} aria-hidden />}
    </span>
  );
}
