/**
 * PreviewButton.js
 * Plays the very clip that Save would store. Trimming or leaving stops it.
 * Props:
 *  - source, range
 *  - playing, onPlaying(isPlaying)
 */

import CircleStop from "lucide-react-native/icons/circle-stop";
import Play from "lucide-react-native/icons/play";
import { useEffect, useRef } from "react";

import ActionButton from "../../components/ActionButton";
import { cutClip } from "../../device/audio/clips";
import { playClip, stopAudio } from "../../device/audio/player";

export default function PreviewButton({ source, range, playing, onPlaying }) {
  // The preview that is wanted, while it is being cut or is playing.
  const wanted = useRef(null);

  useEffect(
    () => () => {
      if (wanted.current) stopAudio();
      wanted.current = null;
    },
    [source, range],
  );

  async function play() {
    const preview = (wanted.current = {});
    const clip = await cutClip(source, range);
    if (wanted.current !== preview) return;
    await playClip(clip, {
      onEnd() {
        wanted.current = null;
        onPlaying(false);
      },
    });
    if (wanted.current === preview) onPlaying(true);
  }

  return (
    <ActionButton
      kind="plain"
      icon={playing ? CircleStop : Play}
      label={playing ? "Stop" : "Preview"}
      name={playing ? "Stop preview" : "Preview"}
      onPress={playing ? stopAudio : play}
    />
  );
}
