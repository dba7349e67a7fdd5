/**
 * notices.js
 * What the editor has to say: news that passes, faults that stay until they
 * are dismissed or overtaken, and the work in progress.
 */

import { create } from "zustand";

const NEWS_MS = 5000;
const MAX_NOTICES = 4;

export const useNotices = create(() => ({ notices: [], tasks: [] }));

// Errors tell of one attempt, unlike a fault that lasts, such as full storage.
let errors = [];
let pastErrors = [];

/** Call at each input: the errors shown so far go once later work succeeds. */
export function noteInput() {
  const { notices } = useNotices.getState();
  errors = errors.filter((error) => notices.includes(error));
  pastErrors = [...errors];
}

const change = (list, update) =>
  useNotices.setState((state) => ({ [list]: update(state[list]) }));

export const dismiss = (notice) =>
  change("notices", (all) => all.filter((other) => other !== notice));

/** `action` is `{label, run}`. News replaces earlier news. */
export function notify(text, { detail, action, fault = false } = {}) {
  const notice = { text, detail, action, fault };
  const stays = (other) => other.fault && other.text !== text;
  change("notices", (all) =>
    [...all.filter(stays), notice].slice(-MAX_NOTICES),
  );
  if (!fault) setTimeout(dismiss, NEWS_MS, notice);
  return notice;
}

/** With a `heading`, the error's own words are given as the cause. */
export function showError(error, heading) {
  const known = error.name === "UserError";
  if (!known) console.error(error);
  const [text, ...cause] = [
    heading ?? (known ? null : "Something went wrong."),
    error.message,
    error.detail,
  ].filter(Boolean);
  errors.push(notify(text, { detail: cause.join(" "), fault: true }));
}

/** Shows `label` while `work` runs, and its error if it fails. */
export async function runTask(label, work, heading) {
  const task = { label };
  const overtaken = pastErrors;
  change("tasks", (all) => [...all, task]);
  try {
    const result = await work();
    overtaken.forEach(dismiss);
    return result;
  } catch (error) {
    showError(error, heading);
  } finally {
    change("tasks", (all) => all.filter((other) => other !== task));
  }
}
