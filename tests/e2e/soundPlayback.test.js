import assert from "node:assert/strict";
import { test } from "node:test";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { MEGABYTE } from "../../core/limits.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import {
  makeContents,
  makeFile,
  numbered,
  padded,
  tone,
} from "../support/boards.js";

const suite = appSuite(["--autoplay-policy=document-user-activation-required"]);

/** Runs in the page: follows decoded audio without keeping it, and counts what sounds. */
function watchPlayers() {
  Object.assign(window, { decoded: [], sounding: 0, mostAtOnce: 0 });
  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (data) {
    const buffer = await decodeAudioData.call(this, data);
    window.decoded.push(new WeakRef(buffer));
    return buffer;
  };
  const source = AudioBufferSourceNode.prototype;
  const { start, stop } = source;
  source.start = function () {
    window.mostAtOnce = Math.max(window.mostAtOnce, ++window.sounding);
    start.call(this);
  };
  source.stop = function () {
    window.sounding--;
    stop.call(this);
  };
}

test("200 taps on 48 long sounds keep memory bounded, and leaving frees it", async (t) => {
  const app = await suite.device(t, {
    viewport: { width: 1000, height: 1600 },
  });
  const { page } = app;
  async function megabytesHeld() {
    await page.requestGC();
    const samples = await page.evaluate(() =>
      window.decoded
        .map((reference) => reference.deref())
        .reduce(
          (sum, one) => sum + (one ? one.length * one.numberOfChannels : 0),
          0,
        ),
    );
    return (4 * samples) / MEGABYTE;
  }
  await page.evaluate(watchPlayers);
  await app.repeatSounds();
  // Decoded, these come to over 160 MB.
  const audioOf = () => padded(tone(0, 10, "-ac 2 -b:a 32k"), 50);
  await app.join(await makeFile(numbered(48), { audioOf }));
  await app.button("Sound 48").click({ trial: true });
  const boxes = await page
    .getByTestId("sound")
    .evaluateAll((all) =>
      all.map((one) => one.getBoundingClientRect().toJSON()),
    );

  for (let tap = 0; tap < 200; tap++) {
    const { x, y } = boxes[(tap * 7) % 48];
    await page.mouse.click(x + 40, y + 40);
  }
  await until(() => page.evaluate(() => window.sounding === 1));
  const { length } = await app.played();
  await app.tap("Sound 1");
  await app.hasPlayed(length + 1);
  assert.equal(await page.evaluate(() => window.mostAtOnce), 1);
  assert(await page.evaluate(() => window.decoded.length >= 48));
  await until(async () => (await megabytesHeld()) <= 96);

  await app.back();
  await until(async () => (await megabytesHeld()) === 0);
  assert.equal(await page.evaluate(() => window.sounding), 0);
});

test("a player that fails does not mark the sound, and audio that is gone does", async (t) => {
  const app = await suite.device(t);
  const { page } = app;
  await app.join(await makeFile(["Dinner"]));
  await page.evaluate(() => {
    const source = AudioBufferSourceNode.prototype;
    const { start } = source;
    source.start = () => {
      source.start = start;
      throw new DOMException("No output device.", "InvalidStateError");
    };
  });
  await app.tap("Dinner");
  await app.sees("Couldn't start the sound.");
  assert.deepEqual(await app.soundNames(), ["Dinner"]);
  await app.tap("Dinner");
  await app.hasPlayed(1);

  await app.home();
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("group-soundboard-audio").onsuccess = ({ target }) => {
          const change = target.result.transaction("bytes", "readwrite");
          change.objectStore("bytes").clear();
          change.oncomplete = () => resolve();
        };
      }),
  );
  await page.getByRole("button", { name: "Family" }).click();
  await app.tap("Dinner");
  await app.sees("Can't play this sound");
  assert.deepEqual(await app.soundNames(), ["Dinner, can't be played"]);
});

test("a sound that arrives before the first tap is not saved up for it", async (t) => {
  const contents = await makeContents(["Dinner", "Hurry"]);
  const friend = await suite.friend(t, contents.board);
  const app = await suite.device(t);
  await app.join(await writeGroupFile(contents));
  await app.sees("2 members");
  await app.playSoundsHere();

  // Playwright's own calls count as taps, so the new tab is read without them.
  const address = app.page.url();
  await app.page.close();
  const page = await app.context.newPage();
  const devtools = await app.context.newCDPSession(page);
  const read = async (expression) =>
    (
      await devtools.send("Runtime.evaluate", {
        expression,
        awaitPromise: true,
      })
    ).result.value;
  const shows = (text) => read(`document.body?.innerText.includes("${text}")`);
  await devtools.send("Page.navigate", { url: address });
  await until(() => shows("blocking sound"));
  await friend.send(contents.board.sounds[0].id);
  await until(() => read("notified.length"));
  await read("new Promise((done) => setTimeout(done, 500))");
  assert.equal(await read("played.length"), 0);

  await page.getByRole("button", { name: "Hurry", exact: true }).click();
  await until(() => read("played.length"));
  await until(async () => !(await shows("blocking sound")));
  assert.equal(await read("played.length"), 1);
});
