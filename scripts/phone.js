/**
 * phone.js
 * `npm run android` and `npm run ios`: builds the app and runs it on a phone.
 * It generates the native project first, because Expo, left to do that, adds
 * React Native to the dependencies that the server installs.
 */

import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const [platform, ...options] = process.argv.slice(2);

const expo = (...args) =>
  spawnSync(process.execPath, ["node_modules/expo/bin/cli", ...args], {
    stdio: "inherit",
  }).status ?? 1;

function generateProject() {
  const original = readFileSync("package.json");
  // Ctrl+C ends Expo, and this process lives to put the file back.
  process.once("SIGINT", () => {});
  const status = expo("prebuild", `--platform=${platform}`, "--no-install");
  writeFileSync("package.json", original);
  return status;
}

const failure = existsSync(platform) ? 0 : generateProject();
process.exitCode = failure || expo(`run:${platform}`, ...options);
