import { once } from "node:events";
import { createServer } from "node:http";
import { act, fireEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { Toast } from "toastify-react-native";

import { PACK_IDENTITY } from "../../core/board/board";
import { inspect } from "../engine/ffmpeg";
import { makeFile } from "../support/boards";
import {
  assertNear,
  decode,
  rawDurationMs,
  risingTone,
  toneSeconds,
} from "../support/ffmpeg";
import { contains } from "../support/mp3Samples";
import Phone from "./support/Phone";
import { openScreens } from "./support/screens";
import { until } from "./support/until";

// With the two grips taken off, the waveform is 300 wide.
const CARD_WIDTH = 332;

async function newSound() {
  const phone = await new Phone().open();
  await phone.app.updateDevice({ nicknameAsked: true });
  const groupId = await phone.app.addEmptyGroup({ name: "Us", emoji: "💚" });
  const screens = await openScreens(phone);
  await screens.openGroup("Us");
  await screens.press("Add sound");

  const { view } = screens;
  const audio = phone.parts.get("audio");
  const sounds = () => phone.app.getGroup(groupId).sounds;
  const layOut = async () =>
    fireEvent(await until(() => view.queryByTestId("audio-card")), "layout", {
      nativeEvent: { layout: { width: CARD_WIDTH } },
    });

  const editor = {
    ...screens,
    phone,
    audio,
    sounds,
    layOut,
    slider: (name) => view.getByLabelText(name),
    shown: () =>
      ["Start", "End"].map((id) => view.getByTestId(id).props.children),

    async opened(name) {
      await screens.sees(name);
      await layOut();
    },

    async record(ms) {
      const asks = screens.text("Your recording");
      await screens.press("Record");
      if (asks) await screens.press("Replace");
      await until(() => audio.recorder?.isRecording);
      const { recorder } = audio;
      recorder.advance(ms);
      await until(() => recorder.lastReadMs === ms);
    },

    async stop() {
      await screens.press("Stop");
      await editor.isIdle();
    },

    isIdle: () =>
      until(
        () => screens.button("Record")?.props.accessibilityState.busy === false,
      ),

    async save(label) {
      fireEvent.changeText(view.getByLabelText("Label"), label);
      await screens.press("Save");
      await screens.onBoard();
      const [sound] = sounds();
      return { ...sound, bytes: await phone.app.readAudio(sound.filePath) };
    },
  };
  return editor;
}

async function drag(name, distance) {
  // A gesture takes its newest callbacks just after each render.
  await new Promise(setImmediate);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, absoluteX: 100 },
      { state: State.ACTIVE, absoluteX: 100 + distance },
      { state: State.END, absoluteX: 100 + distance },
    ]),
  );
}

test("acceptance 2: a recording is trimmed, previewed and stored as an m4a of that part", async () => {
  const editor = await newSound();
  const { audio, view, phone } = editor;
  await editor.layOut();
  // Half of the meter's 50 dB.
  audio.metering = -25;
  await editor.record(3000);
  const meter = () => view.queryByLabelText("Microphone level")?.props;
  await until(() => meter()?.["aria-valuenow"] === 50);
  await editor.stop();
  await editor.opened("Your recording");

  await drag("Trim start", 100);
  fireEvent(editor.slider("Trim end"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(editor.shown()).toEqual(["1.0 s", "2.8 s"]);
  await editor.press("Preview");
  await until(() => editor.button("Stop preview"));
  fireEvent.press(view.getByRole("radio", { name: "Teal" }));
  const sound = await editor.save("Hello");

  expect(sound).toMatchObject({
    label: "Hello",
    colour: "#2CC7B4",
    source: "recorded",
  });
  expect(sound.filePath).toMatch(/\.m4a$/);
  const decoded = decode(sound.bytes);
  const [preview] = audio.played;
  expect(preview.inRecordingMode).toBe(false);
  expect(decode(preview.bytes).channels).toEqual(decoded.channels);
  assertNear(decoded.durationMs, 1800, 15);
  assertNear(toneSeconds(decoded, 0.5), 1.5, 0.04);
  assertNear((await inspect(sound.bytes)).loudness, -16, 1);
  expect(contains(sound.bytes, "Kitchen")).toBe(false);
  const { CACHE, filesUnder } = phone.app.storage;
  await until(() => filesUnder(CACHE).length === 0);
});

test("acceptance 3: a 14 s MP3 cannot be saved until it is trimmed", async () => {
  const editor = await newSound();
  editor.phone.parts.get("picker").next = {
    name: "Song.mp3",
    mimeType: "audio/mpeg",
    bytes: risingTone(14, "-metadata title=Grandma"),
  };
  await editor.press("Import MP3");
  await editor.opened("Song.mp3");
  expect(editor.shown()).toEqual(["0.0 s", "14.0 s"]);
  expect(editor.button("Save")).toBeDisabled();
  await editor.press("Trim to 10 s");
  await drag("Chosen part", 500);
  expect(editor.shown()).toEqual(["4.0 s", "14.0 s"]);

  const { bytes, source } = await editor.save("Chorus");
  expect(source).toBe("imported");
  assertNear(toneSeconds(decode(bytes), 1), 5, 0.02);
  assertNear(rawDurationMs(bytes), 10025, 25);
  expect(contains(bytes, "Grandma")).toBe(false);
});

test("recording mode is switched off however a take ends", async () => {
  const editor = await newSound();
  const { audio, phone } = editor;
  async function expectReleased() {
    await until(() => !audio.recorder && !audio.mode.allowsRecording);
    await editor.isIdle();
  }
  const endings = [
    [1000, editor.stop, "1.0 s"],
    [2000, () => audio.recorder.interrupt(), "2.0 s"],
    [2500, () => audio.recorder.fail(), "2.5 s"],
    [3000, () => [phone.leaveApp(), phone.returnToApp()], "3.0 s"],
    [9000, () => audio.recorder.advance(1300), "10.0 s"],
  ];
  for (const [ms, end, length] of endings) {
    await editor.record(ms);
    expect(audio.mode.allowsRecording).toBe(true);
    await end();
    await expectReleased();
    await editor.opened("Your recording");
    expect(editor.shown()).toEqual(["0.0 s", length]);
  }

  audio.microphone = "busy";
  await editor.press("Record");
  await editor.press("Replace");
  await editor.sees("Couldn't start the microphone.");
  await expectReleased();
  const { bytes } = await editor.save("The take before");
  assertNear(rawDurationMs(bytes), 10020, 30);

  audio.microphone = "granted";
  await editor.press("Add sound");
  await editor.record(1000);
  const { navigation } = editor.view.UNSAFE_root.find(
    ({ type }) => type.name === "SoundEditorScreen",
  ).props;
  await act(async () => navigation.goBack());
  await editor.press("Discard");
  await until(() => !audio.recorder && !audio.mode.allowsRecording);
  expect(editor.sounds()).toHaveLength(1);
});

test("a take that cuts a preview short is not itself cut short", async () => {
  const editor = await newSound();
  await editor.record(1000);
  await editor.stop();
  await editor.opened("Your recording");
  await editor.press("Preview");
  await until(() => editor.button("Stop preview"));
  await editor.record(2000);
  await editor.stop();
  assertNear((await editor.save("Again")).durationMs, 2000, 50);
});

test("five takes that are stopped at once are too short, and the next one saves", async () => {
  const editor = await newSound();
  for (let take = 0; take < 5; take++) {
    await editor.record(20 * take);
    await editor.stop();
    await editor.sees("That recording was too short.");
    expect(editor.audio.recorder).toBeNull();
  }
  await editor.record(3000);
  await editor.stop();
  assertNear((await editor.save("At last")).durationMs, 3000, 50);
});

test("a denied microphone leads to settings, and a full disk loses nothing", async () => {
  const editor = await newSound();
  const { phone } = editor;
  editor.audio.microphone = "denied";
  await editor.press("Record");
  await editor.press("Open settings");
  expect(phone.system.settingsOpened).toEqual(["app"]);

  phone.parts.get("picker").next = { name: "a.mp3", bytes: risingTone(2) };
  await editor.press("Import MP3");
  await editor.opened("a.mp3");
  fireEvent.changeText(editor.view.getByLabelText("Label"), "Tone");
  phone.disk.freeBytes = 100;
  await editor.press("Save");
  await editor.sees("There isn't enough free space on this phone.");
  expect(editor.sounds()).toEqual([]);
  await act(async () => Toast.hide());

  phone.disk.freeBytes = Infinity;
  expect((await editor.save("Tone")).durationMs).toBe(2000);
});

test("several picked files become buttons together, or not at all", async () => {
  const editor = await newSound();
  const { phone } = editor;
  phone.parts.get("picker").next = [
    { name: "dog_bark.mp3", bytes: risingTone(1) },
    { name: "notes.mp3", bytes: new Uint8Array(50) },
    { name: "pizza.mp3", bytes: risingTone(2) },
  ];
  await editor.press("Import MP3");
  await editor.sees("2 sounds");
  await editor.sees("notes.mp3: This file isn't an MP3.");
  // Room for the first one alone.
  phone.disk.freeBytes = 12_000;
  await editor.press("Save all");
  await editor.sees("There isn't enough free space on this phone.");
  expect(editor.sounds()).toEqual([]);
  await act(async () => Toast.hide());

  phone.disk.freeBytes = Infinity;
  await editor.press("Save all");
  await editor.onBoard();
  expect(editor.sounds()).toMatchObject([
    { label: "Dog bark", emoji: "🐶", source: "imported" },
    { label: "Pizza", emoji: "🍕", source: "imported" },
  ]);
});

/** A static site with one pack. */
async function startPackSite() {
  const listed = {
    file: "a.bingbong",
    name: "Fun",
    emoji: "🤡",
    description: "",
  };
  const files = {
    "/packs/index.json": JSON.stringify([listed]),
    "/packs/a.bingbong": await makeFile(["Ha", "Ho"], PACK_IDENTITY),
  };
  const server = createServer(({ url }, response) =>
    response
      .writeHead(files[url] ? 200 : 404, { connection: "close" })
      .end(files[url]),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  };
}

test("the web editor and the packs need a site, and the way back is explained", async () => {
  const editor = await newSound();
  await editor.press("From a pack");
  await editor.sees("This app doesn't know its website yet.");

  const site = await startPackSite();
  try {
    await editor.phone.app.updateDevice({ defaultRelay: site.url });
    await editor.press("Try again");
    await editor.press("All");
    await editor.press("Add 2 sounds to Us");
    await editor.onBoard();
    expect(editor.sounds()[0].source).toBe("pack");

    await editor.press("Add sound");
    await editor.press("From a video or voice note");
    await editor.sees("3. Come back here, and press Import MP3.");
    await editor.press("Go to the editor");
    expect(editor.phone.system.pagesOpened).toEqual([`${site.url}/editor/`]);
  } finally {
    site.stop();
  }
});
