#!/usr/bin/env node
/**
 * group-soundboard.js
 * The command that serves the website, the editor, the app and the relay.
 */

import { existsSync, readFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { join, resolve } from "node:path";
import { ROOT, distDir } from "../server/paths.js";

const HELP = `Usage: group-soundboard [backup FILE | restore FILE | --help | --version]

Serves the website, the sound editor, the web app and the relay on one port.

  backup FILE   Copies the relay's database to a new file, also while it runs
  restore FILE  Checks a backup and puts it in place, with the relay stopped

Settings are environment variables:
  PORT         The port to listen on (8080; 0 takes any free one)
  HOST         The address to listen on (127.0.0.1; 0.0.0.0 for all)
  DATA_DIR     The folder for the relay's database, and group-soundboard.apk
               (on Linux, ~/.local/share/group-soundboard)
  REDIS_URL    Keep the data in Redis instead, so that relays can share it
  TRUST_PROXY  The number of reverse proxies in front, or their addresses
  DIST_DIR     The built site to serve (the package's own)

docs/relay.md has the other settings, and docs/hosting.md sets up HTTPS.
Both are in ${ROOT}`;

function fail(message, status) {
  console.error(message);
  process.exit(status);
}

async function start() {
  const root = distDir(process.env);
  if (!existsSync(root)) {
    fail(`There is no built site in ${root}. Run \`npm run build\` first.`, 1);
  }
  const { serve } = await import("../relay/serve.js");
  const { default: staticSite } = await import("../server/staticSite.js");
  const { default: androidApp } = await import("../server/androidApp.js");
  const relay = await serve(process.env, (app, { dataDir }) =>
    app.register(staticSite, { root }).register(androidApp, { dataDir }),
  );
  const { describeTrial } = await import("../server/tryIt.js");
  const trial = await describeTrial(
    relay.server.address(),
    networkInterfaces(),
  );
  if (trial) console.log(trial);
}

async function copyDatabase(action, files) {
  if (files.length !== 1) fail(`Usage: group-soundboard ${action} FILE`, 2);
  const { readSettings } = await import("../relay/settings.js");
  const { backUp, restore } = await import("../relay/stores/sqlite/backups.js");
  try {
    const settings = readSettings(process.env);
    if (settings.redisUrl) {
      throw new Error("The data is in Redis, so use Redis's own tools.");
    }
    const copy = action === "backup" ? backUp : restore;
    console.log(copy(settings, resolve(files[0])));
  } catch (error) {
    fail(error.message, 1);
  }
}

const [option, ...files] = process.argv.slice(2);
if (option === undefined) {
  await start();
} else if (option === "backup" || option === "restore") {
  await copyDatabase(option, files);
} else if (option === "--help" || option === "-h") {
  console.log(HELP);
} else if (option === "--version" || option === "-v") {
  console.log(JSON.parse(readFileSync(join(ROOT, "package.json"))).version);
} else {
  fail(`Unknown option ${option}. Try group-soundboard --help.`, 2);
}
