/**
 * ToolHelp.jsx
 * Under the tracks: what can be done with the selected range, how to use the
 * tool, or what the export leaves out.
 */

import { X } from "lucide-react";

import CommandButton from "../components/CommandButton.jsx";
import { useEditor } from "../store/editorStore.js";
import { formatLength } from "../utils/format.js";
import LeftOut from "./LeftOut.jsx";
import styles from "./ToolHelp.module.css";

const HINTS = {
  range: "Drag along one track, or across several, to select a range.",
  envelope: "Press a clip to add a point. Press a point to remove it.",
};

export default function ToolHelp() {
  const range = useEditor((state) => state.range);
  const hint = useEditor((state) => HINTS[state.tool]);
  if (!range)
    return hint ? (
      <p className={styles.hint}>{hint}</p>
    ) : (
      <div className={styles.rest}>
        <LeftOut />
      </div>
    );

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
