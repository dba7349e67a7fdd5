/**
 * parts.js
 * The parts of the built site: what each is made from, and how. Each `build`
 * fills a folder that is laid out like dist/.
 */

import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { ROOT } from "../../server/paths.js";
import { run } from "../run.js";
import { fingerprint } from "./files.js";
import { writeNotices } from "./notices.js";

const TOOLS = ["package.json", "package-lock.json", "scripts/build"];
const BUNDLER_SETTINGS = [
  "app.config.js",
  "babel.config.js",
  "metro.config.js",
];

const runNode = (args, env) =>
  run(process.execPath, args, {
    env: { NODE_ENV: "production", ...env },
    quiet: true,
  });

async function runVite(config, outDir) {
  await runNode([
    "node_modules/vite/bin/vite.js",
    "build",
    `--config=${config}`,
    `--outDir=${outDir}`,
    "--sourcemap=hidden",
  ]);
  // Source maps leave out what style sheets and HTML bring: the font and icons.
  writeNotices(outDir, [
    "node_modules/@fontsource-variable/figtree/",
    "node_modules/lucide-react/",
  ]);
}

/**
 * The hash in an Expo bundle's name leaves out the names of the chunks that it
 * loads, so a cached bundle could ask for a chunk that an upgrade has removed.
 */
function versionScripts(app) {
  const page = join(app, "index.html");
  const version = fingerprint(app, ["_expo"]);
  const html = readFileSync(page, "utf8");
  writeFileSync(page, html.replace(/<script src="[^"]+/g, `$&?v=${version}`));
}

async function exportApp(app) {
  // Metro keeps its cache under TMPDIR, and misses changes to these.
  const key = fingerprint(ROOT, ["package-lock.json", ...BUNDLER_SETTINGS]);
  const cache = join(ROOT, "node_modules/.cache/metro", key);
  mkdirSync(cache, { recursive: true });
  await runNode(
    [
      "node_modules/expo/bin/cli",
      "export",
      "--platform=web",
      "--source-maps",
      // Metro would leave one of two cores idle through the slowest build.
      `--max-workers=${Math.min(availableParallelism(), 8)}`,
      `--output-dir=${app}`,
    ],
    { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TMPDIR: cache },
  );
  writeNotices(app);
  versionScripts(app);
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
    build: (folder) => exportApp(join(folder, "app")),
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
    sources: [...TOOLS, "core", "website/studio", "website/sounds"],
    async build(folder) {
      const sounds = await import("../../website/sounds/build.node.js");
      await sounds.buildSounds(folder);
    },
  },
];
