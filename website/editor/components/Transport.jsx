/**
 * Transport.jsx
 * Adding sound, playing it, the time, what will be exported, and the meter.
 */

import { Pause, Play } from "lucide-react";
import { useRef } from "react";

import { exportRange } from "../../studio/model/exportWindow.js";
import { cursor } from "../actions/editing.js";
import { useEditor } from "../store/editorStore.js";
import { formatTime } from "../utils/format.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import CommandButton from "./CommandButton.jsx";
import Meter from "./Meter.jsx";
import styles from "./Transport.module.css";

function describeExport({ project }) {
  const range = exportRange(project);
  return range
    ? `Export ${formatTime(range.start)}–${formatTime(range.end)}`
    : "Nothing to export";
}

function Clock({ playing }) {
  const clock = useRef();
  const playhead = useEditor((state) => state.playhead);
  useEveryFrame(playing, () => {
    // Each new text repaints the page, and nobody reads hundredths as they run.
    const text = formatTime(
      playing ? Math.floor(cursor() * 10) / 10 : playhead,
    );
    if (clock.current.textContent !== text) clock.current.textContent = text;
  });
  return (
    <span
      ref={clock}
      role="timer"
      aria-label="Position"
      className={styles.clock}
    />
  );
}

export default function Transport() {
  const playing = useEditor((state) => state.playing);
  const exported = useEditor(describeExport);
  return (
    <div className={styles.frame}>
      <div className={styles.transport}>
        <div className={styles.sources}>
          <CommandButton id="addAudio" look="outline" text="wide" />
          <CommandButton
            id="record"
            look="outline"
            text="wide"
            className={styles.record}
          />
        </div>
        <div className={styles.buttons}>
          <CommandButton id="toStart" className={styles.toStart} />
          <CommandButton
            id="play"
            label={playing ? "Pause" : "Play"}
            icon={playing ? Pause : Play}
            look="primary"
            className={styles.play}
          />
          <CommandButton id="looping" />
        </div>
        <p className={styles.times}>
          <Clock playing={playing} />
          <span>{exported}</span>
        </p>
        <Meter playing={playing} />
      </div>
    </div>
  );
}
