/**
 * expo-audio.js
 * Keeps these rules of the real one. Tests steer it through `audio`.
 * - A player reports a failure only as a status, and is then silent for good.
 * - It holds a decoder until `release`, and on Android is listed until `remove`.
 * - What the system pauses, it resumes on return, even if paused again meanwhile.
 * - An iPhone ends the session, and any recording, just after a player pauses.
 * - A recorder needs the permission, on iOS the recording mode, and on Android
 *   an activity. A take that is stopped at once has no data, and no error.
 */

import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { probeAudio } from "../../../core/audio/audioProbe";
import { risingTone } from "../../support/ffmpeg";
import appProcess from "../support/appProcess";
import { CACHE, disk, toPath, toUri, writeBytes } from "../support/disk";
import phoneState from "../support/phoneState";

const SHORTEST_TAKE_MS = 200;
const isIos = Platform.OS === "ios";
const DEFAULT_MODE = { allowsRecording: false, playsInSilentMode: !isIos };

export const audio = phoneState("audio", () => ({
  mode: DEFAULT_MODE,
  microphone: "granted", // Or "denied", or "busy".
  metering: -20,
  inCall: false,
  decoders: 32,
  recorder: null,
  players: new Set(), // Those that hold a decoder.
  listed: new Set(),
  played: [], // {uri, bytes, inRecordingMode}
}));

class SharedObject {
  events = new EventEmitter();

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  mustExist() {
    if (this.isReleased) throw new Error("The shared object was released");
  }
}

class AudioPlayer extends SharedObject {
  isLoaded = false;
  isPlaying = false;
  currentTime = 0;
  duration = 0;

  constructor(uri, options) {
    super();
    Object.assign(this, { uri, options });
    audio.players.add(this);
    audio.listed.add(this);
    const hasDecoder = audio.players.size <= audio.decoders;
    setImmediate(() => {
      this.bytes = disk.files.get(toPath(uri))?.bytes;
      const probe = this.bytes && probeAudio(this.bytes);
      if (!probe || !hasDecoder) return this.fail();
      this.isLoaded = true;
      this.duration = probe.durationMs / 1000;
      this.report();
    });
  }

  /** A status tells how things stood when it was sent, and arrives later. */
  report(extra) {
    const { isLoaded, isPlaying: playing, currentTime, duration } = this;
    const status = { isLoaded, playing, currentTime, duration, ...extra };
    setImmediate(() => this.events.emit("playbackStatusUpdate", status));
  }

  get paused() {
    this.mustExist();
    return !this.isPlaying;
  }

  sound() {
    if (!this.isLoaded || this.currentTime >= this.duration) return;
    this.isPlaying = true;
    const { uri, bytes } = this;
    const inRecordingMode = audio.mode.allowsRecording;
    audio.played.push({ uri, bytes, inRecordingMode });
    this.report();
  }

  play() {
    this.mustExist();
    if (isIos && audio.inCall) throw new Error("Session activation failed");
    this.playsWhenReady = true;
    this.sound();
  }

  halt() {
    this.isPlaying = this.playsWhenReady = false;
    this.report();
  }

  pause() {
    this.mustExist();
    this.halt();
    if (isIos && !this.options.keepAudioSessionActive) {
      setImmediate(() => audio.recorder?.interrupt());
    }
  }

  async seekTo(seconds) {
    this.mustExist();
    this.currentTime = seconds;
    if (!isIos && this.playsWhenReady) this.sound();
    this.report();
    await null;
  }

  remove() {
    this.mustExist();
    audio.listed.delete(this);
  }

  release() {
    Object.assign(this, { isReleased: true, isPlaying: false });
    audio.players.delete(this);
    if (isIos) audio.listed.delete(this);
  }

  /** For tests: the sound reaches its end. */
  finish() {
    Object.assign(this, { isPlaying: false, currentTime: this.duration });
    this.report();
    this.report({ didJustFinish: true });
  }

  /** For tests: the system's decoder dies. */
  fail() {
    this.isLoaded = this.isPlaying = false;
    this.report({ error: "Source error" });
  }

  /** For tests: a call comes, headphones are pulled out, or the app is left. */
  interrupt() {
    if (!this.isPlaying) return;
    this.resumes = true;
    this.halt();
  }
}

export const createAudioPlayer = ({ uri }, options = {}) =>
  new AudioPlayer(uri, options);

function needActivity() {
  if (!isIos && !appProcess.hasActivity) throw new Error("No current activity");
}

let takes = 0;

class AudioRecorder extends SharedObject {
  uri = "";
  isRecording = false;
  durationMillis = 0;

  constructor(options) {
    super();
    needActivity();
    // Android would record AMR in a 3GP file.
    if (!options.outputFormat) throw new Error("The options are not flat");
    this.options = options;
  }

  async prepareToRecordAsync() {
    if (audio.recorder) throw new Error("The microphone is taken");
    this.uri = toUri(`${CACHE}/recording-${takes++}${this.options.extension}`);
    writeBytes(toPath(this.uri), new Uint8Array());
    audio.recorder = this;
  }

  record() {
    if (audio.microphone === "denied") throw new Error("No permission");
    if (isIos && !audio.mode.allowsRecording) throw new Error("Not allowed");
    this.hasStarted = true;
    this.isRecording = audio.microphone === "granted";
    if (!isIos && !this.isRecording) throw new Error("start failed");
  }

  getStatus() {
    this.mustExist();
    const { durationMillis, options } = this;
    this.lastReadMs = durationMillis;
    const metering = options.isMeteringEnabled ? audio.metering : undefined;
    // An iPhone's status says what was asked for, and not what happened.
    const isRecording = isIos ? this.hasStarted : this.isRecording;
    return { isRecording, durationMillis, metering };
  }

  async stop() {
    needActivity();
    this.isRecording = false;
    if (this.durationMillis < SHORTEST_TAKE_MS) return;
    const options = `-ac ${this.options.numberOfChannels} -metadata title=Kitchen -use_editlist 0`;
    const bytes = risingTone(this.durationMillis / 1000, options, "m4a");
    writeBytes(toPath(this.uri), bytes);
  }

  release() {
    Object.assign(this, { isReleased: true, isRecording: false });
    if (audio.recorder === this) audio.recorder = null;
  }

  /** For tests: `ms` more are recorded. */
  advance(ms) {
    if (this.isRecording) this.durationMillis += ms;
  }

  /** For tests: a call pauses it, with no event. */
  interrupt() {
    this.isRecording = false;
  }

  /** For tests: the system's encoder dies, which only an event tells. */
  fail() {
    const status = { isFinished: true, hasError: true };
    this.events.emit("recordingStatusUpdate", status);
  }
}

appProcess.listen("change", (state) => {
  for (const player of audio.players) {
    if (state === "background") player.interrupt();
    else if (player.resumes) {
      player.resumes = false;
      player.sound();
    }
  }
  if (audio.recorder) audio.recorder.isRecording = state === "active";
});

export const AudioModule = { AudioRecorder };

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: ".m4a",
    sampleRate: 44100,
    numberOfChannels: 2,
    android: { outputFormat: "mpeg4", audioEncoder: "aac" },
    ios: { outputFormat: "aac ", audioQuality: 127 },
  },
};

export async function requestRecordingPermissionsAsync() {
  return { granted: audio.microphone !== "denied" };
}

export async function setAudioModeAsync(wanted) {
  await null;
  const mode = { ...DEFAULT_MODE, ...wanted };
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error("Impossible audio mode");
  }
  audio.mode = mode;
}
