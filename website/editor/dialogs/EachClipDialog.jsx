/**
 * EachClipDialog.jsx
 * Names a button for each clip, and adds them all.
 */

import { Plus } from "lucide-react";
import { useState } from "react";

import { roomLeft } from "../../../core/board/board.js";
import { counted, labelProblem } from "../../../core/text.js";
import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { clipDuration } from "../../studio/model/timing.js";
import { addEachClip } from "../actions/eachClip.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import TextField from "../components/TextField.jsx";
import BoardChooser from "../panels/board/BoardChooser.jsx";
import useGroups from "../panels/board/useGroups.js";
import { boardName } from "../panels/board/wording.js";
import { labelFrom, shownBoard, suggestLook } from "../store/boards.js";
import { closeDialog, useEditor } from "../store/editorStore.js";
import { formatLength } from "../utils/format.js";

function describe(clip) {
  const seconds = clipDuration(clip);
  return seconds > MAX_EXPORT
    ? `${clip.name}, its first ${MAX_EXPORT} s`
    : `${clip.name}, ${formatLength(seconds)}`;
}

export default function EachClipDialog() {
  const ready = useGroups();
  const clips = useEditor(({ project }) => project.clips);
  const board = useEditor(shownBoard);
  const name = useEditor(boardName);
  const [labels, setLabels] = useState({});
  const items = clips.map((clip, index) => ({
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
          label={describe(clip)}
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
