/**
 * keys.web.js
 * Key presses that no field, dialog or browser shortcut has a use for.
 */

// A page cannot see a keyboard, but one comes with a mouse.
export const hasKeyboard = matchMedia("(any-hover: hover)").matches;

/** `listener({key, shift, typing})` says whether it used the key. Gives the way to stop. */
export function watchKeys(listener) {
  function onKeyDown(event) {
    const { target, code, shiftKey: shift } = event;
    if (event.repeat || event.isComposing) return;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector("[aria-modal]")) return;
    // With Shift, or on some layouts without it, a digit's key gives a symbol.
    const key = /^Digit(\d)$/.exec(code)?.[1] ?? event.key?.toUpperCase();
    const typing = target.matches("input, textarea");
    if (listener({ key, shift, typing })) event.preventDefault();
  }
  // Fields keep their keys from bubbling.
  addEventListener("keydown", onKeyDown, { capture: true });
  return () => removeEventListener("keydown", onKeyDown, { capture: true });
}
