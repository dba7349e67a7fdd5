/**
 * voices.js
 * What is done to the voice in the selected clips.
 */

import { keepCleanedUp } from "../../studio/model/cleanUp.js";
import {
  applyVoice,
  isAdjusted,
  setEffect,
} from "../../studio/model/clipEffects.js";
import { exportRange } from "../../studio/model/exportWindow.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import { addSource, findClip } from "../../studio/model/project.js";
import { callOnProject } from "../audio/engine.js";
import { usePreview } from "../audio/preview.js";
import { edit, targetIds, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { fitExport } from "../store/viewStore.js";
import { sourceOfAudio } from "./adding.js";
import { hearClip, startOfHearing } from "./editing.js";

// Time enough to render the rest, on a phone too.
const FORETASTE_SECONDS = 1.2;

const state = () => useEditor.getState();
let cleaning = false;

/** The start of what `next` will play, or null where all of it is made as quickly. */
function foretasteOf(project, next, id) {
  const { mix, busy } = usePreview.getState();
  const exported = exportRange(next);
  const [was, start] = [project, next].map((one) => startOfHearing(one, id));
  const rest = { start, end: exported?.end };
  const long =
    start >= exported?.start && lengthOf(rest) > 3 * FORETASTE_SECONDS;
  if (!long || !mix || busy || state().range) return null;
  const faster = findClip(next, id).speed / findClip(project, id).speed;
  const end = was + FORETASTE_SECONDS * faster;
  return callOnProject(
    "foretaste",
    next,
    { start, end: start + FORETASTE_SECONDS },
    { project, start: was, end, gainDb: mix.gainDb },
  );
}

/** Gives the selected clips a voice, and plays `clip` in it. */
export function chooseVoice(clip, voice) {
  const { project } = state();
  const ids = targetIds(state());
  const next = ids.reduce((now, id) => applyVoice(now, id, voice.id), project);
  // Asked for before the edit, so that the worker makes it first.
  const foretaste = next !== project && foretasteOf(project, next, clip.id);
  edit(`${voice.label} voice`, () => next);
  hearClip(clip.id, foretaste);
  if (ids.some((id) => isAdjusted(findClip(project, id)))) {
    notify(
      `${voice.label} replaced the pitch, speed and effects you had set.`,
      {
        detail: "Undo brings them back.",
      },
    );
  }
}

/** `[{id, result}]` of the engine's `method` on each selected clip that has not changed meanwhile. */
async function askOfEach(method) {
  const { project } = state();
  const answers = [];
  for (const id of targetIds(state()))
    answers.push({ id, result: await callOnProject(method, project, id) });
  return answers.filter(
    ({ id }) => findClip(state().project, id) === findClip(project, id),
  );
}

async function cleanSelected() {
  const made = [];
  const answers = await askOfEach("cleanUp");
  for (const { id, result } of answers.filter(({ result }) => result)) {
    const { name } = findClip(state().project, id);
    const source = await sourceOfAudio(result.audio, name);
    made.push({ id, source, skipped: result.skipped });
  }
  if (made.length === 0) {
    if (answers.length > 0) notify("This clip is silent all through.");
    return;
  }
  edit("Clean up voice", (project) =>
    made.reduce(
      (next, { id, source, skipped }) =>
        keepCleanedUp(addSource(next, source), id, source.id, skipped),
      project,
    ),
  );
  fitExport();
  hearClip(made[0].id);
}

export async function cleanUp() {
  if (cleaning) return;
  cleaning = true;
  await runTask("Cleaning up the voice", cleanSelected);
  cleaning = false;
}

/** Sets each clip's gate just over its own noise, as part of the gesture `key`. */
export const fitGate = (label, key) =>
  runTask("Measuring the noise", async () => {
    const answers = await askOfEach("gateThreshold");
    edit(
      label,
      (project) =>
        answers.reduce(
          (next, { id, result }) =>
            setEffect(next, id, "gate", { threshold: result }),
          project,
        ),
      key,
    );
  });
