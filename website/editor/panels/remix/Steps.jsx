/**
 * Steps.jsx
 * The sixteen steps. They light up for the chosen pad, with a mark for each other pad.
 * Props: pattern, padCount, pad, auditionKey, onToggle(step).
 */

import { useRef } from "react";

import { barCount, STEPS } from "../../../studio/model/pattern.js";
import { auditionProgress, useAudition } from "../../audio/audition.js";
import { nthSwatch, paintedIn } from "../../utils/swatches.js";
import useEveryFrame from "../../utils/useEveryFrame.js";
import styles from "./BeatMaker.module.css";

export default function Steps({
  pattern,
  padCount,
  pad,
  auditionKey,
  onToggle,
}) {
  const steps = useRef();
  const playing = useAudition(({ key }) => key === auditionKey);

  useEveryFrame(playing, () => {
    const now =
      Math.floor(auditionProgress() * barCount(pattern) * STEPS) % STEPS;
    [...steps.current.children].forEach((button, step) => {
      button.dataset.sounding = playing && step === now;
    });
  });

  return (
    <div
      ref={steps}
      role="group"
      aria-label={`Steps of pad ${pad + 1}`}
      className={styles.steps}
      style={paintedIn(nthSwatch(pad))}
    >
      {pattern.steps.map((slices, step) => (
        <button
          key={step}
          type="button"
          aria-label={`Step ${step + 1}`}
          aria-pressed={slices.includes(pad)}
          className={styles.step}
          onClick={() => onToggle(step)}
        >
          {step + 1}
          <span className={styles.others}>
            {slices
              .filter((slice) => slice !== pad && slice < padCount)
              .map((slice) => (
                <i key={slice} style={paintedIn(nthSwatch(slice))} />
              ))}
          </span>
        </button>
      ))}
    </div>
  );
}
