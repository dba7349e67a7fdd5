/**
 * useWidth.js
 * The width of an element: 0 until the browser has laid it out, then kept up to date.
 */

import { useLayoutEffect, useState } from "react";

export default function useWidth(ref) {
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => {
    const element = ref.current;
    const observer = new ResizeObserver(() => setWidth(element.clientWidth));
    observer.observe(element);
    return () => observer.disconnect();
  }, [ref]);
  return width;
}
