/**
 * conditions.js
 * What commands ask of the editor's state.
 */

import { currentClip, useEditor } from "../../store/editorStore.js";

export const state = () => useEditor.getState();
export const hasClips = ({ project }) => project.clips.length > 0;
export const hasClip = (now) => Boolean(currentClip(now));
export const hasRange = ({ range }) => Boolean(range);
