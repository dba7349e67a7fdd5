/**
 * exporting.js
 * Downloads the finished sound, and the project as a file.
 */

import { UserError } from "../../../core/errors.js";
import { fileStem } from "../../../core/text.js";
import { durationOf } from "../../studio/engine/audio.js";
import { dropUnusedSources, storedIds } from "../../studio/model/project.js";
import { mixOf } from "../audio/preview.js";
import { filesOf } from "../storage/files.js";
import { holdsKey } from "../store/boards.js";
import { useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { download } from "../utils/files.js";
import { formatLength } from "../utils/format.js";
import { titleOf } from "../utils/projectTitle.js";
import { filesWorker } from "../workers/clients.js";

/** The audio that Play plays in the export window. */
export async function finishedSound(project) {
  const mix = await mixOf(project);
  if (mix?.loudness > -Infinity) return mix.audio;
  if (mix) {
    throw new UserError(
      "The audio in the export window is silent.",
      "Pick a part that has a waveform, or add another sound.",
    );
  }
  throw new UserError(
    "There is no sound in the export window.",
    "Move the window over a clip, and check that its track is not muted.",
  );
}

function exportAs(extension, encode) {
  const { project } = useEditor.getState();
  const name = `${fileStem(titleOf({ project }))}.${extension}`;
  return runTask(`Exporting ${name}`, async () => {
    const audio = await finishedSound(project);
    download(name, await encode(audio));
    notify(`Exported ${name}, ${formatLength(durationOf(audio))}.`);
  });
}

export const exportMp3 = () =>
  exportAs(
    "mp3",
    async (audio) => (await filesWorker("encodeMp3", audio)).file,
  );

export const exportWav = () =>
  exportAs("wav", (audio) => filesWorker("encodeWav", audio));

export function saveProjectFile() {
  const { project, board } = useEditor.getState();
  const contents = { project: dropUnusedSources(project), board };
  const name = `${fileStem(titleOf(contents))}.bingmix`;
  return runTask(`Saving ${name}`, async () => {
    const files = filesOf(storedIds(contents));
    download(
      name,
      await filesWorker("archive", "writeProject", contents, files),
    );
    if (!holdsKey(board)) return;
    notify("The project file leaves out the group's key.", {
      detail:
        "Its board will reopen as a pack. To update the group, use Save group file.",
    });
  });
}
