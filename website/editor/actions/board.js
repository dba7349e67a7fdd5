/**
 * board.js
 * Puts the timeline's sound on the board that is shown, and takes buttons from it.
 */

import { findSound, putSound, removeSound } from "../../../core/board/board.js";
import { bringBack, missingFrom } from "../../../core/board/copies.js";
import { UserError } from "../../../core/errors.js";
import { labelProblem, tidyText } from "../../../core/text.js";
import {
  addedAs,
  chosenLook,
  cleanStart,
  remixing,
  soundDigest,
} from "../../studio/model/button.js";
import { addClip } from "../../studio/model/clips.js";
import { addSource } from "../../studio/model/project.js";
import { stop } from "../audio/player.js";
import { keepCopy, startDraft } from "../storage/autosave.js";
import { audioOfSound, changeBoard, followGroups } from "../storage/boards.js";
import {
  isPlaced,
  lookOf,
  OWN_BOARD,
  placedSound,
  relatedSound,
  shownGroup,
} from "../store/boards.js";
import {
  amend,
  edit,
  freshControls,
  hasWork,
  useEditor,
} from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { fitExport } from "../store/viewStore.js";
import { titleOf } from "../utils/projectTitle.js";
import { newId } from "../utils/random.js";
import { filesWorker } from "../workers/clients.js";
import { placeSource, sourceFrom } from "./adding.js";
import { finishedSound, projectAsHeard } from "./exporting.js";

const state = () => useEditor.getState();
const targetOf = (group) => group?.id ?? OWN_BOARD;

let finishing = null;

/** Edits the board that is shown. */
export const editShownBoard = (label, change) =>
  runTask(label, () => changeBoard(shownGroup(state()), change));

/**
 * Changes the given parts of the button `id`, or adds one. `project` makes its
 * audio, if that is to change. Gives the button as stored.
 */
export async function putButton(group, { id, ...look }, project) {
  const problem = "label" in look && labelProblem(look.label);
  if (problem) throw new UserError(problem);
  const made =
    project && (await filesWorker("encodeMp3", await finishedSound(project)));
  const audio = made && { audio: made.audioId, durationMs: made.durationMs };
  // The very same button, as from another tab, is not added twice.
  const twinOn = ({ sounds }) =>
    sounds.find(
      (sound) =>
        sound.audio === made.audioId && sound.label === tidyText(look.label),
    );
  let soundId;
  const board = await changeBoard(
    group,
    (before, by) => {
      soundId = id ?? twinOn(before)?.id ?? newId();
      return putSound(before, { ...look, ...audio, id: soundId }, by);
    },
    new Map(made && [[made.audioId, made.file]]),
  );
  return findSound(board, soundId);
}

async function placeOn(replaced, look) {
  await projectAsHeard();
  const now = state();
  const group = shownGroup(now);
  const digest = soundDigest(now.project);
  // Encoding it again would count as a change of audio.
  const hasIt = replaced && replaced === placedSound(now);
  const { id, audio } = await putButton(
    group,
    { ...look, id: replaced?.id },
    hasIt ? undefined : now.project,
  );
  if (soundDigest(state().project) !== digest) return true;
  amend((project) => (replaced ? remixing : addedAs)(project, id));
  useEditor.setState({
    target: targetOf(group),
    placed: { soundId: id, audio, digest },
  });
  return true;
}

/** A second press, while the first is at work, joins it. Resolves to true if it worked. */
function place(replaced, look) {
  finishing ??= runTask("Making the button", () =>
    placeOn(replaced, look),
  ).finally(() => (finishing = null));
  return finishing;
}

/** Resolves once the button that is being made, if any, is on the board. */
export const whenPlaced = () => finishing;

export const addButton = () => place(undefined, lookOf(state()));

/** Only what was chosen is stamped, so a friend's change to the rest stands. */
export const replaceButton = () =>
  place(relatedSound(state()), chosenLook(state().project));

/** Gives the timeline's sound to any button, whose look stays. */
export const giveSoundTo = (sound) => place(sound, {});

export async function removeButton(sound) {
  const group = shownGroup(state());
  const removed = await editShownBoard(`Removing ${sound.label}`, (board, by) =>
    removeSound(board, sound.id, by),
  );
  if (!removed) return;
  const restore = () =>
    runTask(`Restoring ${sound.label}`, () =>
      changeBoard(group, (board, by) =>
        bringBack(board, missingFrom(board, [sound]), by),
      ),
    );
  notify(`Removed ${sound.label}.`, {
    action: { label: "Bring it back", run: restore },
  });
}

/** Starts over with `fill(an empty project)`. Work that is on no button is kept as a project. */
export async function startOver(label, fill = (project) => project) {
  const before = state();
  if (before.project.clips.length > 0 && !isPlaced(before)) {
    const where = await keepCopy().then(
      () => "is kept in Your projects",
      () => "could not be saved, but Undo brings it back",
    );
    notify(`“${titleOf(before)}” ${where}.`);
  }
  stop();
  edit(label, (project) => fill(cleanStart(project)));
  useEditor.setState(freshControls(state().project));
  fitExport();
}

/** Makes room for the next sound. The board stays. */
export const makeAnother = () =>
  runTask("Starting over", () => startOver("Start over"));

const sourceOfSound = async (sound) =>
  sourceFrom(await audioOfSound(sound), sound.label);

export const remixButton = (sound) =>
  runTask(`Opening ${sound.label}`, async () => {
    const target = targetOf(shownGroup(state()));
    const source = await sourceOfSound(sound);
    await startOver(`Remix ${sound.label}`, (project) =>
      remixing(
        addClip(addSource(project, source), { sourceId: source.id }),
        sound.id,
      ),
    );
    const { id: soundId, audio } = sound;
    const digest = soundDigest(state().project);
    useEditor.setState({
      target,
      placed: { soundId, audio, digest, untouched: true },
    });
  });

export const addButtonToMix = (sound) =>
  runTask(`Adding ${sound.label}`, async () => {
    placeSource(await sourceOfSound(sound));
    notify(`Added ${sound.label} to the timeline.`);
  });

/** For a link from the app. The project that was open stays in Your projects. */
export async function openGroup(groupId, soundId) {
  await followGroups();
  const group = state().groups.find(({ id }) => id === groupId);
  if (!group || (hasWork(state()) && !(await startDraft()))) return;
  useEditor.setState({ target: group.id });
  const sound = findSound(group, soundId);
  if (sound) await remixButton(sound);
}
