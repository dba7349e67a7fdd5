/**
 * LookFields.jsx
 * A button's face, beside its label field, with its emoji and colour below.
 * Props: look ({label, emoji, colour}), onChange({emoji} or {colour}), children (the label field).
 */

import { useId } from "react";

import { SWATCHES } from "../../../../core/board/colours.js";
import classes from "../../utils/classes.js";
import { paintedIn } from "../../utils/swatches.js";
import EmojiField from "./EmojiField.jsx";
import styles from "./LookFields.module.css";
import Tile from "./Tile.jsx";

export default function LookFields({ look, onChange, children }) {
  const name = useId();
  return (
    <>
      <div className={styles.face}>
        <Tile look={look} />
        {children}
      </div>
      <EmojiField
        label="Emoji"
        value={look.emoji}
        onChange={(emoji) => onChange({ emoji })}
      />
      <div role="radiogroup" aria-labelledby={name} className={styles.colours}>
        <span id={name} className={styles.label}>
          Colour
        </span>
        {SWATCHES.map(({ name: colour, hex }) => (
          <span
            key={hex}
            className={classes(styles.option, styles.colour)}
            style={paintedIn(hex)}
          >
            <input
              type="radio"
              name={name}
              aria-label={colour}
              title={colour}
              checked={hex === look.colour}
              onChange={() => onChange({ colour: hex })}
            />
          </span>
        ))}
      </div>
    </>
  );
}
