/**
 * useMedia.js
 * Whether a media query holds, kept up to date.
 */

import { useCallback, useSyncExternalStore } from "react";

export default function useMedia(query) {
  const subscribe = useCallback(
    (onChange) => {
      const list = matchMedia(query);
      list.addEventListener("change", onChange);
      return () => list.removeEventListener("change", onChange);
    },
    [query],
  );
  return useSyncExternalStore(subscribe, () => matchMedia(query).matches);
}
