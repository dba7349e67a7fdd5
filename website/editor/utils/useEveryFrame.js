/**
 * useEveryFrame.js
 * Moves playheads and meters without rendering React 60 times a second.
 */

import { useLayoutEffect } from "react";

/** Calls `draw` after each render, and on every frame while `active`. */
export default function useEveryFrame(active, draw) {
  useLayoutEffect(() => {
    let request;
    (function frame() {
      draw();
      if (active) request = requestAnimationFrame(frame);
    })();
    return () => cancelAnimationFrame(request);
  });
}
