/**
 * LeftOut.jsx
 * Says how much audible work the export leaves out, with the press that takes it in.
 */

import { useMemo } from "react";

import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { wayIn } from "../../studio/model/takingIn.js";
import { takeIn } from "../actions/editing.js";
import { leftOutNote } from "../actions/exporting.js";
import Button from "../components/Button.jsx";
import { useEditor } from "../store/editorStore.js";
import styles from "./LeftOut.module.css";

export default function LeftOut() {
  const project = useEditor((state) => state.project);
  const way = useMemo(() => wayIn(project), [project]);
  const note = leftOutNote({ project });
  if (!note) return null;
  return (
    <p className={styles.leftOut}>
      <span>
        <strong>{note}.</strong>{" "}
        {!way && `Drag the green frame to pick your ${MAX_EXPORT} s.`}
      </span>
      {way && <Button label={way.label} look="quiet" onClick={takeIn} />}
    </p>
  );
}
