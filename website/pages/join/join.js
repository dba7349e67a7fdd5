/**
 * join.js
 * Shows the invitation in the link's fragment, or what is wrong with the link.
 */

import {
  readJoinLink,
  writeJoinFragment,
} from "../../../core/wire/joinLink.js";
import { relayHost } from "../../../core/wire/relayAddress.js";

const element = (id) => document.getElementById(id);

function showInvitation(invitation) {
  const fragment = writeJoinFragment(invitation);
  element("emoji").textContent = invitation.emoji;
  element("name").textContent = invitation.name;
  element("relay").hidden =
    `${invitation.relay}/` === new URL("..", location.href).href;
  element("relay-host").textContent = relayHost(invitation.relay);
  element("in-browser").href = `../app/#${fragment}`;
  element("in-app").href = `groupsoundboard://join#${fragment}`;
  element("invitation").hidden = false;
}

function showProblem({ message, detail }) {
  element("problem-title").textContent = message;
  element("problem-detail").textContent = detail ?? "";
  element("problem").hidden = false;
}

function show() {
  element("invitation").hidden = true;
  element("problem").hidden = true;
  try {
    showInvitation(readJoinLink(location.hash));
  } catch (error) {
    showProblem(error);
  }
}

show();
// A second link, opened in the same tab, changes only the fragment.
addEventListener("hashchange", show);
