/**
 * Ruler.jsx
 * The time scale. Pressing or dragging it moves the playhead.
 */

import { useLayoutEffect, useRef } from "react";

import { seek } from "../audio/player.js";
import { useEditor } from "../store/editorStore.js";
import { pixelsPerSecond, timelineEnd, useView } from "../store/viewStore.js";
import { freshContext } from "../utils/drawing.js";
import { formatTime } from "../utils/format.js";
import usePageColors from "../utils/usePageColors.js";
import { snapper, startDrag } from "./drag.js";
import { timeAt, xOf } from "./geometry.js";
import styles from "./Ruler.module.css";
import { tickSeconds } from "./ticks.js";

const HEIGHT = 26;

function draw(canvas, view, colors) {
  const context = freshContext(canvas, view.width, HEIGHT);
  const { major, minor, decimals } = tickSeconds(pixelsPerSecond(view));
  const perLabel = Math.round(major / minor);
  context.font = getComputedStyle(canvas).font;
  const first = Math.max(0, Math.floor(view.start / major) * perLabel);
  for (let tick = first; tick * minor < view.start + view.seconds; tick++) {
    const x = Math.round(xOf(view, tick * minor));
    const labelled = tick % perLabel === 0;
    context.fillStyle = colors.outline;
    context.fillRect(x, labelled ? 7 : HEIGHT - 4, 1, HEIGHT);
    context.fillStyle = colors.muted;
    if (labelled)
      context.fillText(formatTime(tick * minor, decimals), x + 5, 16);
  }
}

function scrub(press) {
  const snap = snapper({ playhead: undefined });
  function follow(event) {
    const time = timeAt(event.clientX);
    useEditor.setState({ range: null });
    seek(time + snap([time], 0, event));
  }
  startDrag(press, { onTap: follow, onMove: ({ event }) => follow(event) });
}

export default function Ruler() {
  const canvas = useRef();
  const view = useView();
  const playhead = useEditor((state) => state.playhead);
  const end = useEditor(({ project }) => Math.ceil(timelineEnd(project)));
  const colors = usePageColors();
  useLayoutEffect(() => draw(canvas.current, view, colors), [view, colors]);

  // Its arrow keys are the page's own shortcuts.
  return (
    <canvas
      ref={canvas}
      role="slider"
      tabIndex={0}
      aria-label="Playhead"
      aria-valuemin={0}
      aria-valuemax={end}
      aria-valuenow={playhead}
      aria-valuetext={formatTime(playhead)}
      className={styles.ruler}
      onPointerDown={scrub}
    />
  );
}
