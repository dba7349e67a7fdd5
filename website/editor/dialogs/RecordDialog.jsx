/**
 * RecordDialog.jsx
 * Records from the moment it opens, and puts the take on the timeline.
 * However it is closed, a take is kept: undo throws it away.
 */

import { Square } from "lucide-react";
import { useEffect, useRef, useState } from "react";

import { startTake } from "../../../src/device/audio/take.web.js";
import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { pageColors } from "../../theme/pageColors.js";
import { addRecording } from "../actions/adding.js";
import { takeSpeakers } from "../audio/output.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import { MAX_RECORDING_SECONDS } from "../limits.js";
import { closeDialog } from "../store/editorStore.js";
import { showError } from "../store/notices.js";
import { drawWave, freshContext } from "../utils/drawing.js";
import { formatTime } from "../utils/format.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import { audioWorker, warmUp } from "../workers/clients.js";
import styles from "./RecordDialog.module.css";

const HEIGHT = 96;
const BAR_SECONDS = 0.06;
const BAR_PIXELS = 5;

function useRecording() {
  const [recording, setRecording] = useState(null);
  useEffect(() => {
    let open = true;
    let limit;
    takeSpeakers(null);
    warmUp(audioWorker);
    // Until it is on the timeline, the take is only in this page.
    const askFirst = (event) => event.preventDefault();
    const starting = startTake({
      autoGainControl: true,
      instead: "You can still add an audio file.",
    });
    starting
      .then((started) => {
        setRecording(started);
        addEventListener("beforeunload", askFirst);
        limit = setTimeout(started.stop, MAX_RECORDING_SECONDS * 1000);
        return started.finished;
      })
      .then(addRecording, showError)
      .finally(() => {
        clearTimeout(limit);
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
  }, []);
  return recording;
}

export default function RecordDialog() {
  const recording = useRecording();
  const canvas = useRef();
  const clock = useRef();
  const bars = useRef([]);

  useEveryFrame(Boolean(recording), () => {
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
    <Dialog title={recording ? "Recording" : "Waiting for the microphone"}>
      <canvas ref={canvas} className={styles.levels} aria-hidden />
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
      <p className={styles.note}>
        A button plays up to {MAX_EXPORT} s. You can trim afterwards.
      </p>
    </Dialog>
  );
}
