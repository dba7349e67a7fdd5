/**
 * useSystemReading.js
 * Something that only the system knows, and that changes while the user is in its settings.
 */

import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** What `read` last gave, or null. Reads again on return to the app, and every `everyMs` if given. */
export default function useSystemReading(read, everyMs) {
  const [reading, setReading] = useState(null);
  useEffect(() => {
    const update = () => read().then(setReading, console.warn);
    const updateIfInFront = () =>
      AppState.currentState !== "background" && update();
    update();
    const timer = everyMs && setInterval(updateIfInFront, everyMs);
    const returning = AppState.addEventListener("change", updateIfInFront);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [read, everyMs]);
  return reading;
}
