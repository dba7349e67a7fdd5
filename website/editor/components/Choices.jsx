/**
 * Choices.jsx
 * One of a few options, as a row of chips.
 * Props: label, options ([{value, label}]), value, onChange(value).
 */

import { useId } from "react";

import styles from "./Choices.module.css";

export default function Choices({ label, options, value, onChange }) {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles.choices}>
      {options.map((option) => (
        <label key={option.value} className={styles.chip}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
