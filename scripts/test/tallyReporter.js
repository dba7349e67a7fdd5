/**
 * tallyReporter.js
 * A node:test reporter that writes only `{passed, failed, skipped}`, as JSON.
 */

export default async function* tallyReporter(events) {
  const tally = { passed: 0, failed: 0, skipped: 0 };
  for await (const { type, data } of events) {
    if (type !== "test:pass" && type !== "test:fail") continue;
    if (data.details.type === "suite") continue;
    if (data.skip || data.todo) tally.skipped += 1;
    else if (type === "test:pass") tally.passed += 1;
    else tally.failed += 1;
  }
  yield JSON.stringify(tally);
}
