import { audio } from "expo-av";
import { AppState } from "react-native";

import {
  playAudio,
  playClip,
  preloadAudio,
  releaseAudio,
  stopAudio,
} from "../../src/device/audio/player";
import { audioUri, writeAudio } from "../../src/device/files/audioFiles";
import { risingTone } from "../support/ffmpeg";
import { CACHE, filesUnder } from "./support/disk";
import { until } from "./support/until";

const tone = risingTone(0.3);
const paths = Array.from({ length: 48 }, (_, i) => `g/${i}.mp3`);
const sounding = () => [...audio.players].filter(({ isPlaying }) => isPlaying);

beforeAll(() => Promise.all(paths.map((path) => writeAudio(path, tone))));
afterEach(async () => {
  releaseAudio();
  await until(() => audio.players.size === 0);
});

test("200 taps keep the loaded players bounded, and the last one plays", async () => {
  await preloadAudio(paths);
  expect(audio.players.size).toBe(8);
  for (let tap = 0; tap < 200; tap++) {
    const path = paths[(tap * 7) % 48];
    await playAudio(path);
    expect(audio.players.size).toBeLessThanOrEqual(9);
    expect(sounding().map(({ uri }) => uri)).toEqual([audioUri(path)]);
  }
  expect(audio.mode.playsInSilentModeIOS).toBe(true);
});

test("of taps that come faster than sounds load, only the last is heard", async () => {
  audio.played = [];
  const onEnd = jest.fn();
  await Promise.all(
    paths.slice(0, 20).map((path) => playAudio(path, { onEnd })),
  );
  expect(audio.played.map(({ uri }) => uri)).toEqual([audioUri(paths[19])]);
  expect(onEnd).toHaveBeenCalledTimes(19);
  await until(() => audio.players.size <= 8);
  expect(sounding()).toHaveLength(1);
});

test.each([
  ["ends", () => sounding()[0].finish()],
  ["is stopped", stopAudio],
  ["is replaced", () => playAudio(paths[1])],
  ["is played again", () => playAudio(paths[0])],
  ["is left", () => AppState.addEventListener.mock.lastCall[1]("background")],
])("onEnd is called once when a sound %s", async (_, end) => {
  const onEnd = jest.fn();
  await playAudio(paths[0], { onEnd });
  expect(onEnd).not.toHaveBeenCalled();
  await end();
  expect(onEnd).toHaveBeenCalledTimes(1);
  stopAudio();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(sounding()).toEqual([]);
});

test("a start that a second tap interrupts does not cut that tap off", async () => {
  await playAudio(paths[0]);
  let interrupt;
  jest
    .spyOn(sounding()[0], "replayAsync")
    .mockImplementationOnce(() => new Promise((_, fail) => (interrupt = fail)));
  const first = playAudio(paths[0]);
  await until(() => interrupt);
  await playAudio(paths[0]);
  interrupt(new Error("Seeking interrupted."));
  await first;
  await new Promise(setImmediate);
  expect(sounding()).toHaveLength(1);
});

test("a damaged sound is refused, and plays once it is repaired", async () => {
  await writeAudio("g/bad.mp3", new Uint8Array(100));
  await preloadAudio(["g/bad.mp3", "g/missing.mp3"]);
  await expect(playAudio("g/bad.mp3")).rejects.toThrow("Can't play this sound");
  await writeAudio("g/bad.mp3", tone);
  await playAudio("g/bad.mp3");
  expect(sounding()).toHaveLength(1);
});

test("leaving while sounds are being loaded leaves none behind", async () => {
  const pending = [preloadAudio(paths), playAudio(paths[40])];
  releaseAudio();
  await Promise.all(pending);
  await new Promise(setImmediate);
  expect(audio.players.size).toBe(0);
});

test("a preview leaves no player or file", async () => {
  await playClip({ bytes: tone, format: "mp3" });
  sounding()[0].finish();
  await until(() => filesUnder(CACHE).length === 0);
  expect(audio.players.size).toBe(0);
});
