/**
 * microphone.js
 * Records AAC in an m4a on phones, for recorder.js.
 */

import { Audio } from "expo-av";
import { File } from "expo-file-system";
import { AppState, Platform } from "react-native";

import { discard } from "../files/scratchFiles";
import { setRecordingMode } from "./audioMode";
import { microphoneDenied, microphoneUnavailable } from "./microphoneErrors";

const PROGRESS_MS = 50;

function recordingOptions() {
  const preset = Audio.RecordingOptionsPresets.HIGH_QUALITY;
  const mono = { numberOfChannels: 1, bitRate: 96000 };
  return {
    ...preset,
    android: { ...preset.android, ...mono },
    ios: { ...preset.ios, ...mono },
  };
}

// iOS meters in decibels; Android's figure is 20 times the natural logarithm.
const toLevel = (metering = -Infinity) =>
  (Platform.OS === "android" ? Math.E : 10) ** (metering / 20);

async function start(onStatus) {
  try {
    await setRecordingMode(true);
    const { recording } = await Audio.Recording.createAsync(
      recordingOptions(),
      onStatus,
      PROGRESS_MS,
    );
    return recording;
  } catch {
    await setRecordingMode(false);
    throw microphoneUnavailable();
  }
}

/** A phone has nothing to fetch. */
export const prepareMicrophone = () => {};

/** Gives `{close({keep})}`, which gives the file's bytes, or null if there are none. */
export async function openMicrophone({ onProgress, onInterrupted }) {
  const { granted } = await Audio.requestPermissionsAsync();
  if (!granted) throw microphoneDenied("Allow it in your phone's settings.");

  let started = false;
  const recording = await start(({ isRecording, durationMillis, metering }) => {
    if (isRecording) {
      started = true;
      onProgress({ elapsedMs: durationMillis, level: toLevel(metering) });
    } else if (started) {
      onInterrupted();
    }
  });
  // Android would go on recording, with nothing running to stop it at 10 s.
  const leaving = AppState.addEventListener("change", (state) => {
    if (state === "background") onInterrupted();
  });

  async function close({ keep }) {
    leaving.remove();
    const file = new File(recording.getURI());
    try {
      // This rejects when nothing was recorded, having let go all the same.
      await recording.stopAndUnloadAsync().catch(() => {});
      return keep && file.exists ? await file.bytes() : null;
    } finally {
      await setRecordingMode(false);
      discard(file);
    }
  }
  return { close };
}
