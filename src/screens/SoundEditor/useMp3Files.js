/**
 * useMp3Files.js
 * MP3s that are picked, dropped or shared to the app, while the calling screen shows.
 */

import { useEffect, useRef } from "react";

import { onFileDropped, pickFiles } from "../../device/files/files";
import { takeHandedFiles } from "../../store/handedFile";

/** `onFiles` gets one or more of `{name, read}`. Gives `pick()`. */
export default function useMp3Files(onFiles, { multiple }) {
  const newest = useRef(onFiles);
  useEffect(() => void (newest.current = onFiles));
  useEffect(
    () =>
      onFileDropped((first, all) => newest.current(multiple ? all : [first])),
    [multiple],
  );
  useEffect(() => {
    const files = takeHandedFiles();
    if (files.length > 0) newest.current(files);
  }, []);

  return async function pick() {
    const files = await pickFiles({ kind: "mp3", multiple });
    if (files.length > 0) await newest.current(files);
  };
}
