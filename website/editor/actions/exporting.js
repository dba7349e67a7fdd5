/**
 * exporting.js
 * Downloads the finished sound, and the project as a file.
 */

import { UserError } from "../../../core/errors.js";
import { fileStem } from "../../../core/text.js";
import { durationOf } from "../../studio/engine/audio.js";
import { leftOut } from "../../studio/model/exportWindow.js";
import { dropUnusedSources, storedIds } from "../../studio/model/project.js";
import { useAudition } from "../audio/audition.js";
import { mixOf } from "../audio/preview.js";
import { filesOf } from "../storage/files.js";
import { holdsKey } from "../store/boards.js";
import { useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { download } from "../utils/files.js";
import { formatLength, formatTime } from "../utils/format.js";
import { titleOf } from "../utils/projectTitle.js";
import { filesWorker } from "../workers/clients.js";

/** For a main button: how much audible work the export leaves out, or null. */
export function leftOutNote({ project }) {
  const seconds = leftOut(project);
  if (seconds === 0) return null;
  const rounded = Math.max(0.1, seconds).toFixed(1);
  return `${seconds < 60 ? `${rounded} s` : formatTime(seconds, 0)} left out`;
}

/** The project to finish. A remix that is being heard is kept first. */
export async function projectAsHeard() {
  const { keep } = useAudition.getState();
  if (keep && !(await keep()))
    throw new UserError("The remix could not be kept, so nothing was made.");
  return useEditor.getState().project;
}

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
    "Every track with a clip is muted, or another track is soloed.",
  );
}

function exportAs(extension, encode) {
  const { project } = useEditor.getState();
  const name = `${fileStem(titleOf({ project }))}.${extension}`;
  return runTask(`Exporting ${name}`, async () => {
    const audio = await finishedSound(await projectAsHeard());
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
