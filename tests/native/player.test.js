import { audio } from "expo-audio";

import {
  playAudio,
  playClip,
  preloadAudio,
  releaseAudio,
  stopAudio,
} from "../../src/device/audio/player";
import { audioUri, writeAudio } from "../../src/device/files/audioFiles";
import { risingTone } from "../support/ffmpeg";
import appProcess from "./support/appProcess";
import { CACHE, filesUnder } from "./support/disk";
import { until } from "./support/until";

const tone = risingTone(0.3);
const paths = Array.from({ length: 48 }, (_, i) => `g/${i}.mp3`);
const sounding = () => [...audio.players].filter(({ isPlaying }) => isPlaying);
// Statuses that players have sent reach the app.
const delivered = () => new Promise(setImmediate);

beforeAll(() => Promise.all(paths.map((path) => writeAudio(path, tone))));
afterEach(async () => {
  releaseAudio();
  appProcess.setAppState("active");
  await until(() => audio.players.size + audio.listed.size === 0);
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
  expect(audio.mode.playsInSilentMode).toBe(true);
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
  ["is left", () => appProcess.setAppState("background")],
  ["loses its player", () => sounding()[0].fail()],
])("onEnd is called once when a sound %s", async (_, end) => {
  const onEnd = jest.fn();
  await playAudio(paths[0], { onEnd });
  expect(onEnd).not.toHaveBeenCalled();
  await end();
  await delivered();
  expect(onEnd).toHaveBeenCalledTimes(1);
  stopAudio();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(sounding()).toEqual([]);
});

test("a sound plays from its start each time, once, on the player that it has", async () => {
  audio.played = [];
  await playAudio(paths[0]);
  const [player] = sounding();
  await playAudio(paths[0]);
  await delivered();
  player.finish();
  await delivered();
  expect(sounding()).toEqual([]);
  await playAudio(paths[0]);
  await delivered();
  expect(sounding()).toEqual([player]);
  expect(audio.played).toHaveLength(3);
});

test.each([
  ["leaving the app", () => appProcess.setAppState("background")],
  ["a call", () => sounding()[0].interrupt()],
])("a sound that %s cuts short does not go on at a return", async (_, cut) => {
  await playAudio(paths[0]);
  cut();
  await delivered();
  appProcess.setAppState("active");
  expect(sounding()).toEqual([]);
  await playAudio(paths[0]);
  expect(sounding()).toHaveLength(1);
});

test("a player that fails while it waits is replaced", async () => {
  await preloadAudio([paths[0]]);
  [...audio.players][0].fail();
  await delivered();
  await playAudio(paths[0]);
  expect(sounding()).toHaveLength(1);
  expect(audio.players.size).toBe(1);
});

test("a damaged sound is refused, and plays once it is repaired", async () => {
  await writeAudio("g/bad.mp3", new Uint8Array(100));
  await preloadAudio(["g/bad.mp3", "g/missing.mp3"]);
  await expect(playAudio("g/bad.mp3")).rejects.toThrow("Couldn't start");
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
