/**
 * test.js
 * `npm test [path…]`: builds what is stale, runs every test (or those under the
 * paths), and ends with the line "N passed, N failed".
 */

import { ROOT } from "../server/paths.js";
import { buildParts } from "./build/buildParts.js";
import { listFiles } from "./build/files.js";
import { runJest, runNodeTests } from "./test/runners.js";

const paths = process.argv.length > 2 ? process.argv.slice(2) : ["tests"];
const files = paths
  .flatMap((path) => listFiles(ROOT, path))
  .filter((file) => file.endsWith(".test.js"));
if (files.length === 0) {
  console.error(`There are no tests under ${paths.join(", ")}.`);
  process.exit(1);
}

const isNative = (file) => file.startsWith("tests/native/");
const runs = [
  [runNodeTests, files.filter((file) => !isNative(file))],
  [runJest, files.filter(isNative)],
];

const total = { passed: 0, failed: (await buildParts()) ? 0 : 1, skipped: 0 };
if (total.failed === 0) {
  for (const [runner, chosen] of runs) {
    if (chosen.length === 0) continue;
    const counts = await runner(chosen);
    for (const outcome in total) total[outcome] += counts[outcome];
  }
}

if (total.skipped > 0) console.log(`${total.skipped} skipped`);
console.log(`${total.passed} passed, ${total.failed} failed`);
if (total.failed > 0) process.exitCode = 1;
