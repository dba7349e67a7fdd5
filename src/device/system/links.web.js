/**
 * links.web.js
 * Addresses in a browser. The website hands over a join link's fragment, or
 * `#file=<address>`, in this page's own fragment.
 */

import { findAndroidApp } from "../../../core/wire/downloads";
import { writeJoinFragment } from "../../../core/wire/joinLink";
import { normaliseRelay } from "../../../core/wire/relayAddress";

// The app is one folder below the site, which may be below the origin.
const site = new URL("..", location.href).href.slice(0, -1);

export const builtInRelay = normaliseRelay(site);

export const siteFor = () => site;

const isAndroid = /Android/.test(navigator.userAgent);
// An iPad calls itself a Mac.
const isIos =
  /like Mac OS X|Macintosh/.test(navigator.userAgent) &&
  navigator.maxTouchPoints > 0;

/** Null on a computer, which has no phone app to open. */
export const phoneAppLink =
  isAndroid || isIos
    ? (invitation) => `groupsoundboard://join#${writeJoinFragment(invitation)}`
    : null;

export const findAppToInstall = async () =>
  isAndroid ? findAndroidApp(site, fetch) : null;

export const canShareLinks = "share" in navigator;

export const shareLink = (url) =>
  navigator.share({ url }).catch((error) => {
    // The user closed the sheet.
    if (error.name !== "AbortError") throw error;
  });

/** A fragment may hold a key, so it is taken out of the address bar. */
function takeFragment() {
  const fragment = location.hash.slice(1);
  if (fragment) {
    history.replaceState(history.state, "", location.href.split("#")[0]);
  }
  return fragment;
}

// Taken before navigation starts, which would copy it into its own history.
let firstFragment = takeFragment();
const keepForLater = (fragment) => (firstFragment = fragment);
let onFragment = keepForLater;

// Ahead of navigation's own listener, which would take it for a press of Back.
window.addEventListener("popstate", (event) => {
  if (!location.hash) return;
  event.stopImmediatePropagation();
  onFragment(takeFragment());
});

// Kept for this tab until it has been dealt with, so that a reload opens it again.
const KEPT = "opening";

export const forgetLink = () => sessionStorage.removeItem(KEPT);

export function watchLinks({ onJoinLink, onFile }) {
  function open(fragment) {
    if (!fragment) return;
    sessionStorage.setItem(KEPT, fragment);
    const file = new URLSearchParams(fragment).get("file");
    if (file) onFile(file);
    else onJoinLink(fragment);
  }
  onFragment = open;
  open(firstFragment || sessionStorage.getItem(KEPT));
  firstFragment = "";
  return () => (onFragment = keepForLater);
}
