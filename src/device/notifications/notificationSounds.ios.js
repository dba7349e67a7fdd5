/**
 * notificationSounds.ios.js
 * An iPhone plays a notification's sound only from Library/Sounds, and never
 * as MP3 or m4a. So each sound has a PCM copy there, named by its content.
 */

import {
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from "@dr.pogodin/react-native-fs";

import { encodeWav, toMono } from "../../../core/audio/wav";
import { createQueue } from "../../utils/queue";
import { decodeAudio } from "../audio/audioDecoder";
import { readAudio } from "../files/audioFiles";
import {
  discard,
  pathOf,
  uniqueName,
  writeScratchFile,
} from "../files/scratchFiles";

const FOLDER = `${LibraryDirectoryPath}/Sounds`;
const SAMPLE_RATE = 44100;

// One copy at a time: an arriving sound waits for one at most, not for a whole import.
const inTurn = createQueue();

const nameOf = (sound) => sound.audio.replace(/\.\w+$/, ".wav");

const makeFolder = () => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

async function copy(sound) {
  const path = `${FOLDER}/${nameOf(sound)}`;
  if (await exists(path)) return;
  const audio = await decodeAudio(await readAudio(sound.filePath), SAMPLE_RATE);
  // Moved into place whole, so that a kill or a full disk leaves no stump.
  const draft = writeScratchFile(uniqueName(".wav"), encodeWav(toMono(audio)));
  try {
    await makeFolder();
    await moveFile(pathOf(draft.uri), path);
  } finally {
    discard(draft);
  }
}

/** The copy's name, or null if the audio is missing or damaged or the disk is full. */
const ensureCopy = (sound) =>
  inTurn(() => copy(sound)).then(
    () => nameOf(sound),
    () => null,
  );

/** The `name` that makes a notification play `sound`, or null for the default tone. */
export async function prepareSound(sound) {
  const name = sound?.filePath ? await ensureCopy(sound) : null;
  return { name, trigger: null };
}

export async function keepSounds(groups) {
  const sounds = groups
    .flatMap((group) => group.sounds)
    .filter(({ filePath }) => filePath);
  const wanted = new Set(sounds.map(nameOf));
  await makeFolder();
  const present = new Set(await readdir(FOLDER));
  for (const name of present) {
    if (!wanted.has(name)) await unlink(`${FOLDER}/${name}`);
  }
  for (const sound of sounds) {
    if (!present.has(nameOf(sound))) await ensureCopy(sound);
  }
}
