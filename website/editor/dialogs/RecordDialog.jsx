/**
 * RecordDialog.jsx
 * Records from the moment it opens, or over other sounds after a count-in, and
 * puts the take on the timeline.
 * However it is closed, a take is kept: undo throws it away.
 */

import { Square } from "lucide-react";
import { useEffect, useRef, useState } from "react";

import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { backingFrom } from "../../studio/model/takes.js";
import { pageColors } from "../../theme/pageColors.js";
import { addRecording, entryPoint } from "../actions/adding.js";
import { startRecording } from "../audio/recorder.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import LowerMusic from "../components/LowerMusic.jsx";
import { closeDialog, useEditor } from "../store/editorStore.js";
import { showError } from "../store/notices.js";
import { drawWave, freshContext } from "../utils/drawing.js";
import { formatTime } from "../utils/format.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import { audioWorker, warmUp } from "../workers/clients.js";
import styles from "./RecordDialog.module.css";

const HEIGHT = 96;
const BAR_SECONDS = 0.06;
const BAR_PIXELS = 5;

/** Where the take goes, and what is heard meanwhile. */
function planTake() {
  const state = useEditor.getState();
  const start = entryPoint(state);
  return { start, backing: backingFrom(state.project, start) };
}

function useRecording({ start, backing }, lowersOthers) {
  const lowers = useRef();
  useEffect(() => void (lowers.current = lowersOthers));
  const [recording, setRecording] = useState(null);
  useEffect(() => {
    let open = true;
    warmUp(audioWorker);
    // Until it is on the timeline, the take is only in this page.
    const askFirst = (event) => event.preventDefault();
    const starting = startRecording(backing, start);
    starting
      .then((started) => {
        setRecording(started);
        addEventListener("beforeunload", askFirst);
        return started.finished;
      })
      .then(
        (take) =>
          addRecording({ ...take, start, lowersOthers: lowers.current }),
        showError,
      )
      .finally(() => {
        removeEventListener("beforeunload", askFirst);
        if (open) closeDialog();
      });
    return () => {
      open = false;
      starting.then(
        ({ stop }) => stop(),
        () => {},
      );
    };
  }, [start, backing]);
  return recording;
}

export default function RecordDialog() {
  const [plan] = useState(planTake);
  const [lowers, setLowers] = useState(Boolean(plan.backing));
  const recording = useRecording(plan, lowers);
  const [count, setCount] = useState(null);
  const title = count > 0 ? "Get ready" : "Recording";
  const canvas = useRef();
  const clock = useRef();
  const bars = useRef([]);

  useEveryFrame(Boolean(recording), () => {
    if (recording) setCount(recording.count());
    const seconds = recording?.seconds() ?? 0;
    const newest = Math.floor(seconds / BAR_SECONDS);
    bars.current[newest] = Math.max(
      bars.current[newest] ?? 0,
      recording?.level() ?? 0,
    );
    clock.current.textContent = formatTime(seconds, 1);
    const width = canvas.current.clientWidth;
    const context = freshContext(canvas.current, width, HEIGHT);
    const first = Math.max(0, newest - Math.floor(width / BAR_PIXELS));
    context.fillStyle = pageColors().danger;
    drawWave(context, width, HEIGHT, (x) => {
      const level =
        x % BAR_PIXELS < 3
          ? (bars.current[first + Math.floor(x / BAR_PIXELS)] ?? 0)
          : 0;
      return [-Math.sqrt(level), Math.sqrt(level)];
    });
  });

  return (
    <Dialog title={recording ? title : "Waiting for the microphone"}>
      <div className={styles.stage}>
        <canvas ref={canvas} className={styles.levels} aria-hidden />
        {plan.backing && (
          <p role="status" className={styles.count}>
            {count > 0 && count}
          </p>
        )}
      </div>
      <p
        ref={clock}
        role="timer"
        aria-label="Recorded"
        className={styles.clock}
      />
      <Button
        label="Stop"
        icon={Square}
        look="primary"
        className={styles.stop}
        data-autofocus
        onClick={closeDialog}
      />
      {plan.backing && <LowerMusic checked={lowers} onChange={setLowers} />}
      <p className={styles.note}>
        {plan.backing
          ? "Headphones keep the music out of your recording."
          : `A button plays up to ${MAX_EXPORT} s. You can trim afterwards.`}
      </p>
    </Dialog>
  );
}
