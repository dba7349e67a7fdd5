/**
 * focus.web.js
 * In a browser the page itself has to look after the focus.
 */

export const hearsArrowKeys = true;

/** Moves keyboards and screen readers to a new screen, unless a field in it has them. */
export function focusScreen(element) {
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}
