/**
 * TrackDialog.jsx
 * All of a track's settings.
 * Props: trackId.
 */

import { Trash2 } from "lucide-react";

import { removeTrack, updateTrack } from "../../studio/model/tracks.js";
import Button from "../components/Button.jsx";
import Dialog from "../components/Dialog.jsx";
import NameField from "../components/NameField.jsx";
import panel from "../panels/panel.module.css";
import { closeDialog, edit, useEditor } from "../store/editorStore.js";
import {
  flipSwitch,
  TRACK_SWITCHES,
  TrackVolume,
} from "../timeline/TrackHead.jsx";

export default function TrackDialog({ trackId }) {
  const tracks = useEditor(({ project }) => project.tracks);
  const track = tracks.find(({ id }) => id === trackId);

  function remove() {
    closeDialog();
    edit(`Remove ${track.name}`, (project) => removeTrack(project, trackId));
  }

  return (
    <Dialog title="Track settings">
      <NameField
        label="Track name"
        value={track.name}
        change={(project, name) => updateTrack(project, trackId, { name })}
      />
      <TrackVolume track={track} />
      <div className={panel.buttons}>
        {TRACK_SWITCHES.map((option) => (
          <Button
            key={option.field}
            label={option.label}
            icon={option.icon}
            aria-pressed={track[option.field]}
            onClick={() => flipSwitch(track, option)}
          />
        ))}
      </div>
      <Button
        label="Remove track and its clips"
        icon={Trash2}
        look="quiet"
        className={panel.danger}
        disabled={tracks.length === 1}
        onClick={remove}
      />
    </Dialog>
  );
}
