/**
 * EachClipDialog.jsx
 * Names a button for each clip, and adds them all.
 */

import { Plus } from "lucide-react";
import { useState } from "react";

import { roomLeft } from "../../../core/board/board.js";
import { counted, labelProblem } from "../../../core/text.js";
import { clipAlone } from "../../studio/model/button.js";
import { exportRange } from "../../studio/model/exportWindow.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import { addEachClip } from "../actions/eachClip.js";
import { leftOutNote } from "../actions/exporting.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import TextField from "../components/TextField.jsx";
import BoardChooser from "../panels/board/BoardChooser.jsx";
import useGroups from "../panels/board/useGroups.js";
import { boardName } from "../panels/board/wording.js";
import { labelFrom, shownBoard, suggestLook } from "../store/boards.js";
import { closeDialog, useEditor } from "../store/editorStore.js";
import { formatLength } from "../utils/format.js";

function describe(project) {
  const length = formatLength(lengthOf(exportRange(project)));
  return [project.clips[0].name, length, leftOutNote({ project })]
    .filter(Boolean)
    .join(", ");
}

export default function EachClipDialog() {
  const ready = useGroups();
  const project = useEditor((state) => state.project);
  const board = useEditor(shownBoard);
  const name = useEditor(boardName);
  const [labels, setLabels] = useState({});
  const items = project.clips.map((clip, index) => ({
    clip,
    look: {
      ...suggestLook([clip], board.sounds.length + index),
      label: labels[clip.id] ?? labelFrom(clip.name),
    },
  }));
  const room = roomLeft(board);
  const isValid = items.every(({ look }) => !labelProblem(look.label));
  if (!ready) return null;

  function add() {
    closeDialog();
    addEachClip(items);
  }

  return (
    <Dialog title="One button each">
      <BoardChooser />
      {items.map(({ clip, look: { label } }) => (
        <TextField
          key={clip.id}
          label={describe(clipAlone(project, clip))}
          value={label}
          problem={labelProblem(label)}
          onChange={(text) => setLabels({ ...labels, [clip.id]: text })}
        />
      ))}
      {room < items.length && (
        <p role="alert">
          {board.name} has room for {counted(room, "more button")}. Remove some
          buttons or clips first.
        </p>
      )}
      <Button
        label={`Add ${items.length} to ${name}`}
        icon={Plus}
        look="primary"
        disabled={!isValid || room < items.length}
        onClick={add}
      />
    </Dialog>
  );
}
