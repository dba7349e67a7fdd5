/**
 * useViewWidth.js
 * Makes an element the one that the view's seconds are spread across.
 */

import { useLayoutEffect } from "react";

import { useView } from "../store/viewStore.js";
import useWidth from "../utils/useWidth.js";

/** Gives its width, which is 0 until it is laid out. */
export default function useViewWidth(ref) {
  const width = useWidth(ref);
  useLayoutEffect(() => {
    if (width === 0) return;
    useView.setState({ left: ref.current.getBoundingClientRect().left, width });
  }, [ref, width]);
  return width;
}
