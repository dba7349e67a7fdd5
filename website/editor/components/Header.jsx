/**
 * Header.jsx
 * The project's menu, name and save state, undo and redo, and export.
 * Props: onDone (leaves the timeline of a small screen, in place of the menu).
 */

import {
  ArrowLeft,
  Check,
  Menu as MenuIcon,
  TriangleAlert,
} from "lucide-react";

import { redoLabel, undoLabel } from "../../studio/model/history.js";
import { useAutosave } from "../storage/autosave.js";
import { useEditor } from "../store/editorStore.js";
import classes from "../utils/classes.js";
import { titleOf } from "../utils/projectTitle.js";
import Button from "./Button.jsx";
import CommandButton from "./CommandButton.jsx";
import styles from "./Header.module.css";
import Menu from "./Menu.jsx";

const MENU = [
  ["newProject", "projects", "openFile", "saveProject"],
  ["exportWav"],
  ["shortcuts", "home"],
];
const STATUS = {
  saving: { text: "Saving…" },
  saved: { text: "Saved", icon: Check },
  failed: { text: "Not saved", icon: TriangleAlert },
};

export default function Header({ onDone }) {
  const title = useEditor(titleOf);
  const toUndo = useEditor(({ history }) => undoLabel(history));
  const toRedo = useEditor(({ history }) => redoLabel(history));
  const status = STATUS[useAutosave((state) => state.status)];

  return (
    <header className={classes(styles.header, onDone && styles.overTracks)}>
      {onDone ? (
        <Button
          label="Back"
          icon={ArrowLeft}
          look="quiet"
          text="never"
          onClick={onDone}
        />
      ) : (
        <Menu label="Project menu" icon={MenuIcon} groups={MENU} />
      )}
      <div className={styles.titles}>
        <h1>{onDone ? "Tracks" : "Sound editor"}</h1>
        {status && (
          <p>
            <span className={styles.project}>{title}</span>
            <span className={styles.status}>
              {status.icon && <status.icon size={14} aria-hidden />}
              {status.text}
            </span>
          </p>
        )}
      </div>
      <CommandButton id="undo" hint={toUndo && `Undo: ${toUndo}`} />
      <CommandButton id="redo" hint={toRedo && `Redo: ${toRedo}`} />
      <CommandButton id="shortcuts" className={styles.wideOnly} />
      <CommandButton
        id="exportWav"
        text="always"
        icon={null}
        className={styles.wideOnly}
      />
      <CommandButton
        id="exportMp3"
        look="light"
        text="always"
        className={styles.export}
      />
    </header>
  );
}
