/**
 * EmojiField.jsx
 * A row of emoji, which opens out to more, and to typing any other.
 * Props: label, value, onChange(emoji).
 */

import { ChevronDown, ChevronUp } from "lucide-react";
import { useId, useState } from "react";

import { emojiProblem, isEmoji, lastCharacter } from "../../../../core/text.js";
import EMOJI from "../../../../src/constants/emoji.js";
import Button from "../../components/Button.jsx";
import TextField from "../../components/TextField.jsx";
import styles from "./LookFields.module.css";

const ALL = [...new Set(EMOJI.flatMap(({ emoji }) => emoji))];
const AT_FIRST = 7;

export default function EmojiField({ label, value, onChange }) {
  const name = useId();
  const [open, setOpen] = useState(false);

  function onTyped(text) {
    const emoji = lastCharacter(text.replace(value, "").trim());
    if (isEmoji(emoji) && !emojiProblem(emoji)) onChange(emoji);
  }

  return (
    <div className={styles.emojiField}>
      <span id={name} className={styles.label}>
        {label}
      </span>
      <div role="radiogroup" aria-labelledby={name} className={styles.emoji}>
        {ALL.slice(0, open ? undefined : AT_FIRST).map((emoji) => (
          <label key={emoji} className={styles.option}>
            <input
              type="radio"
              name={name}
              checked={emoji === value}
              onChange={() => onChange(emoji)}
            />
            {emoji}
          </label>
        ))}
      </div>
      <Button
        label="More emoji"
        icon={open ? ChevronUp : ChevronDown}
        look="quiet"
        text="never"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      />
      {open && (
        <TextField label="Or type any emoji" value={value} onChange={onTyped} />
      )}
    </div>
  );
}
