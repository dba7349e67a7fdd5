/**
 * runners.js
 * Runs test files with node:test or Jest. Each gives `{passed, failed, skipped}`.
 */

import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import { join } from "node:path";
import { run } from "../run.js";

// A file may run a browser and a server besides itself, so each gets two cores.
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 2));
// A file that hangs fails by name, well before CI gives up.
const FILE_TIMEOUT_MS = 5 * 60 * 1000;

/** A runner that crashes, or leaves no report, counts as a failure. */
async function tally(argumentsFor, readReport) {
  const folder = mkdtempSync(join(tmpdir(), "soundboard-tests-"));
  const report = join(folder, "report.json");
  try {
    const succeeded = await run(process.execPath, argumentsFor(report)).then(
      () => true,
      () => false,
    );
    const counts = readReport(JSON.parse(readFileSync(report, "utf8")));
    return { ...counts, failed: Math.max(counts.failed, succeeded ? 0 : 1) };
  } catch {
    console.error("The test runner ended without a report.");
    return { passed: 0, failed: 1, skipped: 0 };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const runNodeTests = (files) =>
  tally(
    (report) => [
      "--test",
      `--test-concurrency=${CONCURRENCY}`,
      `--test-timeout=${FILE_TIMEOUT_MS}`,
      "--test-reporter=spec",
      "--test-reporter-destination=stdout",
      `--test-reporter=${import.meta.resolve("./tallyReporter.js")}`,
      `--test-reporter-destination=${report}`,
      ...files,
    ],
    (counts) => counts,
  );

export const runJest = (files) =>
  tally(
    (report) => [
      "node_modules/jest/bin/jest.js",
      "--ci",
      `--maxWorkers=${CONCURRENCY}`,
      "--json",
      `--outputFile=${report}`,
      ...files,
    ],
    (results) => ({
      passed: results.numPassedTests,
      failed: results.numFailedTests + results.numRuntimeErrorTestSuites,
      skipped: results.numPendingTests + results.numTodoTests,
    }),
  );
