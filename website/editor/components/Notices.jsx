/**
 * Notices.jsx
 * News, faults and the work in progress, over the top of the page.
 */

import { LoaderCircle, TriangleAlert, X } from "lucide-react";
import { useEffect } from "react";

import { dismiss, noteInput, useNotices } from "../store/notices.js";
import classes from "../utils/classes.js";
import Button from "./Button.jsx";
import styles from "./Notices.module.css";

function Notice({ notice }) {
  const { text, detail, action, fault } = notice;
  return (
    <div
      role={fault ? "alert" : undefined}
      className={classes(styles.notice, fault && styles.fault)}
    >
      {fault && <TriangleAlert size={20} aria-hidden />}
      <div className={styles.words}>
        <p>
          <strong>{text}</strong> {detail}
        </p>
        {action && <Button label={action.label} onClick={action.run} />}
      </div>
      <Button
        label="Dismiss"
        icon={X}
        look="quiet"
        text="never"
        onClick={() => dismiss(notice)}
      />
    </div>
  );
}

export default function Notices() {
  const { notices, tasks } = useNotices();
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    for (const type of ["pointerdown", "keydown", "drop"])
      addEventListener(type, noteInput, options);
    return () => listening.abort();
  }, []);
  return (
    <div className={styles.notices} role="status">
      {tasks.length > 0 && (
        <div className={classes(styles.notice, styles.task)}>
          <LoaderCircle size={20} aria-hidden />
          <p className={styles.words}>{tasks.at(-1).label}…</p>
        </div>
      )}
      {notices.map((notice) => (
        <Notice key={notice.text} notice={notice} />
      ))}
    </div>
  );
}
