/**
 * join.js
 * Hands a whole invitation to the app, or says what is wrong with the link.
 */

import {
  readJoinLink,
  writeJoinFragment,
} from "../../../core/wire/joinLink.js";

const element = (id) => document.getElementById(id);

function open() {
  try {
    const fragment = writeJoinFragment(readJoinLink(location.hash));
    location.replace(`../app/#${fragment}`);
  } catch ({ message, detail }) {
    element("problem-title").textContent = message;
    element("problem-detail").textContent = detail ?? "";
    element("problem").hidden = false;
  }
}

open();
// A second link, opened in the same tab, changes only the fragment.
addEventListener("hashchange", open);
