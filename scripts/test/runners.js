/**
 * runners.js
 * Runs the build, node:test or Jest in a process of its own. Each gives
 * `{passed, failed, skipped, output}`.
 */

import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { run } from "../run.js";

// A job that hangs fails by name, before CI gives up.
const TIMEOUT_MS = 15 * 60 * 1000;
const NODE_SUMMARY =
  /^ℹ (tests|suites|pass|fail|cancelled|skipped|todo|duration_ms) [\d.]+\n/gm;

const runNode = (args, options) =>
  run(process.execPath, args, { quiet: true, ...options }).then(
    (output) => ({ failed: 0, output }),
    (error) => ({ failed: 1, output: error.output ?? error.message }),
  );

/** A runner that crashes, or leaves no report, counts as a failure. */
async function tally(argumentsFor, readReport, options) {
  const folder = mkdtempSync(join(tmpdir(), "soundboard-tests-"));
  const report = join(folder, "report.json");
  const { failed, output } = await runNode(argumentsFor(report), options);
  try {
    const counts = readReport(JSON.parse(readFileSync(report, "utf8")));
    return { ...counts, failed: Math.max(counts.failed, failed), output };
  } catch {
    return {
      failed: 1,
      output: `${output}\nThe test runner ended without a report.`,
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function runBuild() {
  const { failed, output } = await runNode(["scripts/build.js"]);
  return { failed, output: output || "Nothing was stale." };
}

export async function runNodeTest(file, env) {
  const result = await tally(
    (report) => [
      "--test",
      `--test-timeout=${TIMEOUT_MS}`,
      "--test-reporter=spec",
      "--test-reporter-destination=stdout",
      `--test-reporter=${import.meta.resolve("./tallyReporter.js")}`,
      `--test-reporter-destination=${report}`,
      file,
    ],
    (counts) => counts,
    { env },
  );
  return { ...result, output: result.output.replace(NODE_SUMMARY, "") };
}

export const runJest = (platform, files, env) =>
  tally(
    (report) => [
      "node_modules/jest/bin/jest.js",
      "--ci",
      "--verbose",
      "--runInBand",
      `--selectProjects=${platform}`,
      "--json",
      `--outputFile=${report}`,
      "--runTestsByPath",
      ...files,
    ],
    (results) => ({
      passed: results.numPassedTests,
      failed: results.numFailedTests + results.numRuntimeErrorTestSuites,
      skipped: results.numPendingTests + results.numTodoTests,
    }),
    { env, timeout: TIMEOUT_MS },
  );
