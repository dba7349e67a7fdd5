/**
 * SwitchRow.jsx
 * A row that turns something on and off.
 * Props: label, hint, checked, onChange(checked).
 */

import panel from "../panels/panel.module.css";
import styles from "./SwitchRow.module.css";

export default function SwitchRow({ label, hint, checked, onChange }) {
  return (
    <label className={panel.row}>
      <span className={panel.rowText}>
        <strong>{label}</strong> <small>{hint}</small>
      </span>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        className={styles.switch}
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
