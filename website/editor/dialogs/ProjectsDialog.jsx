/**
 * ProjectsDialog.jsx
 * The projects saved in this browser: rename this one, open or delete another.
 */

import { Trash2 } from "lucide-react";
import { useEffect, useState } from "react";

import { counted } from "../../../core/text.js";
import { renameProject } from "../../studio/model/project.js";
import Button from "../components/Button.jsx";
import CommandButton from "../components/CommandButton.jsx";
import Dialog from "../components/Dialog.jsx";
import NameField from "../components/NameField.jsx";
import panel from "../panels/panel.module.css";
import { discardDraft, resumeDraft, useAutosave } from "../storage/autosave.js";
import { listDrafts, upgradeDraft } from "../storage/drafts.js";
import { holdsKey } from "../store/boards.js";
import { closeDialog, useEditor } from "../store/editorStore.js";
import { runTask } from "../store/notices.js";
import { titleOf } from "../utils/projectTitle.js";

const WHEN = new Intl.DateTimeFormat("en", {
  dateStyle: "medium",
  timeStyle: "medium",
});

const countOf = (items, noun) =>
  items?.length > 0 && counted(items.length, noun);

function contentsOf(draft) {
  const { saved, board } = upgradeDraft(draft);
  return [
    holdsKey(board) && `Holds the key of “${board.name}”`,
    countOf(saved.project.clips, "clip"),
    countOf(board?.sounds, "button"),
  ];
}

/** What tells a draft from others of the same title. */
function describe(draft) {
  let contents;
  try {
    contents = contentsOf(draft);
  } catch {
    contents = ["Can't be read"];
  }
  return [...contents, WHEN.format(draft.savedAt)].filter(Boolean).join(" · ");
}

function DraftRow({ draft, onDeleted }) {
  const { id, title } = draft;
  const [asking, setAsking] = useState(false);

  function open() {
    closeDialog();
    runTask(
      `Opening ${title}`,
      () => resumeDraft(id),
      `“${title}” could not be opened.`,
    );
  }

  async function remove() {
    await runTask(`Deleting ${title}`, () => discardDraft(id));
    onDeleted();
  }

  return asking ? (
    <li key="asking" className={panel.row}>
      <p className={panel.rowText}>Delete “{title}” for good?</p>
      <Button label="Keep" autoFocus onClick={() => setAsking(false)} />
      <Button
        label="Delete"
        look="quiet"
        className={panel.danger}
        onClick={remove}
      />
    </li>
  ) : (
    <li className={panel.row}>
      <button type="button" className={panel.rowText} onClick={open}>
        <strong>{title}</strong> <small>{describe(draft)}</small>
      </button>
      <Button
        label={`Delete ${title}`}
        icon={Trash2}
        look="quiet"
        text="never"
        onClick={() => setAsking(true)}
      />
    </li>
  );
}

export default function ProjectsDialog() {
  const title = useEditor(titleOf);
  const draftId = useAutosave((state) => state.draftId);
  const [drafts, setDrafts] = useState(null);
  const others = drafts?.filter(({ id }) => id !== draftId);
  const load = () => listDrafts().then(setDrafts, () => setDrafts([]));
  useEffect(() => void load(), []);

  return (
    <Dialog title="Your projects">
      <NameField
        label="This project's name"
        value={title}
        change={renameProject}
      />
      <CommandButton id="saveProject" look="outline" text="always" />
      <h3>Also saved in this browser</h3>
      {others?.length === 0 && (
        <p className={panel.note}>
          Nothing yet. When you start a new project, this one is kept here.
        </p>
      )}
      {others?.length > 0 && (
        <ul className={panel.rows}>
          {others.map((draft) => (
            <DraftRow key={draft.id} draft={draft} onDeleted={load} />
          ))}
        </ul>
      )}
    </Dialog>
  );
}
