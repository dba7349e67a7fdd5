/**
 * build.js
 * `npm run build [app] [editor] [site] [packs]`: builds what is missing or
 * stale into DIST_DIR.
 */

import { buildParts } from "./build/buildParts.js";

if (!(await buildParts(process.argv.slice(2)))) process.exitCode = 1;
