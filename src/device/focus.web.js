/**
 * focus.web.js
 * Moves keyboards and screen readers to a new screen, unless a field in it has taken them.
 */

export function focusScreen(element) {
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}
