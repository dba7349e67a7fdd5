/**
 * history.js
 * Undo and redo. Projects share what an edit left alone, so a step is small.
 */

export const MAX_STEPS = 500;

export function createHistory(project) {
  return { past: [], present: project, future: [], gesture: null };
}

/**
 * Makes `project` the present. Calls in a row with the same `gesture` key, as
 * from one drag, make one step.
 */
export function record(history, project, { label = "Edit", gesture } = {}) {
  if (project === history.present) return history;
  if (gesture !== undefined && gesture === history.gesture?.key) {
    // A drag that comes back to where it began is no step.
    const returned = project === history.gesture.before.present;
    return returned ? history.gesture.before : { ...history, present: project };
  }
  return {
    past: [...history.past, { project: history.present, label }].slice(
      -MAX_STEPS,
    ),
    present: project,
    future: [],
    gesture:
      gesture === undefined
        ? null
        : { key: gesture, before: endGesture(history) },
  };
}

/** Lets the next edit start a new step, even under the same key. */
export function endGesture(history) {
  return history.gesture ? { ...history, gesture: null } : history;
}

/** Drops the gesture under way as if it had never begun. */
export function cancelGesture(history) {
  return history.gesture?.before ?? history;
}

function travel(history, from, to) {
  const step = history[from].at(-1);
  if (!step) return history;
  return {
    [from]: history[from].slice(0, -1),
    present: step.project,
    [to]: [...history[to], { project: history.present, label: step.label }],
    gesture: null,
  };
}

export const undo = (history) => travel(history, "past", "future");
export const redo = (history) => travel(history, "future", "past");
export const undoLabel = (history) => history.past.at(-1)?.label ?? null;
export const redoLabel = (history) => history.future.at(-1)?.label ?? null;
