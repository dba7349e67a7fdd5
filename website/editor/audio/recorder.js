/**
 * recorder.js
 * Records the microphone.
 */

import { UserError } from "../../../core/errors.js";
import { speakers } from "./output.js";

const STILL = "You can still add an audio file.";
const REFUSALS = {
  NotAllowedError: [
    "The microphone is blocked.",
    `Allow it for this site in your browser's settings, then try again. ${STILL}`,
  ],
  NotFoundError: ["No microphone was found.", STILL],
  NotReadableError: [
    "The microphone could not be started.",
    "Another program may be using it.",
  ],
};

async function openMicrophone() {
  if (!navigator.mediaDevices) {
    throw new UserError(
      "Browsers allow the microphone only over HTTPS.",
      STILL,
    );
  }
  // Clean-up meant for calls would take the claps and whistles out of a take.
  const audio = {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: true,
    channelCount: 1,
  };
  return navigator.mediaDevices.getUserMedia({ audio }).catch(({ name }) => {
    throw new UserError(...(REFUSALS[name] ?? REFUSALS.NotAllowedError));
  });
}

/**
 * Gives `{level, seconds, stop, finished}`. `finished` resolves to the take
 * once it is stopped or the microphone is unplugged, and the microphone is free.
 */
export async function startRecording() {
  const stream = await openMicrophone();
  const input = speakers().createMediaStreamSource(stream);
  const analyser = new AnalyserNode(speakers(), { fftSize: 2048 });
  input.connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128000 });
  const pieces = [];
  recorder.ondataavailable = ({ data }) => pieces.push(data);
  recorder.start();
  const startedAt = performance.now();
  const seconds = () => (performance.now() - startedAt) / 1000;

  return {
    seconds,
    level() {
      analyser.getFloatTimeDomainData(samples);
      return samples.reduce(
        (peak, sample) => Math.max(peak, Math.abs(sample)),
        0,
      );
    },
    stop: () => recorder.stop(),
    finished: new Promise((resolve) => {
      recorder.onstop = () => {
        input.disconnect();
        for (const track of stream.getTracks()) track.stop();
        const file = new Blob(pieces, { type: pieces[0]?.type });
        resolve({ file, seconds: seconds() });
      };
    }),
  };
}
