/**
 * Picture.jsx
 * A video's picture, at the playhead or at the edge of the part that was moved last.
 * Props: className.
 */

import { useEffect, useRef, useState } from "react";

import { clamp } from "../../../core/clamp.js";
import { exportRange } from "../../studio/model/exportWindow.js";
import {
  clipDuration,
  clipEnd,
  INSTANT,
  sourceTimeAt,
} from "../../studio/model/timing.js";
import { cursor } from "../actions/editing.js";
import { pickedFile } from "../storage/files.js";
import { useEditor } from "../store/editorStore.js";
import classes from "../utils/classes.js";
import useEveryFrame from "../utils/useEveryFrame.js";
import styles from "./Picture.module.css";

// Seeking stalls a playing video, so it may drift this far from the sound.
const DRIFT_SECONDS = 0.3;
const FRAME_SECONDS = 0.02;

function useMoment() {
  const [moment, setMoment] = useState(cursor);
  useEffect(
    () =>
      useEditor.subscribe((now, before) => {
        const [is, was] = [now, before].map(({ project }) =>
          exportRange(project),
        );
        const edge = ["start", "end"].find(
          (one) => Math.abs(is?.[one] - was?.[one]) > INSTANT,
        );
        if (edge) setMoment(is[edge]);
        else if (now.playhead !== before.playhead) setMoment(now.playhead);
      }),
    [],
  );
  return moment;
}

function follow(video, clip, time, playing) {
  const into = clamp(time - clip.start, 0, clipDuration(clip));
  const wanted = sourceTimeAt(clip, into);
  const runs = playing && !clip.reverse;
  video.playbackRate = clip.speed;
  // A pause that overtakes it rejects the promise.
  if (runs && video.paused && !video.ended) video.play().catch(() => {});
  if (!runs) video.pause();
  const isOff =
    Math.abs(video.currentTime - wanted) >
    (runs ? DRIFT_SECONDS : FRAME_SECONDS);
  if (isOff && !(playing && video.seeking)) video.currentTime = wanted;
}

function Video({ file, clips, className }) {
  const video = useRef();
  const [hasPicture, setHasPicture] = useState(false);
  const playing = useEditor((state) => state.playing);
  const moment = useMoment();

  useEffect(() => {
    const address = (video.current.src = URL.createObjectURL(file));
    return () => URL.revokeObjectURL(address);
  }, [file]);
  useEveryFrame(playing && hasPicture, () => {
    if (!hasPicture) return;
    const time = playing ? cursor() : moment;
    const clip =
      clips.find((one) => one.start <= time && time <= clipEnd(one)) ??
      clips[0];
    follow(video.current, clip, time, playing);
  });

  return (
    <video
      ref={video}
      muted
      playsInline
      disablePictureInPicture
      aria-label="The video's picture"
      hidden={!hasPicture}
      className={classes(styles.picture, className)}
      onLoadedMetadata={({ target }) => setHasPicture(target.videoWidth > 0)}
      onError={() => setHasPicture(false)}
    />
  );
}

export default function Picture({ className }) {
  const clips = useEditor(({ project }) => project.clips);
  const id = clips.findLast(({ sourceId }) => pickedFile(sourceId))?.sourceId;
  return (
    id && (
      <Video
        key={id}
        file={pickedFile(id)}
        clips={clips.filter(({ sourceId }) => sourceId === id)}
        className={className}
      />
    )
  );
}
