/**
 * projectTitle.js
 * What a project is called, in lists and file names.
 */

import { createProject } from "../../studio/model/project.js";

const UNNAMED = createProject().name;

/** The name that it was given; failing that, that of its first clip or its board. */
export function titleOf({ project: { name, clips }, board }) {
  return name === UNNAMED ? (clips[0]?.name ?? board?.name ?? name) : name;
}
