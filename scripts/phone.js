/**
 * phone.js
 * `npm run android` and `npm run ios`: builds the app and runs it on a phone.
 * It generates the native project first, because Expo, left to do that, adds
 * React Native to the dependencies that the server installs.
 */

import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import releaseKey from "../plugins/releaseKey.js";

const [platform, ...options] = process.argv.slice(2);
const isAndroidRelease =
  platform === "android" && /--variant[= ]release/i.test(options.join(" "));

/** Gradle checks too, but only after minutes of work. */
function keyProblem({ ANDROID_KEYSTORE, ANDROID_KEYSTORE_PASSWORD }) {
  if (!ANDROID_KEYSTORE) return releaseKey.NO_KEY;
  if (!existsSync(ANDROID_KEYSTORE)) {
    return `There is no ANDROID_KEYSTORE ${ANDROID_KEYSTORE}. Phones take an update only if it is signed with the same key as before.`;
  }
  if (!ANDROID_KEYSTORE_PASSWORD) {
    return `Set ANDROID_KEYSTORE_PASSWORD to the password of ${ANDROID_KEYSTORE}.`;
  }
  return null;
}

const expo = (...args) =>
  spawnSync(process.execPath, ["node_modules/expo/bin/cli", ...args], {
    stdio: "inherit",
  }).status ?? 1;

function generateProject() {
  const original = readFileSync("package.json");
  // Ctrl+C ends Expo, and this process lives to put the file back.
  process.once("SIGINT", () => {});
  const status = expo(
    "prebuild",
    `--platform=${platform}`,
    "--no-install",
    "--clean",
  );
  writeFileSync("package.json", original);
  return status;
}

const problem = isAndroidRelease && keyProblem(process.env);
if (problem) {
  console.error(problem);
  process.exit(1);
}

// What is handed to friends is never built from a project that an older version left.
const isCurrent = existsSync(platform) && !isAndroidRelease;
const failure = isCurrent ? 0 : generateProject();
process.exitCode = failure || expo(`run:${platform}`, ...options);
