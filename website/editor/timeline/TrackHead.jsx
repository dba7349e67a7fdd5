/**
 * TrackHead.jsx
 * A track's name, mute, solo and volume. On a narrow screen only its number
 * shows, and opens the rest in a dialog.
 * Props: track, row, heard.
 */

import { Headphones, VolumeX } from "lucide-react";
import { memo } from "react";

import { TRACK_VOLUME, updateTrack } from "../../studio/model/tracks.js";
import Slider from "../components/Slider.jsx";
import { edit, endGesture, openDialog } from "../store/editorStore.js";
import { nthSwatch, paintedIn } from "../utils/swatches.js";
import styles from "./TrackHead.module.css";

export const TRACK_SWITCHES = [
  { field: "muted", label: "Mute", icon: VolumeX },
  { field: "solo", label: "Solo", icon: Headphones },
];

export const flipSwitch = (track, { field, label }) =>
  edit(label, (project) =>
    updateTrack(project, track.id, { [field]: !track[field] }),
  );

export function TrackVolume({ track, bare }) {
  return (
    <Slider
      bare={bare}
      param={TRACK_VOLUME}
      name={`${track.name} volume`}
      value={track.volume}
      onChange={(volume) =>
        edit(
          "Track volume",
          (project) => updateTrack(project, track.id, { volume }),
          track.id,
        )
      }
      onCommit={endGesture}
    />
  );
}

function TrackHead({ track, row, heard }) {
  return (
    <div
      role="group"
      aria-label={track.name}
      className={styles.head}
      style={paintedIn(nthSwatch(row))}
    >
      <button
        type="button"
        aria-label={`${track.name} settings`}
        className={styles.name}
        onClick={() => openDialog({ name: "track", trackId: track.id })}
      >
        <b data-number={row + 1} />
        <span>{track.name}</span>
        {!heard && <VolumeX size={16} aria-hidden />}
        {heard && track.solo && <Headphones size={16} aria-hidden />}
      </button>
      <div className={styles.controls}>
        {TRACK_SWITCHES.map((option) => (
          <button
            key={option.field}
            type="button"
            aria-label={`${option.label} ${track.name}`}
            aria-pressed={track[option.field]}
            title={option.label}
            onClick={() => flipSwitch(track, option)}
          >
            {option.label[0]}
          </button>
        ))}
        <TrackVolume track={track} bare />
      </div>
    </div>
  );
}

export default memo(TrackHead);
