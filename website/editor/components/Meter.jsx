/**
 * Meter.jsx
 * The level of the mix before it is levelled, and a light for when it clips.
 * Props: playing.
 */

import { useRef } from "react";

import { clamp } from "../../../core/clamp.js";
import { playLevels } from "../audio/player.js";
import { usePreview } from "../audio/preview.js";
import { notify } from "../store/notices.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import styles from "./Meter.module.css";

// The style sheet's colours change at -12 dB and 0 dB of this scale.
const [FLOOR_DB, TOP_DB] = [-54, 6];
const WINDOW_SECONDS = 0.04;
const FALL_PER_FRAME = 0.92;

const decibels = (level) => 20 * Math.log10(level);
const share = (level) =>
  clamp((decibels(level) - FLOOR_DB) / (TOP_DB - FLOOR_DB), 0, 1);

export default function Meter({ playing }) {
  const bars = useRef();
  const held = useRef([0, 0]);
  const mixPeak = usePreview(({ mix }) => mix?.mixPeak ?? 0);
  const loudness = usePreview(({ mix }) => mix?.loudness);
  const over = decibels(mixPeak).toFixed(1);
  const peak = `The mix peaks ${over} dB over full scale.`;

  useEveryFrame(playing, () => {
    const levels = playLevels(WINDOW_SECONDS);
    held.current = held.current.map((old, side) =>
      playing ? Math.max(old * FALL_PER_FRAME, levels.at(-side)) : 0,
    );
    held.current.forEach((level, side) =>
      bars.current.children[side].style.setProperty("--level", share(level)),
    );
  });

  const explain = () =>
    notify(peak, {
      detail:
        "Play and export turn it down, so it won't distort. To clear this, lower a clip or a track.",
    });

  return (
    <div className={styles.meter}>
      <div
        ref={bars}
        role="img"
        aria-label="Level meter"
        className={styles.bars}
      >
        <i />
        <i />
      </div>
      <p className={styles.readout}>
        {over > 0 && (
          <button
            type="button"
            className={styles.clipping}
            title={peak}
            onClick={explain}
          >
            Clipping fixed
          </button>
        )}
        {Number.isFinite(loudness) && (
          <span>{loudness.toFixed(1).replace("-", "−")} LUFS</span>
        )}
      </p>
    </div>
  );
}
