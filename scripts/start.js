/**
 * start.js
 * `npm start`: builds what is missing or stale, then runs the server.
 */

import { buildParts } from "./build/buildParts.js";

if (!(await buildParts())) process.exit(1);
await import("../bin/group-soundboard.js");
