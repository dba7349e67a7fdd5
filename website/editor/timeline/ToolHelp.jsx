/**
 * ToolHelp.jsx
 * Under the tracks: what can be done with the selected range, or how to use the tool.
 */

import { X } from "lucide-react";

import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { projectEnd } from "../../studio/model/project.js";
import CommandButton from "../components/CommandButton.jsx";
import { useEditor } from "../store/editorStore.js";
import { formatLength } from "../utils/format.js";
import styles from "./ToolHelp.module.css";

const HINTS = {
  range: "Drag along one track, or across several, to select a range.",
  envelope: "Press a clip to add a point. Press a point to remove it.",
  long: `Drag the green frame at the top to pick your ${MAX_EXPORT} s.`,
};

const isUnpicked = ({ project }) =>
  projectEnd(project) > MAX_EXPORT &&
  project.window.start === 0 &&
  project.window.length === MAX_EXPORT;

export default function ToolHelp() {
  const range = useEditor((state) => state.range);
  const hint = useEditor(
    (state) => HINTS[state.tool] ?? (isUnpicked(state) && HINTS.long),
  );
  if (!range) return hint && <p className={styles.hint}>{hint}</p>;

  return (
    <div role="group" aria-label="Selected range" className={styles.actions}>
      <strong>{formatLength(range.end - range.start)}</strong>
      <CommandButton id="remove" label="Cut out" text="always" icon={null} />
      <CommandButton id="silence" label="Silence" text="always" icon={null} />
      <CommandButton id="crop" label="Keep only" text="always" icon={null} />
      <CommandButton
        id="exportHere"
        label="Export this"
        text="always"
        icon={null}
      />
      <CommandButton id="deselect" icon={X} />
    </div>
  );
}
