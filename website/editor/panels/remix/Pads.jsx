/**
 * Pads.jsx
 * One pad for each slice. A press plays it and chooses it for the sequencer.
 * Props: pads (audio for each), chosen, onChoose(index).
 */

import { useEffect, useRef } from "react";

import { belongsTo, keysOf } from "../../actions/keyboard.js";
import { startSound } from "../../audio/output.js";
import Wave from "../../components/Wave.jsx";
import { inkOf, nthSwatch, paintedIn } from "../../utils/swatches.js";
import styles from "./BeatMaker.module.css";

export default function Pads({ pads, chosen, onChoose }) {
  const ringing = useRef([]);

  // As on a sampler, a pad cuts itself off and rings over the others.
  function hit(index) {
    ringing.current[index]?.stop();
    ringing.current[index] = startSound(pads[index]);
    onChoose(index);
  }

  useEffect(() => {
    function onKeyDown(event) {
      const keys = keysOf(event);
      if (pads[keys - 1] && !event.repeat && !belongsTo(event.target, keys))
        hit(keys - 1);
    }
    addEventListener("keydown", onKeyDown);
    return () => removeEventListener("keydown", onKeyDown);
  });

  return (
    <div
      role="group"
      aria-label="Pads"
      aria-busy={pads.length === 0}
      className={styles.pads}
    >
      {pads.map((audio, index) => (
        <button
          key={index}
          type="button"
          aria-label={`Pad ${index + 1}`}
          aria-pressed={index === chosen}
          className={styles.pad}
          style={{
            ...paintedIn(nthSwatch(index)),
            "--ink": inkOf(nthSwatch(index)),
          }}
          onPointerDown={() => hit(index)}
          // A pointer has played it already, on the way down.
          onClick={(event) => event.detail === 0 && hit(index)}
        >
          <b>{index + 1}</b>
          <Wave audio={audio} className={styles.wave} />
        </button>
      ))}
    </div>
  );
}
