/**
 * SoundDialog.jsx
 * Changes a button that is on the board. However it is closed, its new look is kept.
 * Props: soundId.
 */

import { ArrowLeft, ArrowRight, Replace, Trash2 } from "lucide-react";
import { useEffect, useState } from "react";

import {
  moveSound,
  putSound,
  visibleSounds,
} from "../../../core/board/board.js";
import { labelProblem } from "../../../core/text.js";
import { editShownBoard, giveSoundTo, removeButton } from "../actions/board.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import TextField from "../components/TextField.jsx";
import LookFields from "../panels/board/LookFields.jsx";
import panel from "../panels/panel.module.css";
import { shownBoard } from "../store/boards.js";
import { closeDialog, useEditor } from "../store/editorStore.js";

export default function SoundDialog({ soundId: id }) {
  const sounds = visibleSounds(useEditor(shownBoard));
  const hasClips = useEditor(({ project }) => project.clips.length > 0);
  const [changes, setChanges] = useState({});
  const index = sounds.findIndex((one) => one.id === id);
  const sound = sounds[index];
  // A friend may delete it meanwhile.
  useEffect(() => void (sound || closeDialog()), [sound]);
  if (!sound) return null;

  const look = { ...sound, ...changes };
  const problem = labelProblem(look.label);
  const change = (more) => setChanges({ ...changes, ...more });
  const move = (step) =>
    editShownBoard("Moving the button", (board, by) =>
      moveSound(board, id, index + step, by),
    );

  function close() {
    closeDialog();
    const fields = { ...changes, id, ...(problem && { label: undefined }) };
    return editShownBoard(`Changing ${sound.label}`, (board, by) =>
      putSound(board, fields, by),
    );
  }

  function remove() {
    closeDialog();
    removeButton(sound);
  }

  return (
    <Dialog title="Edit button" onClose={close}>
      <LookFields look={look} onChange={change}>
        <TextField
          label="Label"
          value={look.label}
          problem={problem}
          onChange={(label) => change({ label })}
        />
      </LookFields>
      <div className={panel.heading}>
        <p className={panel.note} aria-live="polite">
          Place {index + 1} of {sounds.length}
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
          disabled={index === sounds.length - 1}
          onClick={() => move(1)}
        />
      </div>
      {hasClips && (
        <Button
          label="Give it the timeline's sound"
          icon={Replace}
          disabled={Boolean(problem)}
          onClick={async () => (await close()) && giveSoundTo(sound)}
        />
      )}
      <div className={panel.buttons}>
        <Button
          label="Remove"
          icon={Trash2}
          look="quiet"
          className={panel.danger}
          onClick={remove}
        />
        <Button
          label="Done"
          look="primary"
          disabled={Boolean(problem)}
          onClick={close}
        />
      </div>
    </Dialog>
  );
}
