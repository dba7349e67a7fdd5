/**
 * test.js
 * `npm test [path…]`: runs every test, or those under the paths, and ends with
 * the line "N passed, N failed".
 */

import { availableParallelism } from "node:os";
import { relative, resolve } from "node:path";
import { ROOT } from "../server/paths.js";
import { listFiles } from "./build/files.js";
import { planJobs } from "./test/planJobs.js";
import { runJobs } from "./test/runJobs.js";

// One more than the cores, since each job spends some of its time waiting.
// A container may be shown far more cores than it is allowed to use.
const JOBS_AT_ONCE = Math.min(availableParallelism() + 1, 8);

function testsUnder(path) {
  const files = listFiles(ROOT, relative(ROOT, resolve(ROOT, path))).filter(
    (file) => file.endsWith(".test.js"),
  );
  if (files.length === 0) {
    console.error(`There are no tests under ${path}.`);
    process.exit(1);
  }
  return files;
}

const paths = process.argv.length > 2 ? process.argv.slice(2) : ["tests"];
const jobs = planJobs([...new Set(paths.flatMap(testsUnder))]);

const total = { passed: 0, failed: 0, skipped: 0 };
const failures = [];
await runJobs(jobs, JOBS_AT_ONCE, ({ name }, result) => {
  const mark = result.failed > 0 ? "✖" : "✔";
  console.log(`${mark} ${name} (${result.seconds.toFixed(1)} s)`);
  console.log(`${result.output.trimEnd().replace(/^(?=.)/gm, "    ")}\n`);
  for (const outcome in total) total[outcome] += result[outcome] ?? 0;
  if (result.failed > 0) failures.push(name);
});

for (const name of failures) console.log(`Failed: ${name}`);
console.log(`Took ${process.uptime().toFixed(0)} s`);
if (total.skipped > 0) console.log(`${total.skipped} skipped`);
console.log(`${total.passed} passed, ${total.failed} failed`);
if (total.failed > 0) process.exitCode = 1;
