/**
 * links.js
 * Addresses on a phone: the relay built in, and what other apps open us with.
 */

import * as Linking from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform, Share } from "react-native";

import { normaliseRelay } from "../../../core/wire/relayAddress";

export const builtInRelay = normaliseRelay(process.env.EXPO_PUBLIC_RELAY_URL);

/** Where a group's join page is. A relay serves the website too, unless told apart. */
export const siteFor = (relay) =>
  normaliseRelay(process.env.EXPO_PUBLIC_SITE_URL) ?? relay;

export const phoneAppLink = null;

export const findAppToInstall = async () => null;

/** A phone has no reload, so it keeps no link for one. */
export function forgetLink() {}

export const canShareLinks = true;

export const shareLink = (link) => Share.share({ message: link });

/** The file from Android's share sheet, once. An iPhone's sheet opens it by its URI. */
function takeSharedFile() {
  if (Platform.OS !== "android") return null;
  const [payload] = getSharedPayloads();
  if (payload) clearSharedPayloads();
  // Any app can name a `file://` path, even one among our own private files.
  return payload?.value.startsWith("content:") ? payload.value : null;
}

/** Calls `onJoinLink(url)` or `onFile(uri)`, for a cold start too. */
export function watchLinks({ onJoinLink, onFile }) {
  function open(openedWith) {
    // A share that comes before the screens are up brings no URL.
    const url = takeSharedFile() ?? openedWith;
    if (/^(file|content):/.test(url)) onFile(url);
    else if (/\/join\/?([#?]|%23|$)/.test(url)) onJoinLink(url);
  }
  Linking.getInitialURL().then(open);
  const subscription = Linking.addEventListener("url", ({ url }) => open(url));
  return () => subscription.remove();
}
