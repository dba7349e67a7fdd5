/**
 * microphone.web.js
 * Records in a browser, for recorder.js. Browsers record formats that phones
 * cannot all play, with no length in them, so the take is turned into an MP3.
 */

import { encodeMp3 } from "../../../core/audio/mp3Encode";
import { toMono } from "../../../core/audio/wav";
import { UserError } from "../../../core/errors";
import { MAX_SOUND_MS } from "../../../core/limits";
import { decodeAudio } from "./audioDecoder";
import { startTake } from "./take.web";

const PROGRESS_MS = 50;
// The rate at which browsers record, so that nothing is resampled.
const SAMPLE_RATE = 48000;
const QUALITY = { bitrate: 128 };

// Large, so it is kept out of the app's start-up.
const fetchEncoder = () => import("wasm-media-encoders");

/** Makes Record start sooner. If this fails, Record tries again. */
export const prepareMicrophone = () => void fetchEncoder().catch(() => {});

async function loadEncoder() {
  try {
    const { createMp3Encoder } = await fetchEncoder();
    return await createMp3Encoder();
  } catch {
    throw new UserError(
      "Couldn't load the recorder.",
      "Check your connection and try again.",
    );
  }
}

async function toMp3(blob, encoder) {
  const recorded = new Uint8Array(await blob.arrayBuffer());
  const { channels } = toMono(await decodeAudio(recorded, SAMPLE_RATE));
  const samples = channels[0].subarray(0, (SAMPLE_RATE * MAX_SOUND_MS) / 1000);
  const audio = { sampleRate: SAMPLE_RATE, channels: [samples] };
  return encodeMp3(encoder, audio, QUALITY);
}

/** Gives `{close({keep})}`, which gives the file's bytes, or null if there are none. */
export async function openMicrophone({ onProgress, onInterrupted }) {
  // The encoder comes first, so that no take is lost for want of it.
  const encoder = await loadEncoder();
  const take = await startTake();
  // It also stops by itself, when the microphone is unplugged.
  take.finished.then(onInterrupted);
  const watching = setInterval(
    () => onProgress({ elapsedMs: take.seconds() * 1000, level: take.level() }),
    PROGRESS_MS,
  );

  async function close({ keep }) {
    clearInterval(watching);
    take.stop();
    const { file } = await take.finished;
    return keep && file.size > 0 ? toMp3(file, encoder) : null;
  }
  return { close };
}
