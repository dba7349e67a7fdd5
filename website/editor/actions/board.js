/**
 * board.js
 * Turns the finished sound into a button, and the board into a group file.
 */

import { UserError } from "../../../core/errors.js";
import { putEntry } from "../../studio/model/boardEntries.js";
import { addClip, clearClips } from "../../studio/model/clips.js";
import { markPlaced, placedEntry } from "../../studio/model/placedMix.js";
import {
  filesOf,
  groupAudioIds,
  storedFile,
  storeFile,
} from "../storage/files.js";
import { edit, openPanel, undo, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { download, linkTo } from "../utils/files.js";
import { filesWorker } from "../workers/clients.js";
import { placeSource, sourceFrom } from "./adding.js";
import { finishedSound } from "./exporting.js";

/** Gives the finished sound to the button `{id, label, emoji, colour}`, new or not. Resolves to true if it did. */
export const putMixOnBoard = (entry) =>
  runTask(`Making ${entry.label}`, async () => {
    const mixed = useEditor.getState().project;
    const audio = await finishedSound(mixed);
    const { file, audioId, durationMs } = await filesWorker("encodeMp3", audio);
    storeFile(audioId, file);
    edit(`Put ${entry.label} on the board`, (project) =>
      markPlaced(
        putEntry(project, { ...entry, audioId, durationMs }),
        entry.id,
        mixed,
      ),
    );
    return true;
  });

export function entryAudio({ audioId }) {
  const file = storedFile(audioId);
  if (!file)
    throw new UserError(
      "Can't play this sound.",
      "Its audio is damaged or missing.",
    );
  return file;
}

/** A timeline whose sound is on the board makes way. Other work is mixed with. */
export const addEntryToTimeline = (entry) =>
  runTask(`Opening ${entry.label}`, async () => {
    const source = await sourceFrom(entryAudio(entry), entry.label);
    const { project } = useEditor.getState();
    const finished = placedEntry(project);
    const alone = (before, { sourceId }) =>
      markPlaced(addClip(clearClips(before), { sourceId }), entry.id);
    const clean = finished || project.clips.length === 0;
    placeSource(source, undefined, clean ? alone : addClip);
    openPanel("voices");
    if (!finished) return;
    const cleared = useEditor.getState().project;
    function mixBoth() {
      if (useEditor.getState().project !== cleared) return;
      undo();
      placeSource(source);
    }
    notify(`“${finished.label}” is on the board, so it left the timeline.`, {
      action: { label: "Mix both", run: mixBoth },
    });
  });

/** Makes room for the next sound. The board stays. */
export function clearTimeline() {
  edit("Clear the timeline", clearClips);
  useEditor.setState({ playhead: 0, range: null, entryId: null, panel: null });
}

async function writeBoard({ asPack = false, whole = false }) {
  const { project, group } = useEditor.getState();
  const ids = project.board.entries.map(({ audioId }) => audioId);
  const target = asPack ? null : group;
  const files = filesOf([...ids, ...groupAudioIds(target)]);
  const written = await filesWorker(
    "archive",
    "writeBoard",
    project.board,
    target,
    files,
    { whole },
  );
  // The next save must build on this one, even after an undo.
  if (target && useEditor.getState().group === target) {
    useEditor.setState({ group: written.group });
  }
  return written.parts;
}

export const saveBoard = ({ asPack }) =>
  runTask("Saving the board", async () => {
    const parts = await writeBoard({ asPack });
    for (const { name, file } of parts) download(name, file);
    notify(`Saved ${parts.map(({ name }) => name).join(" and ")}.`, {
      detail: "Open it with the app, or send it to a friend.",
    });
  });

export const openBoardInApp = () =>
  runTask("Saving the board", async () => {
    const [{ file }] = await writeBoard({ whole: true });
    const address = `../app/#file=${encodeURIComponent(linkTo(file))}`;
    const openApp = () => window.open(address, "_blank");
    if (openApp()) return;
    notify("The browser held back the app's tab.", {
      action: { label: "Open it now", run: openApp },
      fault: true,
    });
  });
