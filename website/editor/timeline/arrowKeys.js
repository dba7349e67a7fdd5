/**
 * arrowKeys.js
 * The arrow keys on a part of the timeline that has the focus.
 */

import { endGesture } from "../store/editorStore.js";

const ARROWS = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/**
 * Props for an element. `onStep(seconds, rows, event)` gets `step` seconds, or
 * ten times that with Shift. Holding a key down is one step of undo.
 */
export default function arrowKeys(step, onStep, otherKeys = {}) {
  return {
    onKeyDown(event) {
      const [across, down] = ARROWS[event.key] ?? [];
      if (across !== undefined)
        onStep(across * step * (event.shiftKey ? 10 : 1), down, event);
      else if (otherKeys[event.key]) otherKeys[event.key](event);
      else return;
      event.preventDefault();
    },
    onKeyUp: (event) => event.key in ARROWS && endGesture(),
  };
}
