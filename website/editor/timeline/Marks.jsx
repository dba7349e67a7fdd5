/**
 * Marks.jsx
 * What lies over all the tracks: the playhead, the selected range, the snap
 * guide, and a veil over whatever is outside the export window.
 */

import { useRef } from "react";

import { exportRange } from "../../studio/model/exportWindow.js";
import { cursor } from "../actions/editing.js";
import { useEditor } from "../store/editorStore.js";
import { reveal, useView } from "../store/viewStore.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import { useSnapGuide } from "./drag.js";
import { boxOf, xOf } from "./geometry.js";
import styles from "./Marks.module.css";

function Playhead({ view }) {
  const line = useRef();
  const wasInView = useRef(true);
  const playing = useEditor((state) => state.playing);
  const playhead = useEditor((state) => state.playhead);

  useEveryFrame(playing, () => {
    const time = playing ? cursor() : playhead;
    const x = xOf(view, time);
    const inView = x >= 0 && x <= view.width;
    line.current.style.setProperty("--left", `${x}px`);
    // The view follows it off the edge, unless it is the view that was moved.
    if (playing && !inView && wasInView.current === view) reveal(time);
    wasInView.current = inView && view;
  });

  return <i ref={line} className={styles.playhead} />;
}

export default function Marks() {
  const view = useView();
  const { start = 0, end = 0 } =
    useEditor(({ project }) => exportRange(project)) ?? {};
  const range = useEditor((state) => state.range);
  const guide = useSnapGuide((state) => state.time);
  return (
    <div className={styles.marks}>
      <i className={styles.veil} style={boxOf(view, -Infinity, start).style} />
      <i className={styles.veil} style={boxOf(view, end, Infinity).style} />
      {range && (
        <i
          className={styles.range}
          style={boxOf(view, range.start, range.end).style}
        />
      )}
      {guide !== null && (
        <i className={styles.guide} style={boxOf(view, guide, guide).style} />
      )}
      <Playhead view={view} />
    </div>
  );
}
