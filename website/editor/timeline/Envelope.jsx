/**
 * Envelope.jsx
 * The points of a clip's volume envelope, and adding them.
 * Props: clip, placeOf(seconds into the clip).
 */

import { useRef } from "react";

import {
  drawEnvelopePoint,
  envelopeGainAt,
  MAX_ENVELOPE_GAIN,
  moveEnvelopePoint,
  removeEnvelopePoint,
} from "../../studio/model/envelope.js";
import { exportRange } from "../../studio/model/exportWindow.js";
import { clipDuration } from "../../studio/model/timing.js";
import { edit, isExported, select } from "../store/editorStore.js";
import { useView } from "../store/viewStore.js";
import { formatTime } from "../utils/format.js";
import arrowKeys from "./arrowKeys.js";
import { startDrag } from "./drag.js";
import styles from "./Envelope.module.css";
import { timeAt } from "./geometry.js";
import { dragEdit } from "./gestures.js";

const LABEL = "Draw volume";
const GAIN_STEP = 0.1;

/** A point bends the line within the export, or outside it, within what is in view. */
function withPoint(project, clip, point) {
  const view = useView.getState();
  const { start, end } = isExported(project, clip.start + point.time)
    ? exportRange(project)
    : { start: view.start, end: view.start + view.seconds };
  return drawEnvelopePoint(project, clip.id, point, {
    from: Math.max(0, start - clip.start),
    to: Math.min(clipDuration(clip), end - clip.start),
  });
}

function pointAt({ clientX, clientY }, clip, area) {
  const { bottom, height } = area.getBoundingClientRect();
  return {
    time: timeAt(clientX) - clip.start,
    gain: ((bottom - clientY) / height) * MAX_ENVELOPE_GAIN,
  };
}

/** Adds a point on the line, at a time on the timeline. */
export function addPoint(clip, when) {
  const time = when - clip.start;
  const point = { time, gain: envelopeGainAt(clip.envelope, time) };
  edit(LABEL, (project) => withPoint(project, clip, point));
}

/** A press on a clip adds a point there, which follows the drag. */
export function pressEnvelope(press, clip, area) {
  const apply = dragEdit(LABEL);
  const follow = (event) =>
    apply((before) => withPoint(before, clip, pointAt(event, clip, area)));
  select([clip.id]);
  startDrag(press, { onTap: follow, onMove: ({ event }) => follow(event) });
}

export default function Envelope({ clip, placeOf }) {
  const area = useRef();
  const moveTo = (index, point) =>
    edit(
      LABEL,
      (project) => moveEnvelopePoint(project, clip.id, index, point),
      "point",
    );
  const remove = (index) =>
    edit("Remove volume point", (project) =>
      removeEnvelopePoint(project, clip.id, index),
    );

  return (
    <div ref={area} className={styles.area}>
      {clip.envelope.map(({ time, gain }, index) => (
        <div
          key={index}
          role="slider"
          tabIndex={0}
          aria-label={`Volume point ${index + 1} of ${clip.name}`}
          aria-valuemin={0}
          aria-valuemax={MAX_ENVELOPE_GAIN}
          aria-valuenow={gain}
          aria-valuetext={`${Math.round(gain * 100)}% at ${formatTime(clip.start + time)}`}
          className={styles.point}
          style={{ ...placeOf(time), "--gain": gain / MAX_ENVELOPE_GAIN }}
          onPointerDown={(press) =>
            startDrag(press, {
              onTap: () => remove(index),
              onMove: ({ event }) =>
                moveTo(index, pointAt(event, clip, area.current)),
            })
          }
          {...arrowKeys(
            0.01,
            (seconds, rows) =>
              moveTo(index, {
                time: time + seconds,
                gain: gain - rows * GAIN_STEP,
              }),
            { Delete: () => remove(index), Backspace: () => remove(index) },
          )}
        />
      ))}
    </div>
  );
}
