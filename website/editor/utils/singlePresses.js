/**
 * singlePresses.js
 * A double tap on a button is one action. Its second half counts only on the
 * same button, unchanged, and only if the first started no work: Undo and Zoom
 * repeat, Export does not, and nothing that Stop uncovers is hit.
 */

import { useNotices } from "../store/notices.js";

const DOUBLE_MS = 400;
const DOUBLE_PIXELS = 24;

const taskList = () => useNotices.getState().tasks;
const faceOf = (button) => `${button.ariaLabel} ${button.textContent}`;

export default function singlePresses() {
  let first = null;
  let second = null;

  function isSecondHalf({ target, timeStamp, clientX, clientY }) {
    if (!first || timeStamp - first.timeStamp > DOUBLE_MS) return false;
    if (Math.hypot(clientX - first.x, clientY - first.y) > DOUBLE_PIXELS)
      return false;
    const { button, face, startedWork } = first;
    return startedWork || !button.contains(target) || faceOf(button) !== face;
  }

  function onPointerDown(press) {
    second = isSecondHalf(press) ? press.pointerType : null;
    if (second) press.stopPropagation();
  }

  function onClick(click) {
    // A mouse counts its own double clicks, and a key's click has no count.
    if (second && click.detail > (second === "mouse" ? 1 : 0)) {
      click.preventDefault();
      return click.stopPropagation();
    }
    const button = click.detail > 0 && click.target.closest("button");
    const { timeStamp, clientX: x, clientY: y } = click;
    first = button && {
      button,
      face: faceOf(button),
      tasks: taskList(),
      timeStamp,
      x,
      y,
    };
  }

  // By now the button's own handler, and any form that it submits, have run.
  function noteWork() {
    if (first) first.startedWork ||= taskList() !== first.tasks;
  }

  addEventListener("pointerdown", onPointerDown, { capture: true });
  addEventListener("click", onClick, { capture: true });
  addEventListener("click", noteWork);
  addEventListener("submit", noteWork);
}
