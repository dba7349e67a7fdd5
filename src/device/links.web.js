/**
 * links.web.js
 * Addresses in a browser. The website hands over a join link's fragment, or
 * `#file=<address>`, in this page's own fragment.
 */

import { normaliseRelay } from "../../core/relayAddress";

export const builtInRelay = normaliseRelay(location.origin);

export const siteFor = () => location.origin;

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

export function watchLinks({ onJoinLink, onFile }) {
  function open(fragment) {
    const file = new URLSearchParams(fragment).get("file");
    if (file) onFile(file);
    else if (fragment) onJoinLink(fragment);
  }
  // After navigation has dealt with the same change of address.
  const onHashChange = ({ newURL }) => {
    takeFragment();
    setTimeout(open, 0, new URL(newURL).hash.slice(1));
  };
  open(firstFragment);
  firstFragment = "";
  window.addEventListener("hashchange", onHashChange);
  return () => window.removeEventListener("hashchange", onHashChange);
}
