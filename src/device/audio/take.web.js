/**
 * take.web.js
 * One take from a browser's microphone, for the app and the web editor.
 */

import { microphoneDenied, microphoneUnavailable } from "./microphoneErrors";

const BITS_PER_SECOND = 128000;
// 85 ms, which is longer than any wait between looks, so no clap is missed.
const LEVEL_SAMPLES = 4096;

// Made for calls, the first two take a clap or a whistle for noise.
const CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  channelCount: 1,
};

const CAUSES = {
  NotFoundError: "No microphone was found.",
  NotReadableError: "Another program may be using it.",
};

async function openStream({ instead, ...processing }) {
  if (!navigator.mediaDevices) {
    throw microphoneUnavailable(
      "Browsers record only on HTTPS sites.",
      instead,
    );
  }
  try {
    const audio = { ...CONSTRAINTS, ...processing };
    return await navigator.mediaDevices.getUserMedia({ audio });
  } catch ({ name }) {
    throw name === "NotAllowedError"
      ? microphoneDenied(
          "Allow it in the site settings, beside the address.",
          instead,
        )
      : microphoneUnavailable(CAUSES[name], instead);
  }
}

/**
 * Gives `{level, seconds, latency, stop, finished}`. `finished` gives `{file, seconds}`
 * once the take is stopped or the microphone is unplugged, and the microphone is
 * free. Options: `autoGainControl`, `echoCancellation`, and `instead`, the way
 * out that an error offers.
 */
export async function startTake(options = {}) {
  const stream = await openStream(options);
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: LEVEL_SAMPLES });
  const input = context.createMediaStreamSource(stream);
  input.connect(analyser);
  const samples = new Float32Array(LEVEL_SAMPLES);
  const recorder = new MediaRecorder(stream, {
    audioBitsPerSecond: BITS_PER_SECOND,
  });
  const pieces = [];
  recorder.ondataavailable = ({ data }) => pieces.push(data);
  recorder.start();
  const startedAt = performance.now();
  const seconds = () => (performance.now() - startedAt) / 1000;

  return {
    seconds,
    // Not every browser says how late its microphone is.
    latency: stream.getTracks()[0].getSettings().latency ?? 0,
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
        context.close();
        for (const track of stream.getTracks()) track.stop();
        const file = new Blob(pieces, { type: pieces[0]?.type });
        resolve({ file, seconds: seconds() });
      };
    }),
  };
}
