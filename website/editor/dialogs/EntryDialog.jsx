/**
 * EntryDialog.jsx
 * Changes a button that is on the board.
 * Props: entryId.
 */

import { ArrowLeft, ArrowRight, Trash2 } from "lucide-react";

import { labelProblem } from "../../../core/text.js";
import {
  moveEntry,
  putEntry,
  removeEntry,
} from "../../studio/model/boardEntries.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import NameField from "../components/NameField.jsx";
import LookFields from "../panels/board/LookFields.jsx";
import panel from "../panels/panel.module.css";
import { closeDialog, edit, undo, useEditor } from "../store/editorStore.js";
import { notify } from "../store/notices.js";

export default function EntryDialog({ entryId: id }) {
  const entries = useEditor(({ project }) => project.board.entries);
  const index = entries.findIndex((entry) => entry.id === id);
  const entry = entries[index];
  const move = (by) =>
    edit("Move button", (project) => moveEntry(project, id, index + by));

  function remove() {
    closeDialog();
    edit(`Remove ${entry.label}`, (project) => removeEntry(project, id));
    const removed = useEditor.getState().project;
    const takeBack = () => useEditor.getState().project === removed && undo();
    notify(`Removed ${entry.label}.`, {
      action: { label: "Bring it back", run: takeBack },
    });
  }

  return (
    <Dialog title="Edit button">
      <LookFields
        look={entry}
        onChange={(look) =>
          edit("Change button", (project) => putEntry(project, { id, ...look }))
        }
      >
        <NameField
          label="Label"
          value={entry.label}
          problemOf={labelProblem}
          change={(project, label) => putEntry(project, { id, label })}
        />
      </LookFields>
      <div className={panel.heading}>
        <p className={panel.note} aria-live="polite">
          Place {index + 1} of {entries.length}
        </p>
        <Button
          label="Move earlier"
          icon={ArrowLeft}
          text="never"
          disabled={index === 0}
          onClick={() => move(-1)}
        />
        <Button
          label="Move later"
          icon={ArrowRight}
          text="never"
          disabled={index === entries.length - 1}
          onClick={() => move(1)}
        />
      </div>
      <div className={panel.buttons}>
        <Button
          label="Remove"
          icon={Trash2}
          look="quiet"
          className={panel.danger}
          onClick={remove}
        />
        <Button label="Done" look="primary" onClick={closeDialog} />
      </div>
    </Dialog>
  );
}
