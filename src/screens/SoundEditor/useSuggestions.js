/**
 * useSuggestions.js
 * Fills in the parts of a button's look that the user has not chosen.
 */

import { useCallback, useEffect, useState } from "react";

import { colourAt, labelForFile } from "../../../core/board/suggestions";

const PLAIN_EMOJI = "🔔";

/** Gives `complete(chosen, {fileName, position})`, which gives `{label, emoji, colour}`. */
export default function useSuggestions() {
  const [loaded, setLoaded] = useState(null);
  // Offline, the plain emoji stands in until the next time.
  useEffect(() => void import("./emojiFinder").then(setLoaded, () => {}), []);

  return useCallback(
    (chosen, { fileName = "", position }) => {
      const label = chosen.label ?? labelForFile(fileName);
      return {
        label,
        emoji: chosen.emoji ?? loaded?.emojiFor(label) ?? PLAIN_EMOJI,
        colour: chosen.colour ?? colourAt(position),
      };
    },
    [loaded],
  );
}
