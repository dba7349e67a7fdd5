/**
 * expo-av.js
 * Keeps these rules of the real one: one recorder at a time, none without the
 * permission or (on iOS) the recording mode, no data from a take that is
 * stopped at once, and a limited number of players. Tests steer it through `audio`.
 */

import { Platform } from "react-native";

import { probeAudio } from "../../../core/audio/audioProbe";
import { risingTone } from "../../support/ffmpeg";
import { CACHE, readBytes, toPath, toUri, writeBytes } from "../support/disk";
import phoneState from "../support/phoneState";

const MAX_PLAYERS = 32;
const SHORTEST_TAKE_MS = 200;
const isIos = Platform.OS === "ios";

export const audio = phoneState("audio", () => ({
  mode: { allowsRecordingIOS: false, playsInSilentModeIOS: false },
  microphone: "granted", // Or "denied", or "busy".
  metering: -20,
  recorder: null,
  players: new Set(),
  played: [], // {uri, bytes, throughEarpiece}
}));

class Sound {
  static async createAsync({ uri }, initialStatus, onStatus) {
    await null;
    const bytes = readBytes(toPath(uri));
    if (!probeAudio(bytes)) throw new Error("The format is not supported");
    if (audio.players.size >= MAX_PLAYERS) throw new Error("No decoder left");
    const sound = Object.assign(new Sound(), { uri, bytes, onStatus });
    audio.players.add(sound);
    return { sound };
  }

  mustBeLoaded() {
    if (!audio.players.has(this)) throw new Error("The sound is not loaded");
  }

  async replayAsync() {
    this.mustBeLoaded();
    this.isPlaying = true;
    const throughEarpiece = isIos && audio.mode.allowsRecordingIOS;
    audio.played.push({ uri: this.uri, bytes: this.bytes, throughEarpiece });
  }

  async pauseAsync() {
    this.mustBeLoaded();
    this.isPlaying = false;
  }

  async unloadAsync() {
    this.isPlaying = false;
    audio.players.delete(this);
  }

  /** For tests: the sound reaches its end. */
  finish() {
    this.isPlaying = false;
    this.onStatus({ isLoaded: true, didJustFinish: true });
  }
}

let takes = 0;

class Recording {
  static async createAsync(options, onStatus) {
    if (audio.recorder) throw new Error("Only one Recording object");
    if (audio.microphone !== "granted") throw new Error("Cannot record");
    if (isIos && !audio.mode.allowsRecordingIOS) {
      throw new Error("Recording not allowed on iOS");
    }
    const { extension, numberOfChannels } = options[Platform.OS];
    audio.recorder = Object.assign(new Recording(), {
      path: `${CACHE}/recording-${takes++}${extension}`,
      numberOfChannels,
      onStatus,
      durationMillis: 0,
    });
    writeBytes(audio.recorder.path, new Uint8Array());
    onStatus({ canRecord: true, isRecording: false, durationMillis: 0 });
    audio.recorder.advance(0);
    return { recording: audio.recorder };
  }

  /** For tests: `ms` more are recorded. A call makes `isRecording` false. */
  advance(ms, { isRecording = true } = {}) {
    this.durationMillis += ms;
    const { durationMillis } = this;
    const { metering } = audio;
    this.onStatus({ canRecord: true, isRecording, durationMillis, metering });
  }

  getURI() {
    return toUri(this.path);
  }

  async stopAndUnloadAsync() {
    if (audio.recorder !== this) throw new Error("Already unloaded");
    audio.recorder = null;
    const { durationMillis, numberOfChannels } = this;
    this.onStatus({ isRecording: false, isDoneRecording: true });
    if (durationMillis < SHORTEST_TAKE_MS) {
      if (isIos) return { durationMillis };
      throw Object.assign(new Error("No data"), { code: "E_AUDIO_NODATA" });
    }
    const options = `-ac ${numberOfChannels} -metadata title=Kitchen -use_editlist 0`;
    writeBytes(this.path, risingTone(durationMillis / 1000, options, "m4a"));
    return { durationMillis };
  }
}

const FORMAT = { extension: ".m4a", sampleRate: 44100, numberOfChannels: 2 };

export const Audio = {
  Sound,
  Recording,
  RecordingOptionsPresets: {
    HIGH_QUALITY: { isMeteringEnabled: true, android: FORMAT, ios: FORMAT },
  },
  async requestPermissionsAsync() {
    return { granted: audio.microphone !== "denied" };
  },
  async setAudioModeAsync(changes) {
    await null;
    const mode = { ...audio.mode, ...changes };
    if (isIos && mode.allowsRecordingIOS && !mode.playsInSilentModeIOS) {
      throw new Error("Impossible audio mode");
    }
    audio.mode = mode;
  },
};
