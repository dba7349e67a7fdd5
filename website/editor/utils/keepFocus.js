/**
 * keepFocus.js
 * When the control that the keyboard is on goes away, moves the focus to the
 * nearest place that is left, so that nobody has to tab in from the top again.
 */

const TIMELINE = [
  "[aria-roledescription=clip][aria-pressed=true]",
  "[data-tool]",
];
const PANEL = "[role=tabpanel]";
const WELCOME = "[data-empty=true] button";

/** Gives the way to stop. */
export default function keepFocus() {
  const listening = new AbortController();
  const on = (type, handle) =>
    addEventListener(type, handle, { signal: listening.signal, capture: true });
  let byKeyboard = false;
  let last = null;
  let inPanel = false;

  function rescue() {
    if (!last || (last.isConnected && !last.disabled)) return;
    // After a click, the browser itself tabs on from where it was.
    if (!byKeyboard) return void (last = null);
    if (![document.body, last].includes(document.activeElement)) return;
    const lost = last;
    const places = inPanel ? [PANEL, ...TIMELINE] : TIMELINE;
    // A place that is not yet on the page gets its turn at the next change.
    for (const place of ["dialog[open]", ...places, WELCOME]) {
      document.querySelector(place)?.focus({ preventScroll: true });
      if (last !== lost) return;
    }
  }

  on("keydown", () => (byKeyboard = true));
  on("pointerdown", () => (byKeyboard = false));
  on("focusin", ({ target }) => {
    last = target;
    // A dialog counts as part of wherever it was opened from.
    if (!target.closest("dialog")) inPanel = Boolean(target.closest("aside"));
  });
  const observer = new MutationObserver(rescue);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["disabled"],
  });
  return () => {
    listening.abort();
    observer.disconnect();
  };
}
