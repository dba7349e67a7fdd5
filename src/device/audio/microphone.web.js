/**
 * microphone.web.js
 * Records in a browser, for recorder.js. Browsers record formats that phones
 * cannot all play, with no length in them, so the take is turned into an MP3.
 */

import { concatBytes } from "@noble/hashes/utils.js";

import { UserError } from "../../../core/errors";
import { MAX_SOUND_MS } from "../../../core/limits";
import { decodeAudio } from "./audioDecoder";
import { microphoneDenied, microphoneUnavailable } from "./microphoneErrors";

const PROGRESS_MS = 50;
// The rate at which browsers record, so that nothing is resampled.
const SAMPLE_RATE = 48000;
const KBPS = 128;

// Made for calls, the first two take a clap or a whistle for noise.
const CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  channelCount: 1,
};

async function openStream() {
  if (!navigator.mediaDevices) {
    throw microphoneUnavailable("Browsers record only on HTTPS sites.");
  }
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: CONSTRAINTS });
  } catch (error) {
    throw error.name === "NotAllowedError"
      ? microphoneDenied("Allow it in the site settings, beside the address.")
      : microphoneUnavailable();
  }
}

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
  const { channels } = await decodeAudio(recorded, SAMPLE_RATE);
  const samples = channels[0].subarray(0, (SAMPLE_RATE * MAX_SOUND_MS) / 1000);
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, bitrate: KBPS });
  // The encoder reuses the memory that it gives back.
  return concatBytes(encoder.encode([samples]).slice(), encoder.finalize());
}

function watchLevel(stream, onProgress) {
  const context = new AudioContext();
  // Its window is longer than the wait between looks, so no clap is missed.
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startedAt = performance.now();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const level = Math.max(...samples.map(Math.abs));
    onProgress({ elapsedMs: performance.now() - startedAt, level });
  }, PROGRESS_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

/** Gives `{close({keep})}`, which gives the file's bytes, or null if there are none. */
export async function openMicrophone({ onProgress, onInterrupted }) {
  // The encoder comes first, so that no take is lost for want of it.
  const encoder = await loadEncoder();
  const stream = await openStream();
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  // It also stops by itself, when the microphone is unplugged.
  recorder.onstop = onInterrupted;
  recorder.start();
  const stopWatching = watchLevel(stream, onProgress);

  async function close({ keep }) {
    stopWatching();
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    if (!keep) return null;
    const blob = await recorded;
    return blob.size > 0 ? toMp3(blob, encoder) : null;
  }
  return { close };
}
