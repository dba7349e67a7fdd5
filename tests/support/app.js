/**
 * app.js
 * Drives the app's web build as a person would, by roles and names.
 */

import { readFile } from "node:fs/promises";

import { HOLD_MS } from "../../core/limits.js";
import { PATIENCE_MS, until } from "../relay/support/until.js";
import { PHONE } from "./browser.js";

export { until };

/** Runs in the page: notes each sound that starts, and each notification raised. */
function watchOutput() {
  window.played = [];
  window.notified = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...args) {
    const at = performance.timeOrigin + performance.now();
    if (window.soundsRepeat) this.loop = true;
    start.apply(this, args);
    const samples = this.buffer.getChannelData(0);
    let energy = 0;
    for (let i = 0; i < samples.length; i += 64) energy += samples[i] ** 2;
    window.played.push({ at, sound: `${samples.length}:${energy.toFixed(3)}` });
  };
  window.Notification = new Proxy(window.Notification, {
    construct(Original, [title, options]) {
      window.notified.push({ title, ...options });
      return new Original(title, options);
    },
  });
}

/** One tab of the app. `errors` and `requests` collect what its page does. */
export class AppTab {
  errors = [];
  requests = [];

  constructor(page, { url, touch }) {
    Object.assign(this, { page, url, touch, context: page.context() });
    page.setDefaultTimeout(PATIENCE_MS);
    page.on("pageerror", (error) => this.errors.push(error.message));
    page.on("request", (request) => this.requests.push(request));
  }

  role = (role, name) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role("button", name);
  press = (name) => this.button(name).click();
  text = (text) => this.page.getByText(text).filter({ visible: true }).first();
  sees = (text) => this.text(text).waitFor();
  back = () => this.press("Back");
  sends = () => this.requests.filter((one) => one.url().endsWith("/v1/send"));
  notified = () => this.page.evaluate(() => window.notified);

  /** Each is `{at, sound}`; equal audio gives an equal `sound`. */
  played = () => this.page.evaluate(() => window.played);

  async hasPlayed(count) {
    await until(async () => (await this.played()).length >= count);
    return this.played();
  }

  /** From now on a sound ends only when it is stopped. */
  repeatSounds = () => this.page.evaluate(() => (window.soundsRepeat = true));

  /** Countdowns and toasts that begin from now on last until `startClock`. */
  async stopClock() {
    const { clock } = this.page;
    const now = await this.page.evaluate(() => Date.now());
    // Fixed first, since a running clock would have passed `now` already.
    await clock.setFixedTime(now);
    await clock.pauseAt(now);
    await clock.setSystemTime(now);
    this.clockIsStopped = true;
  }

  async startClock() {
    await this.page.clock.resume();
    this.clockIsStopped = false;
  }

  /** Goes by the page's own timers, so that all those due sooner have run. */
  passTime = (ms) =>
    this.clockIsStopped
      ? this.page.clock.runFor(ms)
      : this.page.evaluate(
          (ms) => new Promise((done) => setTimeout(done, ms)),
          ms,
        );

  async home() {
    await this.page.goto(`${this.url}/app/`);
    await this.button("Create group").waitFor();
  }

  onBoard = () => this.button("Add sound").waitFor();

  async openGroup(name) {
    await this.home();
    await this.page.getByRole("button", { name }).first().click();
    await this.onBoard();
  }

  async createGroup(name) {
    await this.press("Create group");
    await this.role("textbox", "Group name").fill(name);
    await this.press("Save");
    await this.onBoard();
  }

  async addDemoGroup() {
    await this.press("Add demo group");
    await this.onBoard();
  }

  /** From Groups, to the Import screen. */
  async pickFile(bytes, name = "group.bingbong") {
    const choosing = this.page.waitForEvent("filechooser");
    await this.press("Import file");
    const file = {
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(bytes),
    };
    await (await choosing).setFiles(file);
  }

  /** From Groups, to the new group's Board. With `byFileOnly`, nothing is swapped directly. */
  async join(bytes, { byFileOnly = false } = {}) {
    await this.pickFile(bytes);
    if (byFileOnly) await this.toggleSwapping();
    await this.press("Join as new group");
    await this.onBoard();
  }

  /** From a Board and back to it. */
  async joinLink() {
    await this.press("Share");
    const link = await this.text(/\/join#/).innerText();
    await this.back();
    await this.onBoard();
    return link;
  }

  async joinByLink(link) {
    await this.page.goto(`${this.url}/app/${new URL(link).hash}`);
    await this.press("Join as new group");
    await this.onBoard();
  }

  toggleSwapping = () => this.role("switch", "Swap sounds directly").click();

  hasSounds = (names) =>
    until(
      async () => (await this.soundNames()).join() === names.join(),
      `the sounds ${names}`,
    );

  async download(name) {
    const downloading = this.page.waitForEvent("download");
    await this.page.getByRole("button", { name }).click();
    return new Uint8Array(await readFile(await (await downloading).path()));
  }

  /** From a Board and back to it. Gives the file's bytes. */
  async shareFile() {
    await this.press("Share");
    const bytes = await this.download("Share file");
    await this.back();
    await this.onBoard();
    return bytes;
  }

  /** Opens the Board's notice line, to all its notices in full. */
  openNotices = () =>
    this.page.getByRole("button", { name: "Notices:" }).click();

  async playSoundsHere() {
    await this.role("switch", "Play sounds here").click();
    await this.role("switch", "Keep the screen awake").waitFor();
  }

  /** The names of the Board's sound buttons, in order, whether or not they are new. */
  soundNames = () =>
    this.page
      .getByTestId("sound")
      .filter({ visible: true })
      .evaluateAll((all) =>
        all.map((one) => one.ariaLabel.replace(/, New( from [^,]+)?/, "")),
      );

  /** Puts a finger or the mouse down on a control. Gives `{move(dx, dy), lift()}`. */
  async touchDown(name) {
    const { page } = this;
    await this.button(name).click({ trial: true });
    const box = await this.button(name).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (!this.touch) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      return {
        move: (dx, dy) => page.mouse.move(x + dx, y + dy, { steps: 4 }),
        lift: () => page.mouse.up(),
      };
    }
    this.devtools ??= await this.context.newCDPSession(page);
    const send = (type, touchPoints) =>
      this.devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", [{ x, y }]);
    return {
      move: (dx, dy) => send("touchMove", [{ x: x + dx, y: y + dy }]),
      lift: () => send("touchEnd", []),
    };
  }

  tap = (name) => (this.touch ? this.button(name).tap() : this.press(name));

  async hold(name, ms = HOLD_MS + 100) {
    const finger = await this.touchDown(name);
    await this.passTime(ms);
    await finger.lift();
  }

  countdownOver = () =>
    this.page.getByRole("timer").waitFor({ state: "detached" });

  async newTab() {
    const tab = new AppTab(await this.context.newPage(), this);
    await tab.home();
    return tab;
  }

  close = () => this.context.close();
}

/** A device: its own browser profile, on Groups unless it `isNew`. Other options go to the context. */
export async function openApp(
  browser,
  url,
  { touch = false, isNew = false, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    hasTouch: touch,
    permissions: ["notifications", "microphone"],
    ...options,
  });
  await context.addInitScript(watchOutput);
  const tab = new AppTab(await context.newPage(), { url, touch });
  if (isNew) return tab;
  await tab.home();
  await tab.press("Skip");
  await tab.button("Skip").waitFor({ state: "detached" });
  return tab;
}
