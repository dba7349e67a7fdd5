/**
 * TextField.jsx
 * A labelled line of text, with its error beneath it.
 * Props: label, value, problem, onChange(text), and any of <input>'s.
 */

import { useId } from "react";

import styles from "./TextField.module.css";

export default function TextField({ label, problem, onChange, ...rest }) {
  const id = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        autoComplete="off"
        aria-invalid={Boolean(problem)}
        aria-describedby={problem ? `${id}-problem` : undefined}
        onChange={(event) => onChange(event.target.value)}
        {...rest}
      />
      {problem && (
        <p id={`${id}-problem`} role="alert">
          {problem}
        </p>
      )}
    </div>
  );
}
