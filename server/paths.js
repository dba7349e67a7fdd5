/**
 * paths.js
 * Where the package and its built files are.
 */

import { join, resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "..");

export const distDir = (env) => resolve(env.DIST_DIR || join(ROOT, "dist"));
