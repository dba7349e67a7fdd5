import assert from "node:assert/strict";
import { test } from "node:test";

import { readGroupFile } from "../../core/file/groupFile.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertAccessible } from "../support/browser.js";

const suite = appSuite();

/** A device on the Board of a shared demo group, and a way to send it a sound. */
async function sharedBoard(t, { beforeLoad, ...options } = {}) {
  const app = await suite.device(t, options);
  if (beforeLoad) {
    await app.page.addInitScript(beforeLoad);
    await app.home();
  }
  await app.addDemoGroup();
  const { board } = await readGroupFile(await app.shareFile());
  const friend = await suite.friend(t, board);
  await app.sees("Hold to send");
  return { app, board, send: () => friend.send(board.sounds[0].id) };
}

async function openChecks(app) {
  await app.page.getByRole("button", { name: "Can I be reached?" }).click();
}

test("quiet hours that are set in Settings silence a sound, and the checks say so", async (t) => {
  const { app, board, send } = await sharedBoard(t, {
    locale: "en-GB",
    timezoneId: "UTC",
  });
  await app.playSoundsHere();
  await app.home();
  await app.press("Settings");
  await app.role("switch", "Quiet hours").click();
  const hourFromNow = (hours) =>
    String((new Date().getUTCHours() + hours) % 24).padStart(2, "0");
  const [from, to] = [hourFromNow(23), hourFromNow(2)];
  for (const [end, hour] of [
    [/^From/, from],
    [/^Until/, to],
  ]) {
    await app.page.getByRole("button", { name: end }).click();
    await app.role("radio", hour).click();
    await app.role("radio", ":45").click();
    await assertAccessible(app.page);
    await app.press("Set");
    await app.button("Set").waitFor({ state: "detached" });
  }
  await openChecks(app);
  await app.sees(RegExp(`Quiet hours until 0?${Number(to)}:45`));

  await send();
  const [notification] = await until(async () => {
    const all = await app.notified();
    return all.length > 0 && all;
  });
  assert.match(notification.body, RegExp(board.sounds[0].label));
  assert.equal(notification.silent, true);
  assert.deepEqual(await app.played(), []);
});

test("the checks follow the connection, and raise a real test notification", async (t) => {
  const { app } = await sharedBoard(t);
  await app.home();
  await app.press("Settings");
  await openChecks(app);
  await app.sees("Sounds reach you only while this page is open.");
  await app.press("Raise a test notification");
  await app.sees("Test raised");
  assert.equal((await app.notified()).length, 1);

  await app.context.setOffline(true);
  await app.sees("Not right now");
});

test("the screen stays awake only while asked to and playing here", async (t) => {
  const { app } = await sharedBoard(t, {
    beforeLoad: () => {
      window.locks = 0;
      navigator.wakeLock.request = async () => {
        window.locks++;
        return { release: async () => window.locks-- };
      };
    },
  });
  const locks = (count) =>
    app.page.waitForFunction((count) => window.locks === count, count);
  await app.playSoundsHere();
  await locks(0);
  await app.role("switch", "Keep the screen awake").click();
  await locks(1);
  await app.role("switch", "Play sounds here").click();
  await locks(0);
});

test("where a page may not notify, as in Chrome on Android, a worker does, and a tap opens the Board", async (t) => {
  const { app, board, send } = await sharedBoard(t, {
    beforeLoad: () => {
      window.Notification = new Proxy(window.Notification, {
        construct() {
          throw new TypeError("Illegal constructor.");
        },
      });
      const { prototype } = ServiceWorkerRegistration;
      const { showNotification } = prototype;
      prototype.showNotification = async function (...args) {
        await showNotification.apply(this, args);
        window.shown = true;
      };
    },
  });
  await app.back();
  const starting = app.context.waitForEvent("serviceworker");
  await send();
  const worker = await starting;
  // Polling the list instead can lose a notification that is just being shown.
  await app.page.waitForFunction(() => window.shown);
  const title = await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new self.NotificationEvent("notificationclick", {
      notification,
    });
    // Only a real tap may extend the event or focus a tab.
    tap.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(tap);
    return notification.title;
  });

  assert.equal(title, `${board.emoji} ${board.name}`);
  await app.onBoard();
});
