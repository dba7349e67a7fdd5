/**
 * expo.js
 * Runs Expo's commands offline, with temporary folders for what they write.
 */

import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { ROOT } from "../../server/paths.js";

export const run = promisify(execFile);

// Its compiler and VM are not published for Linux on Arm.
export const hasHermes = process.platform !== "linux" || process.arch === "x64";

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "soundboard-phone-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const runOffline = (command, args, { cwd = ROOT, env } = {}) =>
  run(command, args, {
    cwd,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env,
    },
  });

export const expo = (args) =>
  runOffline(process.execPath, ["node_modules/expo/bin/cli", ...args]);
