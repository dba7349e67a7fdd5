/**
 * Notices.jsx
 * News and the work in progress pass over the page. Faults stay, so they take a
 * row of their own, and cover nothing that is needed to try again.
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
  const show = (fault) =>
    notices
      .filter((notice) => notice.fault === fault)
      .map((notice) => <Notice key={notice.text} notice={notice} />);
  return (
    <>
      <div className={styles.notices} role="status">
        {tasks.length > 0 && (
          <div className={classes(styles.notice, styles.task)}>
            <LoaderCircle size={20} aria-hidden />
            <p className={styles.words}>{tasks.at(-1).label}…</p>
          </div>
        )}
        {show(false)}
      </div>
      <div className={styles.faults}>{show(true)}</div>
    </>
  );
}
