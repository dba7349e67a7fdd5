/**
 * createProcess.js
 * One run of the app. In the background its timers stand still unless a task
 * is pending, and once killed it does nothing more.
 */

import { EventEmitter } from "node:events";
import Socket from "ws";

const never = new Promise(() => {});

function deafen(socket) {
  socket.removeAllListeners("message").removeAllListeners("close");
  socket.removeAllListeners("error").on("error", () => {});
}

export default function createProcess({
  appState = "active",
  url = null,
  sharedUri = null,
} = {}) {
  const timers = new Map();
  const overdue = new Set();
  const sockets = new Set();
  const delays = new WeakMap();
  let pendingTasks = 0;
  let heldFromMs = Infinity;

  const mayRunTimers = () => process.appState === "active" || pendingTasks > 0;

  function fire(timer) {
    if (!mayRunTimers()) return overdue.add(timer);
    const callback = timers.get(timer);
    overdue.delete(timer);
    timers.delete(timer);
    callback?.();
  }

  const process = {
    alive: true,
    hasActivity: appState === "active",
    appState,
    url,
    sharedUri,
    events: new EventEmitter(),
    // What the app has registered with libraries, for the system to call.
    handlers: {},
    requests: [],

    listen(event, listener) {
      process.events.on(event, listener);
      return { remove: () => process.events.off(event, listener) };
    },

    setAppState(next) {
      process.appState = next;
      if (next === "active") process.hasActivity = true;
      process.events.emit("change", next);
      [...overdue].forEach(fire);
    },

    async runTask(task) {
      pendingTasks++;
      [...overdue].forEach(fire);
      try {
        return await task();
      } finally {
        pendingTasks--;
      }
    },

    /** Timers of `ms` or more no longer run out by themselves. */
    holdTimers: (ms) => (heldFromMs = ms),

    /** Runs out the timers that were set for just `ms`. */
    expire(ms) {
      for (const timer of [...timers.keys()]) {
        if (delays.get(timer) !== ms) continue;
        clearTimeout(timer);
        fire(timer);
      }
    },

    /** As on leaving Wi-Fi: the sockets are dead, and the app is not told. */
    loseSockets() {
      for (const socket of sockets) {
        deafen(socket);
        socket.terminate();
      }
      sockets.clear();
    },

    kill() {
      process.alive = false;
      process.events.removeAllListeners();
      [...timers.keys()].forEach(clearTimeout);
      timers.clear();
      process.loseSockets();
    },

    globals: {
      setTimeout(callback, ms) {
        if (!process.alive) return undefined;
        const timer = setTimeout(() => ms >= heldFromMs || fire(timer), ms);
        delays.set(timer, ms);
        timers.set(timer, callback);
        return timer;
      },
      clearTimeout(timer) {
        clearTimeout(timer);
        timers.delete(timer);
      },
      async fetch(address, options) {
        if (!process.alive) return never;
        process.requests.push({ url: address, ...options });
        const response = await fetch(address, options);
        return process.alive ? response : never;
      },
      WebSocket: function WebSocket(address) {
        if (!process.alive) return { close() {} };
        process.requests.push({ url: address });
        const socket = new Socket(address);
        sockets.add(socket);
        return socket;
      },
    },
  };
  return process;
}
