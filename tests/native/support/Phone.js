/**
 * Phone.js
 * A phone with the app installed: what its owner and its system can do to it.
 */

import { readGroupFile } from "../../../core/file/groupFile";
import { isReceived, mayStartService, startService } from "./androidService";
import createProcess from "./createProcess";
import launch from "./launch";
import { isAndroid } from "./system";
import { until } from "./until";

const phones = new Set();
afterEach(() => {
  phones.forEach((phone) => phone.kill());
  phones.clear();
});

export default class Phone {
  /** `parts` is all that outlives the app's process (phoneState.js). */
  constructor(parts = new Map()) {
    this.parts = parts;
    phones.add(this);
  }

  get system() {
    return this.parts.get("system");
  }

  get disk() {
    return this.parts.get("disk");
  }

  /** The first line of every notification so far. The others repeat earlier ones. */
  get shown() {
    return this.system.posted.map(
      ({ request }) => request.content.body.split("\n")[0],
    );
  }

  get requests() {
    return this.process.requests;
  }

  launch({ screen = false, ...options } = {}) {
    this.kill();
    this.process = createProcess(options);
    this.app = launch(this.parts, this.process, { screen });
    return this.app;
  }

  /** Starts the app as its root component would, and mounts nothing. */
  async open() {
    await this.launch().startApp();
    await this.settled();
    return this;
  }

  /** Waits until the backlog is shown, and the system's sounds are in step. */
  async settled() {
    const { app } = this;
    await app.whenCaughtUp();
    await app.whenNotificationsSettled();
    await new Promise(setImmediate);
  }

  /** Gives the new group's ID. */
  async join(file) {
    const groupId = await this.app.joinAsNewGroup(await readGroupFile(file));
    await until(() => this.app.getGroup(groupId).registration);
    await this.settled();
    return groupId;
  }

  async hasShown(count) {
    await until(() => this.shown.length >= count);
    await this.settled();
  }

  leaveApp() {
    this.process.setAppState("background");
  }

  returnToApp() {
    this.process.setAppState("active");
  }

  /** Android destroys the activity, and the service keeps the process alive. */
  swipeAway() {
    this.leaveApp();
    this.process.hasActivity = false;
    if (!this.system.service) this.kill();
  }

  kill() {
    this.process?.kill();
    if (this.system) this.system.service = null;
  }

  reboot() {
    this.system.tray = [];
    this.restartWith("BOOT_COMPLETED");
  }

  update() {
    this.restartWith("MY_PACKAGE_REPLACED");
  }

  /** During these broadcasts Android lets a service start with no battery exemption. */
  restartWith(broadcast) {
    this.kill();
    const [service] = this.system.triggers.values();
    if (!service || !isReceived(broadcast)) return;
    this.launch({ appState: "background" });
    startService(this.system, this.process, service);
  }

  /** What the system does for the app every quarter of an hour, at best. */
  async grantTime() {
    const { system } = this;
    if (isAndroid) {
      for (const notification of system.triggers.values()) {
        if (!mayStartService(system, this.process.alive && this.process))
          return;
        if (!this.process.alive) this.launch({ appState: "background" });
        startService(system, this.process, notification);
      }
      return;
    }
    // JavaScript starts with the scene, which a launch in the background lacks.
    if (!this.process.alive) return;
    for (const name of system.backgroundTasks.keys()) {
      await this.process.runTask(this.process.handlers[name]);
    }
  }

  changeNetwork(network) {
    this.process.loseSockets();
    Object.assign(this.parts.get("network"), network);
    this.process.events.emit("network");
  }

  /** Taps the newest notification, whether or not the app is running. */
  tapNotification() {
    this.system.lastTap = { notification: this.system.tray.pop() };
    this.process.events.emit("tap", this.system.lastTap);
  }
}
