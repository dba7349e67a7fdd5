import assert from "node:assert/strict";
import { test } from "node:test";

import { encodeWav } from "../../core/audio/wav.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { mono, peak, RATE, signal, sineAt } from "../engine/signals.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertAccessible } from "../support/browser.js";
import { assertNear } from "../support/ffmpeg.js";

const suite = appSuite();

const burst = (hz, from, to, seconds) =>
  encodeWav(
    mono(
      signal(seconds, (time) =>
        time > from && time < to ? 0.4 * sineAt(hz, time) : 0,
      ),
    ),
  );

async function editorWith(t, files, options) {
  const editor = await editorFor(t, suite, options);
  await editor.add(files);
  return editor;
}

/** Runs in the page: a slow microphone that hears what the editor plays, as it leaves the speakers. */
function hearTheSpeakers(latency) {
  const { connect } = AudioNode.prototype;
  let room;
  AudioNode.prototype.connect = function (target) {
    if (target instanceof AudioDestinationNode) connect.call(this, room);
    return connect.call(this, target);
  };
  const Context = AudioContext;
  let speakers;
  window.AudioContext = class extends Context {
    constructor(options) {
      super(options);
      speakers ??= this;
    }
  };
  navigator.mediaDevices.getUserMedia = async () => {
    while (!speakers.outputLatency) await new Promise(requestAnimationFrame);
    const delayTime = speakers.outputLatency + latency;
    room = new DelayNode(speakers, { delayTime, maxDelayTime: 2 });
    const microphone = new MediaStreamAudioDestinationNode(speakers);
    room.connect(microphone);
    const hum = new ConstantSourceNode(speakers, { offset: 1e-6 });
    hum.connect(microphone);
    hum.start();
    microphone.stream.getTracks()[0].getSettings = () => ({ latency });
    return microphone.stream;
  };
}

test("a take over music is counted in and lands in time with it", async (t) => {
  const editor = await editorWith(
    t,
    { "Music.wav": burst(300, 1, 1.6, 3) },
    {
      prepare: ({ context }) => context.addInitScript(hearTheSpeakers, 0.5),
    },
  );
  await editor.press("Record");
  await editor.role("dialog", "Get ready").waitFor();
  assert(await editor.role("switch", "Lower the music").isChecked());
  await editor.hasRecorded(2.4);
  await editor.press("Stop");
  await editor.hasClips(2);
  assert(await editor.role("switch", "Lower the music").isChecked());

  await editor.press("Mute Track 1");
  const [take] = (await editor.exported("WAV")).channels;
  const loud = peak(take) / 2;
  const onset = take.findIndex((sample) => sample > loud) / RATE;
  t.diagnostic(`the take is ${Math.round((onset - 1) * 1000)} ms late`);
  assertNear(onset, 1, 0.2);
});

test("volume, Trim silence and Lower the music change every selected clip, and a fade the whole sound", async (t) => {
  const editor = await editorWith(t, {
    "Music.wav": toneFile(200, 4, 0.4),
    "Low.wav": burst(600, 1, 2, 4),
    "High.wav": burst(1000, 1.2, 2.5, 4),
  });
  await editor.clips.nth(1).click({ modifiers: ["Shift"] });
  await editor.press("Trim silence");
  await until(
    async () =>
      (await editor.spans()).filter(([start, end]) => start > 0.9 && end < 2.7)
        .length === 2,
  );
  await editor.openPanel("Effects");
  await editor.setValue("Volume", -6);
  await editor.setValue("Whole sound fade out", 1);
  const sound = await editor.exported("WAV");
  const music = toneAt(sound, 200, 0.5);
  for (const hz of [600, 1000])
    assertNear(toneAt(sound, hz, 1.5) / music, 0.5, 0.01);
  assertNear(toneAt(sound, 200, 3.5) / music, 0.5, 0.02);

  await editor.openPanel("Voices");
  await editor.role("switch", "Lower the music").check();
  const lowered = await editor.exported("WAV");
  for (const time of [1.1, 2.4])
    assert(toneAt(lowered, 200, time) < toneAt(lowered, 200, 0.5) / 2.5);
});

test("what is left out is on the main button, one press takes it in, and a point makes a dip in a part", async (t) => {
  const editor = await editorWith(t, { "Speech.wav": toneFile(440, 13) });
  const note = () =>
    editor.button("Export MP3").getAttribute("aria-description");
  assert.equal(await note(), "3.0 s left out");
  await assertAccessible(editor.page);
  await editor.press("Speed up to fit");
  assert.deepEqual(await editor.spans(), [[0, 10]]);
  assert.equal(await note(), null);

  await editor.add({ "Song.wav": toneFile(300, 90) });
  await editor.press("Mute Track 1");
  await editor.role("slider", "Export window").press("End");
  await editor.role("slider", "Export end").focus();
  await editor.keys(...Array(10).fill("Shift+ArrowLeft"), "f", "e");
  assert.deepEqual(await editor.exportTimes(), [80, 85]);
  const [start, end] = await Promise.all(
    ["start", "end"].map((edge) =>
      editor.role("slider", `Export ${edge}`).boundingBox(),
    ),
  );
  const song = await editor.clips.last().boundingBox();
  await editor.page.mouse.click(
    (start.x + end.x + end.width) / 2,
    song.y + song.height - 2,
  );
  const sound = await editor.exported("WAV");
  for (const edge of [0.1, 4.9])
    assert(toneAt(sound, 300, 2.5) < toneAt(sound, 300, edge) / 4);
});

test("a beat that is being heard is what is exported, and playback ends with its project", async (t) => {
  const editor = await editorWith(t, { "Beep.wav": toneFile(440, 1) });
  await editor.openPanel("Remix");
  await editor.button("Pad 2").waitFor();
  await editor.setValue("Tempo", 120);
  await editor.press("Hear the beat");
  await editor.hasPlayed(1);
  assert.equal((await editor.exported("WAV")).durationMs, 4000);
  assert.match((await editor.timeline())[0].name, /^Beep \(beat\)/);

  const saving = editor.page.waitForEvent("download");
  await editor.keys("Control+s");
  const file = await (await saving).path();
  await editor.add({ "Long.wav": toneFile(440, 9) });
  await editor.press("Loop playback");
  await editor.press("Play");
  await editor.hasPlayed(2);
  await editor.pick(file);
  await editor.hasClips(1);
  assert(await editor.button("Play").isVisible());
});

/** Two presses in one place, 200 ms apart by the page's clock, with `between` awaited. */
async function doubleTap(editor, name, between) {
  await editor.button(name).scrollIntoViewIfNeeded();
  const box = await editor.button(name).boundingBox();
  const at = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devtools = await editor.context.newCDPSession(editor.page);
  const began = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const timestamp = began + 0.2 * (clickCount - 1);
    for (const down of [true, false]) {
      await (editor.touch
        ? devtools.send("Input.dispatchTouchEvent", {
            type: down ? "touchStart" : "touchEnd",
            touchPoints: down ? [at] : [],
            timestamp,
          })
        : devtools.send("Input.dispatchMouseEvent", {
            type: down ? "mousePressed" : "mouseReleased",
            button: "left",
            clickCount,
            timestamp,
            ...at,
          }));
    }
    if (clickCount === 1) await between?.();
  }
}

for (const touch of [false, true]) {
  test(`a double ${touch ? "tap" : "click"} on Stop, Keep, Export or a library + is one action`, async (t) => {
    const editor = await editorFor(t, suite, {
      touch,
      viewport: { width: 1024, height: 768 },
    });
    const { page } = editor;
    await page.evaluate(() => {
      window.reached = { pointerdown: 0, click: 0 };
      for (const type of Object.keys(window.reached))
        document.addEventListener(type, () => window.reached[type]++, true);
    });
    async function actsOnce(name, between) {
      const count = () => page.evaluate(() => Object.values(window.reached));
      const before = await count();
      await doubleTap(editor, name, between);
      await between();
      assert.deepEqual(
        await count(),
        before.map((n) => n + 1),
        name,
      );
    }

    await editor.press("Record");
    await editor.hasRecorded(1);
    await actsOnce("Stop", () => editor.hasClips(1));
    await editor.openPanel("Remix");
    await editor.role("radio", "Stutter").check();
    await actsOnce("Keep", () => editor.sees("The remix is now a clip"));
    await actsOnce("Export MP3", () => editor.sees("Exported"));
    await editor.openPanel("Sounds");
    await editor.role("textbox", "Search the library").fill("boing");
    await actsOnce("Add Boing", () => editor.hasClips(2));

    await doubleTap(editor, "Undo");
    await editor.hasClips(1);
    await until(async () => !/stutter/.test((await editor.timeline())[0].name));
  });
}
