/**
 * revisions.js
 * The highest revision that this browser has written of each group, so that a
 * later save wins even if it began from an older file. It keeps no topic.
 */

import { fingerprint } from "../../../core/identity.js";

const inThisTab = new Map();

const keyOf = ({ topicId }) => `sound-editor-revision-${fingerprint(topicId)}`;

export function lastRevision(board) {
  const key = keyOf(board);
  const here = inThisTab.get(key) ?? 0;
  try {
    return Math.max(here, Number(localStorage.getItem(key)) || 0);
  } catch {
    return here;
  }
}

export function noteRevision(board) {
  const revision = Math.max(board.revision, lastRevision(board));
  inThisTab.set(keyOf(board), revision);
  try {
    localStorage.setItem(keyOf(board), revision);
  } catch {
    // Storage is blocked or full, which autosave reports.
  }
}
