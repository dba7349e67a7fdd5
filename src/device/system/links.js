/**
 * links.js
 * Addresses on a phone: the relay built in, and what other apps open us with.
 */

import * as Linking from "expo-linking";
import { Share } from "react-native";

import { normaliseRelay } from "../../../core/wire/relayAddress";

export const builtInRelay = normaliseRelay(process.env.EXPO_PUBLIC_RELAY_URL);

/** Where a group's join page is. A relay serves the website too, unless told apart. */
export const siteFor = (relay) =>
  normaliseRelay(process.env.EXPO_PUBLIC_SITE_URL) ?? relay;

export const phoneAppLink = null;

/** A phone has no reload, so it keeps no link for one. */
export function forgetLink() {}

export const canShareLinks = true;

export const shareLink = (link) => Share.share({ message: link });

/** Calls `onJoinLink(url)` or `onFile(uri)`, for a cold start too. */
export function watchLinks({ onJoinLink, onFile }) {
  function open(url) {
    if (/^(file|content):/.test(url)) onFile(url);
    else if (/\/join\/?([#?]|%23|$)/.test(url)) onJoinLink(url);
  }
  Linking.getInitialURL().then(open);
  const subscription = Linking.addEventListener("url", ({ url }) => open(url));
  return () => subscription.remove();
}
