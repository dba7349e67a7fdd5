/**
 * parts.js
 * The parts of the built site: what each is made from, and how. Each `build`
 * fills a folder that is laid out like dist/.
 */

import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../../server/paths.js";
import { run } from "../run.js";
import { fingerprint } from "./files.js";

const TOOLS = ["package.json", "package-lock.json", "scripts/build"];
const BUNDLER_SETTINGS = [
  "app.config.js",
  "babel.config.js",
  "metro.config.js",
];

// Expo writes these into the bundle.
const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort();

const runNode = (args, env) =>
  run(process.execPath, args, {
    env: { NODE_ENV: "production", ...env },
    quiet: true,
  });

const runVite = (config, outDir) =>
  runNode([
    "node_modules/vite/bin/vite.js",
    "build",
    `--config=${config}`,
    `--outDir=${outDir}`,
  ]);

function exportApp(folder) {
  // Metro keeps its cache under TMPDIR, and misses changes to these.
  const key = fingerprint(
    ROOT,
    ["package-lock.json", ...BUNDLER_SETTINGS],
    publicSettings,
  );
  const cache = join(ROOT, "node_modules/.cache/metro", key);
  mkdirSync(cache, { recursive: true });
  return runNode(
    [
      "node_modules/expo/bin/cli",
      "export",
      "--platform=web",
      `--output-dir=${join(folder, "app")}`,
    ],
    { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TMPDIR: cache },
  );
}

export const PARTS = [
  {
    name: "app",
    sources: [
      ...TOOLS,
      ...BUNDLER_SETTINGS,
      "App.js",
      "index.js",
      "core",
      "public",
      "src",
    ],
    settings: publicSettings,
    build: exportApp,
  },
  {
    name: "editor",
    sources: [...TOOLS, "core", "src", "website"],
    build: (folder) =>
      runVite("website/editor/vite.config.js", join(folder, "editor")),
  },
  {
    name: "site",
    sources: [...TOOLS, "core", "docs/images", "server", "src", "website"],
    build: (folder) => runVite("website/pages/vite.config.js", folder),
  },
  {
    name: "packs",
    sources: [
      ...TOOLS,
      "core",
      "website/editor/engine",
      "website/editor/model",
      "website/sounds",
    ],
    async build(folder) {
      const sounds = await import("../../website/sounds/build.node.js");
      await sounds.buildSounds(folder);
    },
  },
];
