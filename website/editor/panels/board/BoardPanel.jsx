/**
 * BoardPanel.jsx
 * Makes a button of the timeline's sound, and shows the board that it goes to.
 */

import { CircleCheck } from "lucide-react";

import { visibleSounds, waitingSounds } from "../../../../core/board/board.js";
import { MAX_SOUNDS } from "../../../../core/limits.js";
import { counted } from "../../../../core/text.js";
import { makeAnother } from "../../actions/board.js";
import { saveBoard } from "../../actions/boardFiles.js";
import Button from "../../components/Button.jsx";
import CommandButton from "../../components/CommandButton.jsx";
import EachClipButton from "../../components/EachClipButton.jsx";
import {
  holdsKey,
  isNamed,
  madeButton,
  shownBoard,
  shownGroup,
} from "../../store/boards.js";
import { useEditor } from "../../store/editorStore.js";
import classes from "../../utils/classes.js";
import panel from "../panel.module.css";
import BoardButtons, {
  ChosenButtonActions,
  chosenSound,
} from "./BoardButtons.jsx";
import BoardChooser from "./BoardChooser.jsx";
import BoardNames from "./BoardNames.jsx";
import styles from "./BoardPanel.module.css";
import HandOver from "./HandOver.jsx";
import NewButtonForm from "./NewButtonForm.jsx";
import useGroups from "./useGroups.js";
import { howItTravels, whereItIs } from "./wording.js";

function NewButton() {
  const made = useEditor(madeButton);
  const where = useEditor(whereItIs);
  if (made) {
    return (
      <div className={styles.done}>
        <CircleCheck size={22} aria-hidden />
        <p role="status">
          “{made.label}” is {where}.
        </p>
        <Button label="Make another" onClick={makeAnother} />
      </div>
    );
  }
  return (
    <>
      <h2>Make a button</h2>
      <NewButtonForm className={styles.form} fieldsClass={styles.form} />
      <EachClipButton />
    </>
  );
}

function Contents({ board }) {
  const isOwn = useEditor((state) => !shownGroup(state));
  const travel = useEditor(howItTravels);
  const shown = visibleSounds(board).length;
  const waiting = waitingSounds(board).length;
  return (
    <>
      <div className={panel.heading}>
        <h2>
          {board.emoji} {board.name}
        </h2>
        <p className={panel.note}>
          {shown} of {MAX_SOUNDS}
          {waiting > 0 && `, and ${counted(waiting, "sound")} waiting`}
        </p>
      </div>
      <p className={panel.note}>
        {shown > 0
          ? "Press a button to hear it, then remix or edit it."
          : "No buttons yet. Make a sound and it can go here."}
      </p>
      <BoardButtons board={board} />
      {isOwn && <BoardNames board={board} />}
      <p className={panel.note}>{travel}</p>
      {holdsKey(board) && shown > 0 && (
        <Button
          label="Save a pack, with no key"
          onClick={() => saveBoard({ asPack: true })}
        />
      )}
    </>
  );
}

export default function BoardPanel() {
  const ready = useGroups();
  const board = useEditor(shownBoard);
  const hasClips = useEditor(({ project }) => project.clips.length > 0);
  const chosen = useEditor(chosenSound);
  const named = useEditor(isNamed);
  // A group with its last sound removed is still a change to save.
  const exists = board.sounds.length > 0 || holdsKey(board);
  if (!ready) return null;

  return (
    <>
      <div className={panel.body}>
        <BoardChooser />
        {hasClips && <NewButton />}
        {exists && <Contents board={board} />}
        {!hasClips && !exists && (
          <>
            <h2>No buttons yet</h2>
            <p className={panel.note}>
              Make a sound and it can go on a button here. Groups that you have
              in the app in this browser show here too. Or open a group file to
              change its sounds.
            </p>
            <CommandButton id="openFile" look="outline" text="always" />
          </>
        )}
      </div>
      {(exists || named) && (
        <div className={classes(panel.footer, styles.footer)}>
          {chosen && <ChosenButtonActions sound={chosen} />}
          <HandOver />
        </div>
      )}
    </>
  );
}
