/**
 * editor.js
 * Drives the web editor as a person would, by roles and names.
 */

import assert from "node:assert/strict";

import { AppTab, until } from "../../support/app.js";
import { DESKTOP, PHONE } from "../../support/browser.js";
import { decode } from "../../support/ffmpeg.js";

/** Runs in the page: notes each sound that is started. */
function watchSpeakers() {
  window.played = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (when, offset, seconds) {
    start.call(this, when, offset, seconds);
    const at = performance.timeOrigin + performance.now();
    const { buffer, loop } = this;
    window.played.push({
      at,
      when,
      offset,
      seconds,
      loop,
      length: buffer.length,
    });
    window.lastBuffer = buffer;
  };
}

const secondsIn = (text) =>
  [...text.matchAll(/(\d+):(\d\d\.\d\d)/g)].map(
    ([, minutes, seconds]) => 60 * minutes + Number(seconds),
  );

export class EditorTab extends AppTab {
  clips = this.page.locator("[aria-roledescription=clip]");
  keys = async (...all) => {
    for (const key of all) await this.page.keyboard.press(key);
  };

  /** Until the welcome is up, or the timeline with its clips, or a phone's steps. */
  ready = () =>
    this.role("group", "Clips")
      .or(this.role("navigation", "Steps"))
      .or(
        this.button("Add audio").and(this.page.locator("[data-empty=true] *")),
      )
      .waitFor();

  async home(hash = "") {
    await this.page.goto(`${this.url}/editor/${hash}`);
    await this.ready();
  }

  async reload() {
    await this.page.reload();
    await this.ready();
  }

  async newTab() {
    const tab = new EditorTab(await this.context.newPage(), this);
    await tab.home();
    return tab;
  }

  /** `files` is a path, or bytes by name. */
  async pick(files) {
    const choosing = this.page.waitForEvent("filechooser");
    await this.press("Add audio");
    await (
      await choosing
    ).setFiles(
      typeof files === "string"
        ? files
        : Object.entries(files).map(([name, bytes]) => ({
            name,
            mimeType: "application/octet-stream",
            buffer: Buffer.from(bytes),
          })),
    );
  }

  /** Picks audio files, and waits for their clips. */
  async add(files) {
    const before = await this.clips.count();
    await this.pick(files);
    await this.hasClips(before + Object.keys(files).length);
  }

  hasClips = (count) => until(async () => (await this.clips.count()) === count);
  openPanel = (name) => this.role("tab", name).click();
  saved = () =>
    this.page.getByRole("banner").getByText("Saved", { exact: true }).waitFor();
  fault = (text) =>
    this.page.getByRole("alert").filter({ hasText: text }).waitFor();

  async choose(menu, item) {
    await this.press(menu);
    await this.page.getByRole("menu").getByText(item, { exact: true }).click();
  }

  async record(seconds) {
    const before = await this.clips.count();
    await this.press("Record");
    await this.hasRecorded(seconds);
    await this.press("Stop");
    await this.hasClips(before + 1);
  }

  hasRecorded = (seconds) =>
    until(
      async () =>
        (await this.role("timer", "Recorded").textContent()).slice(2) >=
        seconds,
    );

  /** The playhead, in seconds. */
  position = async () =>
    secondsIn(await this.role("timer", "Position").textContent())[0];

  /** Each clip as `{name, start, end}`, in the order of their starts. */
  async timeline() {
    const names = await this.clips.evaluateAll((all) =>
      all.map((one) => one.ariaLabel),
    );
    return names
      .map((name) => ({
        name,
        start: secondsIn(name)[0],
        end: secondsIn(name)[1],
      }))
      .sort((a, b) => a.start - b.start);
  }

  spans = async () =>
    (await this.timeline()).map(({ start, end }) => [start, end]);

  /** `[start, end]`, as shown beside the play button. */
  exportTimes = async () =>
    secondsIn(await this.text(/^Export \d/).textContent());

  /** The exported sound, decoded by ffmpeg. */
  exported = async (format = "MP3") =>
    decode(await this.download(`Export ${format}`));

  /** Types a value into the field beside a slider. */
  async setValue(name, value) {
    await this.role("textbox", `${name} value`).fill(String(value));
    await this.keys("Enter");
    await this.role("textbox", `${name} value`).blur();
  }

  /** Drags with the mouse, or one finger, from a share of the way across `locator`. */
  async drag(locator, { dx = 0, dy = 0, from = 0.5, beforeLifting }) {
    const box = await locator.boundingBox();
    const [x, y] = [box.x + box.width * from, box.y + box.height / 2];
    const path = [1, 2, 3, 4, 5, 6].map((step) => ({
      x: x + (dx * step) / 6,
      y: y + (dy * step) / 6,
    }));
    if (this.touch)
      return this.touchPath([[{ x, y }], ...path.map((point) => [point])]);
    const { mouse } = this.page;
    await mouse.move(x, y);
    await mouse.down();
    for (const point of path) await mouse.move(point.x, point.y);
    await beforeLifting?.();
    await mouse.up();
  }

  /** Each item is where all the fingers are. */
  async touchPath([first, ...rest]) {
    this.devtools ??= await this.context.newCDPSession(this.page);
    const send = (type, touchPoints) =>
      this.devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", first);
    for (const fingers of rest) await send("touchMove", fingers);
    await send("touchEnd", []);
  }

  /** How wide a second is, going by the first clip, which must be all in view. */
  async secondPixels() {
    const [start, end] = secondsIn(
      await this.clips.first().getAttribute("aria-label"),
    );
    return (await this.clips.first().boundingBox()).width / (end - start);
  }
}

/** The editor in a browser profile of its own. Other options go to the context. */
export async function openEditor(
  browser,
  url,
  { touch = false, hash, prepare, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: touch ? PHONE : DESKTOP,
    hasTouch: touch,
    isMobile: touch,
    permissions: ["microphone"],
    serviceWorkers: "block",
    ...options,
  });
  await context.addInitScript(watchSpeakers);
  const tab = new EditorTab(await context.newPage(), { url, touch });
  tab.page.on("console", (message) => {
    // Going offline fails requests on purpose.
    const broken =
      message.type() === "error" && !message.text().includes("net::ERR");
    if (broken) tab.errors.push(message.text());
  });
  await prepare?.(tab);
  await tab.home(hash);
  return tab;
}

/** An editor for one test of an `appSuite`. The test fails if its page threw. */
export async function editorFor(t, suite, options) {
  const tab = await openEditor(suite.browser, suite.site.url, options);
  t.after(async () => {
    await tab.close();
    assert.deepEqual(tab.errors, []);
  });
  return tab;
}
