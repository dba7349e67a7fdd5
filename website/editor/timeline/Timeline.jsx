/**
 * Timeline.jsx
 * The overview, the ruler, the export lane, and the tracks with their clips.
 */

import { useDeferredValue, useRef } from "react";

import { audibleTracks } from "../../studio/model/tracks.js";
import { useEditor } from "../store/editorStore.js";
import ClipMenu from "./ClipMenu.jsx";
import ExportLane from "./ExportLane.jsx";
import Lanes from "./Lanes.jsx";
import Marks from "./Marks.jsx";
import Overview from "./Overview.jsx";
import Ruler from "./Ruler.jsx";
import styles from "./Timeline.module.css";
import ToolHelp from "./ToolHelp.jsx";
import TrackHead from "./TrackHead.jsx";
import useScrollAndZoom from "./useScrollAndZoom.js";
import useViewWidth from "./useViewWidth.js";

function TrackHeads() {
  const tracks = useEditor(({ project }) => project.tracks);
  const audible = audibleTracks({ tracks });
  return (
    <div className={styles.heads}>
      {tracks.map((track, row) => (
        <TrackHead
          key={track.id}
          track={track}
          row={row}
          heard={audible.includes(track)}
        />
      ))}
    </div>
  );
}

export default function Timeline() {
  const timeline = useRef();
  const ruler = useRef();
  const width = useViewWidth(ruler);
  const laidOut = useDeferredValue(width > 0);
  useScrollAndZoom(timeline);

  return (
    <section ref={timeline} aria-label="Timeline" className={styles.timeline}>
      <Overview />
      <div className={styles.detail}>
        <div className={styles.corner} />
        <div ref={ruler} className={styles.ruler}>
          {laidOut && <Ruler />}
        </div>
        <ExportLane />
        <div className={styles.tracks}>
          {laidOut && <Lanes />}
          <TrackHeads />
        </div>
        <Marks />
      </div>
      <ToolHelp />
      <ClipMenu />
    </section>
  );
}
