/**
 * react-native-notify-kit.js
 * The real validators, over Android's rules: a channel's sound is fixed, a
 * deleted channel comes back as it was, and a channel needs its group.
 */

import validateChannel from "react-native-notify-kit/dist/validators/validateAndroidChannel.js";
import validateGroup from "react-native-notify-kit/dist/validators/validateAndroidChannelGroup.js";
import validateNotification from "react-native-notify-kit/dist/validators/validateNotification.js";
import validateTrigger from "react-native-notify-kit/dist/validators/validateTrigger.js";
import { mayStartService, startService } from "../support/androidService";
import app from "../support/appProcess";
import { isAndroid, removeFromTray, system } from "../support/system";

export * from "react-native-notify-kit/dist/types/Notification.js";
export * from "react-native-notify-kit/dist/types/NotificationAndroid.js";
export * from "react-native-notify-kit/dist/types/Trigger.js";

if (!isAndroid) throw new Error("notify-kit is not linked on iOS");

const { channels, channelGroups, triggers } = system;

async function deleteChannel(id) {
  if (system.service?.android.channelId === id) {
    throw new Error("Not allowed to delete a foreground service's channel");
  }
  if (channels.has(id)) channels.get(id).deleted = true;
  removeFromTray(({ trigger }) => trigger?.channelId === id);
}

const getChannels = async () =>
  [...channels.values()]
    .filter(({ deleted }) => !deleted)
    .map((channel) => ({ ...channel, soundURI: channel.sound }));

export default {
  getChannels,
  deleteChannel,
  getChannelGroups: async () => [...channelGroups.values()],

  async createChannel(options) {
    const channel = validateChannel(options);
    const { id, name, groupId } = channel;
    if (groupId && !channelGroups.has(groupId)) {
      throw new Error("NotificationChannelGroup doesn't exist");
    }
    channels.set(id, {
      ...(channels.get(id) ?? channel),
      name,
      deleted: false,
    });
    return id;
  },

  async createChannelGroup(group) {
    const { blocked } = channelGroups.get(group.id) ?? {};
    channelGroups.set(group.id, { ...validateGroup(group), blocked });
    return group.id;
  },

  async deleteChannelGroup(id) {
    channelGroups.delete(id);
    for (const channel of await getChannels()) {
      if (channel.groupId === id) await deleteChannel(channel.id);
    }
  },

  async displayNotification(options) {
    const notification = validateNotification(options);
    if (!app.alive) return;
    if (!mayStartService(system, app)) {
      throw new Error("ForegroundServiceStartNotAllowedException");
    }
    startService(system, app, notification);
  },

  async stopForegroundService() {
    if (app.alive) system.service = null;
  },

  async createTriggerNotification(notification, trigger) {
    validateTrigger(trigger);
    triggers.set(notification.id, validateNotification(notification));
  },

  async cancelTriggerNotification(id) {
    triggers.delete(id);
  },

  registerForegroundService(task) {
    app.handlers.service = task;
  },

  onBackgroundEvent(handler) {
    app.handlers.backgroundEvent = handler;
  },

  isBatteryOptimizationEnabled: async () => system.batteryOptimised,

  async openBatteryOptimizationSettings() {
    system.settingsOpened.push("battery");
  },
};
