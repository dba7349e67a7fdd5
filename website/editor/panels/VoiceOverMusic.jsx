/**
 * VoiceOverMusic.jsx
 * Lowers the rest of a mix under its voices. With nothing to lower, it is not shown.
 */

import { updateClip } from "../../studio/model/clips.js";
import { voicesOf } from "../../studio/model/takes.js";
import { audibleClips } from "../../studio/model/tracks.js";
import { hearClip } from "../actions/editing.js";
import LowerMusic from "../components/LowerMusic.jsx";
import { edit, targetIds, useEditor } from "../store/editorStore.js";

export default function VoiceOverMusic() {
  const project = useEditor((state) => state.project);
  const selection = useEditor((state) => state.selection);
  const voices = voicesOf(project, targetIds({ project, selection }));
  const isMusic = (clip) =>
    voices.every(({ trackId }) => trackId !== clip.trackId);
  if (voices.length === 0 || !audibleClips(project).some(isMusic)) return null;

  function lower(lowersOthers) {
    edit("Lower the music", (before) =>
      voices.reduce(
        (next, { id }) => updateClip(next, id, { lowersOthers }),
        before,
      ),
    );
    hearClip(voices[0].id);
  }

  const names = new Set(voices.map(({ name }) => `“${name}”`));
  return (
    <LowerMusic
      under={[...names].join(", ")}
      checked={voices.some((clip) => clip.lowersOthers)}
      onChange={lower}
    />
  );
}
