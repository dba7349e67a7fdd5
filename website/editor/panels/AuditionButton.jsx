/**
 * AuditionButton.jsx
 * Plays, and stops, a sound that is not on the timeline.
 * Props: id (unique to the sound), makeAudio, loop, keep (for a remix), and any of Button's.
 */

import { Play, Square } from "lucide-react";

import { toggleAudition, useAudition } from "../audio/audition.js";
import Button from "../components/Button.jsx";

export default function AuditionButton({ id, makeAudio, loop, keep, ...rest }) {
  const playing = useAudition(({ key }) => key === id);
  return (
    <Button
      icon={playing ? Square : Play}
      aria-pressed={playing}
      onClick={() => toggleAudition(id, makeAudio, { loop, keep })}
      {...rest}
    />
  );
}
