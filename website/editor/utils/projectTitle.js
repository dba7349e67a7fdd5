/**
 * projectTitle.js
 * What a project is called, in lists and file names.
 */

import { createProject } from "../../studio/model/project.js";

const UNNAMED = createProject().name;

/** The name that it was given; failing that, that of its first clip or its board. */
export function titleOf({ name, clips, board }) {
  if (name !== UNNAMED) return name;
  return clips[0]?.name ?? (board.entries.length > 0 ? board.name : name);
}
