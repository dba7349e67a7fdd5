/**
 * androidService.js
 * notify-kit's foreground service: one task for each start, and from the
 * background no start without the battery exemption.
 */

import { readFileSync } from "node:fs";
import { join } from "node:path";

const DELIVERED = 3;
const MANIFEST = join(
  __dirname,
  "../../../modules/phone-system/android/src/main/AndroidManifest.xml",
);

export const isReceived = (broadcast) =>
  readFileSync(MANIFEST, "utf8").includes(
    `"android.intent.action.${broadcast}"`,
  );

export const mayStartService = (system, app) =>
  app?.appState === "active" || !system.batteryOptimised || !!system.service;

export function startService(system, app, notification) {
  const channel = system.channels.get(notification.android.channelId);
  if (!channel || channel.deleted) throw new Error("Bad notification");
  if (!system.service) {
    system.service = notification;
    setImmediate(async () => {
      await app.runTask(() => app.handlers.service(notification));
      if (app.alive) system.service = null;
    });
  }
  if (app.appState === "active") return;
  const event = { type: DELIVERED, detail: { notification } };
  setImmediate(() => app.runTask(() => app.handlers.backgroundEvent(event)));
}
