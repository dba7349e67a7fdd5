/**
 * useHearing.js
 * Plays audio that is not stored. Leaving, or a change of `what`, stops it.
 */

import { useEffect, useRef, useState } from "react";

import { playClip, stopAudio } from "../device/audio/player";

/** `getClip()` gives `{bytes, format}`. Gives `{playing, toggle}`. */
export default function useHearing(what, getClip) {
  const [playing, setPlaying] = useState(false);
  // The hearing that is wanted, while it is being prepared or is playing.
  const wanted = useRef(null);

  useEffect(
    () => () => {
      if (wanted.current?.started) stopAudio();
      wanted.current = null;
    },
    [what],
  );

  async function play() {
    const hearing = (wanted.current = {});
    const clip = await getClip();
    if (wanted.current !== hearing) return;
    hearing.started = true;
    await playClip(clip, {
      onEnd() {
        if (wanted.current === hearing) wanted.current = null;
        setPlaying(false);
      },
    });
    if (wanted.current === hearing) setPlaying(true);
  }

  return { playing, toggle: playing ? stopAudio : play };
}
