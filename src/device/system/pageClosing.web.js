/**
 * pageClosing.web.js
 * Has the browser ask before the tab is closed or reloaded.
 */

/** Gives the way to stop asking. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
