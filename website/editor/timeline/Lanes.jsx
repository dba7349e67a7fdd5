/**
 * Lanes.jsx
 * The tracks' lanes, with the grid and every clip.
 */

import { clipFades } from "../../studio/model/fades.js";
import { audibleTracks, trackIndex } from "../../studio/model/tracks.js";
import { useEditor } from "../store/editorStore.js";
import { pixelsPerSecond, useView } from "../store/viewStore.js";
import Clip from "./Clip.jsx";
import { boxOf, xOf } from "./geometry.js";
import { pressLane } from "./gestures.js";
import styles from "./Lanes.module.css";
import { tickSeconds } from "./ticks.js";

export default function Lanes() {
  const project = useEditor((state) => state.project);
  const selection = useEditor((state) => state.selection);
  const tool = useEditor((state) => state.tool);
  const range = useEditor((state) => state.range);
  const view = useView();
  const audible = audibleTracks(project);
  const { major } = tickSeconds(pixelsPerSecond(view));
  const grid = {
    "--grid": `${major * pixelsPerSecond(view)}px`,
    "--grid-start": `${xOf(view, Math.floor(view.start / major) * major)}px`,
  };

  return (
    <div
      role="group"
      aria-label="Clips"
      tabIndex={-1}
      data-tool={tool}
      className={styles.lanes}
      style={grid}
    >
      {project.tracks.map(({ id }) => (
        <div
          key={id}
          className={styles.lane}
          data-lane
          onPointerDown={(press) => pressLane(press, id)}
        >
          {range?.trackIds.includes(id) && (
            <i
              className={styles.range}
              style={boxOf(view, range.start, range.end).style}
            />
          )}
        </div>
      ))}
      {project.clips.map((clip) => {
        const row = trackIndex(project, clip.trackId);
        const track = project.tracks[row];
        return (
          <Clip
            key={clip.id}
            clip={clip}
            row={row}
            trackName={track.name}
            heard={audible.includes(track)}
            selected={selection.includes(clip.id)}
            tool={tool}
            view={view}
            {...clipFades(project, clip)}
          />
        );
      })}
    </div>
  );
}
