/**
 * usePageColors.js
 * The theme's colours. A canvas that depends on them is redrawn when they change.
 */

import { useSyncExternalStore } from "react";

import { onPageColorsChange, pageColors } from "../../theme/pageColors.js";

export default function usePageColors() {
  return useSyncExternalStore(onPageColorsChange, pageColors);
}
