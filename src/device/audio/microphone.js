/**
 * microphone.js
 * Records AAC in an m4a on phones, for recorder.js.
 */

import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { AppState, Platform } from "react-native";

import { discard } from "../files/scratchFiles";
import { setRecordingMode } from "./audioMode";
import { microphoneDenied, microphoneUnavailable } from "./microphoneErrors";

const PROGRESS_MS = 50;

// Flat, as the native class takes them: only expo-audio's hook picks a platform's part.
function recordingOptions() {
  const { extension, sampleRate, ...byPlatform } =
    RecordingPresets.HIGH_QUALITY;
  return {
    extension,
    sampleRate,
    ...byPlatform[Platform.OS],
    numberOfChannels: 1,
    bitRate: 96000,
    isMeteringEnabled: true,
  };
}

/** Gives the file's bytes if asked to, and leaves no recorder, mode or file. */
async function finish(recorder, { keep }) {
  const file = recorder?.uri && new File(recorder.uri);
  try {
    // Android refuses this once the app's screen is gone. Releasing stops it too.
    await recorder?.stop().catch(() => {});
    return keep && file.exists ? await file.bytes() : null;
  } finally {
    recorder?.release();
    if (file) discard(file);
    // If this fails, the next sound sets the mode, so it need not cost the take.
    await setRecordingMode(false).catch(console.warn);
  }
}

async function start() {
  let recorder;
  try {
    await setRecordingMode(true);
    recorder = new AudioModule.AudioRecorder(recordingOptions());
    await recorder.prepareToRecordAsync();
    recorder.record();
    // An iPhone whose microphone is taken reports no error.
    if (!recorder.isRecording) throw new Error("It did not start.");
    return recorder;
  } catch {
    await finish(recorder, { keep: false });
    throw microphoneUnavailable();
  }
}

/** A phone has nothing to fetch. */
export const prepareMicrophone = () => {};

/** Gives `{close({keep})}`, which gives the file's bytes, or null if there are none. */
export async function openMicrophone({ onProgress, onInterrupted }) {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw microphoneDenied("Allow it in your phone's settings.");

  const recorder = await start();
  let timer;
  function look() {
    // A call pauses it, with no event.
    if (!recorder.isRecording) return onInterrupted();
    timer = setTimeout(look, PROGRESS_MS);
    const { durationMillis, metering = -Infinity } = recorder.getStatus();
    onProgress({ elapsedMs: durationMillis, level: 10 ** (metering / 20) });
  }
  look();
  const subscriptions = [
    recorder.addListener("recordingStatusUpdate", onInterrupted),
    // Timers stand still in the background, and expo-audio would resume on return.
    AppState.addEventListener("change", (state) => {
      if (state === "background") onInterrupted();
    }),
  ];

  function close({ keep }) {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    return finish(recorder, { keep });
  }
  return { close };
}
