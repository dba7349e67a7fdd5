/**
 * useRecorder.js
 * A screen's hold on the microphone. Leaving the screen drops the take.
 */

import { useEffect, useRef, useState } from "react";

import { MAX_SOUND_MS } from "../../../core/limits";
import { prepareMicrophone } from "../../device/audio/microphone";
import { startRecording } from "../../device/audio/recorder";

export const METER_BARS = 50;

/** Notes `level` in the bar for its moment, and in any that a slow phone skipped. */
function withLevel({ levels }, { elapsedMs, level }) {
  const now = Math.floor((elapsedMs / MAX_SOUND_MS) * METER_BARS);
  const next = Array.from({ length: now + 1 }, (_, i) => levels[i] ?? level);
  next[now] = Math.max(next[now], level);
  return { elapsedMs, level, levels: next };
}

/**
 * `record()` gives the take as `{source, range}`, or null if it was dropped.
 * `progress` is `{elapsedMs, level, levels}` during a take, and otherwise null.
 */
export default function useRecorder() {
  const take = useRef(null);
  const [progress, setProgress] = useState(null);
  useEffect(() => {
    prepareMicrophone();
    return () => take.current?.cancel();
  }, []);

  async function record() {
    if (take.current) return null;
    setProgress({ elapsedMs: 0, level: 0, levels: [] });
    take.current = startRecording({
      onProgress: (news) => setProgress((old) => old && withLevel(old, news)),
    });
    try {
      return await take.current.result;
    } finally {
      take.current = null;
      setProgress(null);
    }
  }

  async function stop() {
    take.current?.stop();
    // A failure is told by `record`.
    await take.current?.result.catch(() => {});
  }

  return { progress, record, stop };
}
