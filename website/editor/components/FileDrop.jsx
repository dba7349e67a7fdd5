/**
 * FileDrop.jsx
 * Opens files that are dropped on the page or pasted into it.
 */

import { Download } from "lucide-react";
import { useEffect, useState } from "react";

import { openFiles } from "../actions/opening.js";
import { useEditor } from "../store/editorStore.js";
import { rowAt, timeAt } from "../timeline/geometry.js";
import { audioWorker, warmUp } from "../workers/clients.js";
import styles from "./FileDrop.module.css";

/** Where on the timeline a drop landed, if it did. */
function placeOf({ type, target, clientX, clientY }) {
  if (type !== "drop" || !target.closest("[data-tool]")) return undefined;
  const { tracks } = useEditor.getState().project;
  return {
    start: Math.max(0, timeAt(clientX)),
    trackId: tracks[rowAt(clientY)].id,
  };
}

export default function FileDrop() {
  const [hovering, setHovering] = useState(false);

  useEffect(() => {
    const listening = new AbortController();
    const on = (type, handle) =>
      addEventListener(
        type,
        (event) => {
          const data = event.dataTransfer ?? event.clipboardData;
          if (!data?.types.includes("Files")) return;
          event.preventDefault();
          handle(data, event);
        },
        { signal: listening.signal },
      );
    function open({ files }, event) {
      setHovering(false);
      openFiles([...files], placeOf(event));
    }
    on("dragenter", () => warmUp(audioWorker));
    on("dragover", () => setHovering(true));
    on(
      "dragleave",
      (_, { relatedTarget }) => relatedTarget || setHovering(false),
    );
    on("drop", open);
    on("paste", open);
    return () => listening.abort();
  }, []);

  return (
    hovering && (
      <div className={styles.target}>
        <Download size={40} aria-hidden />
        Drop audio, a group file or a project
      </div>
    )
  );
}
