/**
 * useGroups.js
 * Reads the app's groups when a board is first shown.
 */

import { useEffect } from "react";

import { followGroups } from "../../storage/boards.js";
import { useEditor } from "../../store/editorStore.js";

/** Gives false until they are known, and with them which board is shown. */
export default function useGroups() {
  useEffect(() => void followGroups(), []);
  return useEditor(({ groups }) => Boolean(groups));
}
