/**
 * useNow.js
 * The time, with a new render whenever what a component shows of it is due to change.
 */

import { useEffect, useReducer } from "react";

/** `nextChange(now)` gives the next moment that matters, or nothing. */
export default function useNow(nextChange) {
  const [renders, render] = useReducer((count) => count + 1, 0);
  const now = Date.now();
  const due = nextChange(now);
  useEffect(() => {
    if (!(due > 0 && Number.isFinite(due))) return;
    const timer = setTimeout(render, due - Date.now());
    return () => clearTimeout(timer);
  }, [due, renders]);
  return now;
}
