/**
 * FileDrop.jsx
 * Opens files that are dropped on the page or pasted into it.
 */

import { Download } from "lucide-react";
import { useEffect, useState } from "react";

import { openFiles } from "../actions/opening.js";
import { audioWorker, warmUp } from "../workers/clients.js";
import styles from "./FileDrop.module.css";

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
    function open({ files }) {
      setHovering(false);
      openFiles([...files]);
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
