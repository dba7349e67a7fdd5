/**
 * useLevels.js
 * The waveform of one part of an open source.
 */

import { useEffect, useState } from "react";

import { readLevels } from "../../device/audio/clips";
import { createQueue } from "../../utils/queue";

// Quiet audio is drawn larger, but not so that silence looks like sound.
const QUIETEST_PEAK = 0.02;

/**
 * Gives `{startMs, endMs, heights}` with heights from 0 to 1, or null at first.
 * While the view moves, it gives the last part that was read.
 */
export default function useLevels(source, { startMs, endMs }) {
  const [inTurn] = useState(createQueue);
  const [read, setRead] = useState(null);

  useEffect(() => {
    let wanted = true;
    inTurn(async () => {
      if (!wanted) return;
      const view = { startMs, endMs };
      const levels = await readLevels(source, view);
      const peak = Math.max(QUIETEST_PEAK, ...levels);
      setRead({ source, ...view, heights: levels.map((one) => one / peak) });
    });
    return () => void (wanted = false);
  }, [inTurn, source, startMs, endMs]);

  return read?.source === source ? read : null;
}
