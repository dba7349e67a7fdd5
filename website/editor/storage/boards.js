/**
 * boards.js
 * Reads and changes either kind of board. `group` is one of the app's groups,
 * which go through the app's own storage, or null for the project's own board.
 */

import { BY_NOBODY } from "../../../core/board/stamps.js";
import { UserError } from "../../../core/errors.js";
import { readAudio } from "../../../src/device/files/audioFiles.web.js";
import {
  editBoard,
  readGroupAudio,
} from "../../../src/storage/boardChanges.js";
import {
  followStored,
  storedChanged,
} from "../../../src/storage/repository.js";
import { audioNames, EMPTY_PACK } from "../../studio/model/listedBoard.js";
import { useEditor } from "../store/editorStore.js";
import { showError } from "../store/notices.js";
import { filesOf, storedFile, storeFiles } from "./files.js";

let following;

function showGroups({ device, groups }) {
  // An edit is signed by the device, which only the app sets up.
  const usable = device ? Object.values(groups) : [];
  useEditor.setState({
    groups: usable.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1)),
  });
}

/** Keeps the state's `groups` in step with the app's, from when this resolves. */
export function followGroups() {
  following ??= followStored().then(
    (stored) => {
      showGroups(stored);
      storedChanged.listen(showGroups);
    },
    (error) => {
      showGroups({});
      showError(error, "Your groups could not be read.");
    },
  );
  return following;
}

/** Stores `edit(board, by)`. `files` maps the names of new audio to Blobs. */
export async function changeBoard(group, edit, files = new Map()) {
  if (group) {
    const audio = new Map();
    for (const [name, file] of files) {
      audio.set(name, new Uint8Array(await file.arrayBuffer()));
    }
    return editBoard(group.id, edit, { audio });
  }
  const before = useEditor.getState().board ?? EMPTY_PACK;
  const board = edit(before, { ...BY_NOBODY, now: Date.now() });
  storeFiles(files);
  useEditor.setState({ board });
  return board;
}

/** A sound's audio, as a Blob. Only the app's sounds have a `filePath`. */
export async function audioOfSound({ audio, filePath }) {
  const file = filePath
    ? await readAudio(filePath).then(
        (bytes) => new Blob([bytes]),
        () => null,
      )
    : storedFile(audio);
  if (file) return file;
  throw new UserError(
    "Can't play this sound.",
    "Its audio is damaged or missing.",
  );
}

/** All of a board's audio that is there, as Blobs by name. */
export async function audioOfBoard(group) {
  if (!group) return filesOf(audioNames(useEditor.getState().board));
  const audio = [...(await readGroupAudio(group))];
  return new Map(audio.map(([name, bytes]) => [name, new Blob([bytes])]));
}
