/**
 * Clip.jsx
 * One clip on the timeline, with its trim and fade handles.
 * Props: clip, row, trackName, heard, selected, tool, view, and its fades as
 * `clipFades` gives them.
 */

import { memo, useDeferredValue, useEffect, useRef } from "react";

import { moveClips, trimClip } from "../../studio/model/clips.js";
import { clipEnd, clipTail } from "../../studio/model/timing.js";
import { VOICES } from "../../studio/model/voices.js";
import { cursor } from "../actions/editing.js";
import { keepingInView } from "../actions/keepingInView.js";
import { edit, select, useEditor } from "../store/editorStore.js";
import { pixelsPerSecond, reveal } from "../store/viewStore.js";
import classes from "../utils/classes.js";
import { formatTime } from "../utils/format.js";
import { inkOf, nthSwatch, paintedIn } from "../utils/swatches.js";
import arrowKeys from "./arrowKeys.js";
import styles from "./Clip.module.css";
import { followSelection, noteFocus } from "./clipFocus.js";
import { openClipMenu } from "./ClipMenu.jsx";
import ClipWave from "./ClipWave.jsx";
import Envelope, { addPoint, pressEnvelope } from "./Envelope.jsx";
import { boxOf, xOf } from "./geometry.js";
import { pressClip, pressFade, pressTrim, toggleSelected } from "./gestures.js";

const nudge = keepingInView((clip, seconds, rows, { altKey, target }) => {
  if (!useEditor.getState().selection.includes(clip.id)) select([clip.id]);
  const { selection } = useEditor.getState();
  if (rows)
    requestAnimationFrame(() => target.scrollIntoView({ block: "nearest" }));
  if (altKey)
    edit(
      "Trim",
      (project) => trimClip(project, clip.id, { end: clipEnd(clip) + seconds }),
      "nudge-end",
    );
  else
    edit(
      "Move",
      (project) => moveClips(project, selection, seconds, rows),
      "nudge",
    );
});

function badgesOf({ voice, effects, pitch, speed, reverse, loop }) {
  const changed = Object.keys(effects).length > 0 || pitch !== 0 || speed !== 1;
  const face =
    VOICES.find(({ id }) => id === voice)?.label ?? (changed && "Effects");
  return [face, reverse && "Reversed", loop && "Looped"]
    .filter(Boolean)
    .join(", ");
}

function Clip({
  clip,
  row,
  trackName,
  heard,
  selected,
  tool,
  view,
  fadeIn,
  fadeOut,
  before,
  after,
}) {
  const element = useRef();
  const face = useRef();
  const [start, end] = [clip.start, clipEnd(clip)];
  const box = boxOf(view, start, end);
  const tail = boxOf(view, end, end + clipTail(clip));
  // Dozens of new clips get their contents in a later render, which React can pause.
  const dressed = useDeferredValue(true, false) && box.width > 0;
  const swatch = nthSwatch(row);
  const badges = badgesOf(clip);
  const at = (time) => ({ "--x": `${xOf(view, time) - box.left}px` });

  useEffect(() => {
    if (!selected) return;
    followSelection(face.current);
    if (useEditor.getState().selection.length > 1) return;
    // With the next frame, since asking now would force a layout for each clip.
    const frame = requestAnimationFrame(() =>
      element.current?.scrollIntoView({ block: "nearest" }),
    );
    return () => cancelAnimationFrame(frame);
  }, [selected]);

  function onPress(press) {
    if (tool === "envelope")
      pressEnvelope(press, clip, element.current.querySelector("svg"));
    else pressClip(press, clip);
  }

  function onEnter(event) {
    if (tool === "envelope") addPoint(clip, cursor());
    else if (event.shiftKey) toggleSelected(clip.id);
    else select([clip.id]);
  }

  return (
    <div
      ref={element}
      className={classes(
        styles.clip,
        selected && styles.selected,
        !heard && styles.unheard,
      )}
      style={{
        ...box.style,
        ...paintedIn(swatch),
        "--number": row,
      }}
      onContextMenu={(event) => openClipMenu(event, clip.id)}
      onFocus={({ target }) => noteFocus(target, clip.id)}
    >
      {tail.width > 0 && <span className={styles.tail} style={tail.style} />}
      <div
        ref={face}
        role="button"
        tabIndex={0}
        aria-roledescription="clip"
        aria-pressed={selected}
        aria-label={`${clip.name}, ${badges && `${badges}, `}${trackName}, ${formatTime(start)} to ${formatTime(end)}`}
        className={classes(
          styles.face,
          tool !== "range" && (selected || tool === "envelope") && styles.held,
        )}
        onPointerDown={onPress}
        // A screen reader's press is a click with no pointer behind it.
        onClick={(event) => event.detail === 0 && onEnter(event)}
        onFocus={() => box.width === 0 && reveal(start)}
        {...arrowKeys(0.01, (...step) => nudge(clip, ...step), {
          Enter: onEnter,
        })}
      >
        {dressed && (
          <span
            data-name
            className={styles.name}
            style={{ "--hidden": `${Math.max(0, -box.left)}px` }}
          >
            {clip.name} <em>{badges}</em>
          </span>
        )}
        {dressed && (
          <ClipWave
            clip={clip}
            fadeIn={fadeIn}
            fadeOut={fadeOut}
            before={before}
            after={after}
            from={box.skipped}
            width={box.width}
            scale={pixelsPerSecond(view)}
            ink={inkOf(swatch)}
            showsEnvelope={tool === "envelope"}
            className={styles.wave}
          />
        )}
      </div>
      {tool === "move" && dressed && (
        <>
          <i
            className={styles.trimStart}
            title="Trim the start"
            onPointerDown={(press) => pressTrim(press, clip, "start")}
          />
          <i
            className={styles.trimEnd}
            title="Trim the end"
            onPointerDown={(press) => pressTrim(press, clip, "end")}
          />
          <i
            className={styles.fadeIn}
            title="Fade in"
            style={at(Math.min(end, start + fadeIn))}
            onPointerDown={(press) => pressFade(press, clip, "fadeIn", fadeIn)}
          />
          <i
            className={styles.fadeOut}
            title="Fade out"
            style={at(Math.max(start, end - fadeOut))}
            onPointerDown={(press) =>
              pressFade(press, clip, "fadeOut", fadeOut)
            }
          />
        </>
      )}
      {tool === "envelope" && (
        <Envelope clip={clip} placeOf={(time) => at(start + time)} />
      )}
    </div>
  );
}

export default memo(Clip);
