/**
 * BoardPanel.jsx
 * The buttons made so far, or those of an opened file, and saving them for the app.
 */

import {
  Download,
  ExternalLink,
  Pencil,
  TriangleAlert,
  Volume2,
  WandSparkles,
} from "lucide-react";

import { UserError } from "../../../../core/errors.js";
import { MAX_SOUNDS } from "../../../../core/limits.js";
import { updateBoard } from "../../../studio/model/boardEntries.js";
import {
  addEntryToTimeline,
  entryAudio,
  openBoardInApp,
  saveBoard,
} from "../../actions/board.js";
import { audioIn, toggleAudition, useAudition } from "../../audio/audition.js";
import Button from "../../components/Button.jsx";
import CommandButton from "../../components/CommandButton.jsx";
import NameField from "../../components/NameField.jsx";
import { edit, openDialog, useEditor } from "../../store/editorStore.js";
import { showError } from "../../store/notices.js";
import panel from "../panel.module.css";
import styles from "./BoardPanel.module.css";
import EmojiField from "./EmojiField.jsx";
import NewButtonForm from "./NewButtonForm.jsx";
import Tile from "./Tile.jsx";

function BoardButton({ entry, chosen }) {
  const playing = useAudition(({ key }) => key === entry.id);

  function onClick() {
    useEditor.setState({ entryId: entry.id });
    toggleAudition(entry.id, () => audioIn(entryAudio(entry)));
  }

  return (
    <button
      type="button"
      aria-pressed={chosen}
      className={styles.button}
      onClick={onClick}
    >
      <Tile
        look={entry}
        mark={entry.audioId ? playing && Volume2 : TriangleAlert}
      />
    </button>
  );
}

/** The editor is kept for use offline, but the app is not. */
const openInApp = () =>
  fetch("../app/", { cache: "no-store" }).then(openBoardInApp, () =>
    showError(
      new UserError(
        "The app can't be reached.",
        "Try again when you are online, or save the board as a file now.",
      ),
    ),
  );

function Footer({ chosen, isGroup }) {
  return (
    <div className={panel.footer}>
      {chosen && (
        <div className={panel.heading}>
          <strong>{chosen.label}</strong>
          <Button
            label="Remix"
            aria-label={`Remix ${chosen.label}`}
            icon={WandSparkles}
            disabled={!chosen.audioId}
            onClick={() => addEntryToTimeline(chosen)}
          />
          <Button
            label="Edit"
            aria-label={`Edit ${chosen.label}`}
            icon={Pencil}
            onClick={() => openDialog({ name: "entry", entryId: chosen.id })}
          />
        </div>
      )}
      <div className={panel.buttons}>
        <Button
          label={isGroup ? "Save group file" : "Save pack"}
          icon={Download}
          onClick={() => saveBoard({ asPack: !isGroup })}
        />
        <Button
          label="Open in the app"
          icon={ExternalLink}
          look="primary"
          onClick={openInApp}
        />
      </div>
    </div>
  );
}

export default function BoardPanel() {
  const board = useEditor(({ project }) => project.board);
  const hasClips = useEditor(({ project }) => project.clips.length > 0);
  const isGroup = useEditor(({ group }) => Boolean(group));
  const entryId = useEditor((state) => state.entryId);
  const chosen = board.entries.find(({ id }) => id === entryId);
  const filled = board.entries.length > 0;
  // A group with its last sound removed is still a change to save.
  const savable = filled || isGroup;

  return (
    <>
      <div className={panel.body}>
        {hasClips && <NewButtonForm chosen={chosen} />}
        {!hasClips && !savable && (
          <>
            <h2>No buttons yet</h2>
            <p className={panel.note}>
              Make a sound and it can go on a button here. Or open a group file
              to change its sounds.
            </p>
            <CommandButton id="openFile" look="outline" text="always" />
          </>
        )}
        {savable && (
          <>
            <div className={panel.heading}>
              <h2>
                {board.emoji} {board.name}
              </h2>
              <p className={panel.note}>
                {board.entries.length} of {MAX_SOUNDS}
              </p>
            </div>
            <p className={panel.note}>
              {filled
                ? "Press a button to hear it, then remix or edit it."
                : "This group has no buttons. Saving the group file passes that on to its members."}
            </p>
            <div role="group" aria-label="Buttons" className={styles.buttons}>
              {board.entries.map((entry) => (
                <BoardButton
                  key={entry.id}
                  entry={entry}
                  chosen={entry === chosen}
                />
              ))}
            </div>
            <NameField
              label="Board name"
              value={board.name}
              change={(project, name) => updateBoard(project, { name })}
            />
            <EmojiField
              label="Board emoji"
              value={board.emoji}
              onChange={(emoji) =>
                edit("Board emoji", (project) =>
                  updateBoard(project, { emoji }),
                )
              }
            />
            <p className={panel.note}>
              {isGroup
                ? "The group file holds the group's key, so send it only to members. Their apps merge it with the board they have."
                : "A pack holds no key and no members, so anyone may have it. The app makes a new group of it, or adds it to one."}
            </p>
            {isGroup && filled && (
              <Button
                label="Save a pack, with no key"
                onClick={() => saveBoard({ asPack: true })}
              />
            )}
          </>
        )}
      </div>
      {savable && <Footer chosen={chosen} isGroup={isGroup} />}
    </>
  );
}
