/**
 * planJobs.js
 * Turns test files into jobs for runJobs.js, the long ones first.
 */

import { statSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../../server/paths.js";
import { runBuild, runJest, runNodeTest } from "./runners.js";

// Only tests/e2e/ gets the built site. Any other test that asks for it fails,
// and is told why, where it might have passed on an old build.
const NO_SITE = { DIST_DIR: join(ROOT, "only-tests-in-e2e-get-a-built-site") };

// Within a folder, a longer file is taken to run for longer.
const SLOW_FOLDERS = ["phones", "e2e", "relay"];
const OTHER_PLATFORM = { ios: "android", android: "ios" };

const folderOf = (file) => file.split("/")[1];
const sizeOf = (file) => statSync(join(ROOT, file)).size;
const slowness = (file) => SLOW_FOLDERS.toReversed().indexOf(folderOf(file));

/** One process for each platform, so that each compiles React Native once. */
function jestJobs(files) {
  return Object.entries(OTHER_PLATFORM).flatMap(([platform, other]) => {
    const own = files.filter((file) => !file.endsWith(`.${other}.test.js`));
    const run = () => runJest(platform, own, NO_SITE);
    return own.length > 0 ? { name: `tests/native on ${platform}`, run } : [];
  });
}

export function planJobs(files) {
  const build = { name: "the build", run: runBuild };
  const nodeJobs = files
    .filter((file) => folderOf(file) !== "native")
    .sort((a, b) => slowness(b) - slowness(a) || sizeOf(b) - sizeOf(a))
    .map((file) =>
      folderOf(file) === "e2e"
        ? { name: file, run: () => runNodeTest(file), needs: build }
        : { name: file, run: () => runNodeTest(file, NO_SITE) },
    );
  return [
    ...(nodeJobs.some(({ needs }) => needs) ? [build] : []),
    ...jestJobs(files.filter((file) => folderOf(file) === "native")),
    ...nodeJobs,
  ];
}
