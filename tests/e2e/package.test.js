import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { join, relative } from "node:path";
import { test } from "node:test";
import { listFiles } from "../../scripts/build/files.js";
import { ROOT, distDir } from "../../server/paths.js";
import { scratchFolder } from "../site/scratch.js";
import { sendBetweenBrowsers } from "../site/sendBetweenBrowsers.js";
import { launchLeanBrowser } from "../support/browser.js";
import { startSite } from "../support/site.js";

const SQLITE = "node_modules/better-sqlite3";
const SQLITE_BINARY = `${SQLITE}/build/Release/better_sqlite3.node`;
const NOT_COPIED = ["node_modules", ".git", "dist", "android", "ios"];

const npm = (cwd, ...args) =>
  execFileSync("npm", [...args, "--ignore-scripts", "--loglevel=error"], {
    cwd,
    encoding: "utf8",
  }).trim();

/** Packs a copy of the checkout, since DIST_DIR may put the build elsewhere. */
function pack() {
  const copy = scratchFolder();
  fs.cpSync(ROOT, copy, {
    recursive: true,
    filter: (path) => !NOT_COPIED.includes(relative(ROOT, path)),
  });
  fs.cpSync(distDir(process.env), join(copy, "dist"), { recursive: true });
  return join(copy, npm(copy, "pack"));
}

/** Compiling SQLite takes minutes, so the same release borrows our binary. */
function install(tarball) {
  const { version } = JSON.parse(
    fs.readFileSync(join(ROOT, SQLITE, "package.json")),
  );
  const folder = scratchFolder({
    "package.json": JSON.stringify({
      overrides: { "better-sqlite3": version },
    }),
  });
  npm(folder, "install", "--prefer-offline", "--no-audit", tarball);
  fs.cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
  return folder;
}

const published = (dist) =>
  listFiles(dist).filter((file) => !file.startsWith("."));

test("the packed tarball, installed in an empty folder, sends a sound between two browsers", async (t) => {
  const folder = install(pack());
  assert.deepEqual(
    published(join(folder, "node_modules/group-soundboard/dist")),
    published(distDir(process.env)),
  );
  const installed = listFiles(folder);

  const home = scratchFolder();
  const site = await startSite({
    command: join(folder, "node_modules/.bin/group-soundboard"),
    env: { HOME: home, XDG_DATA_HOME: "", DATA_DIR: "", DIST_DIR: "" },
  });
  t.after(site.stop);
  const browser = await launchLeanBrowser();
  t.after(() => browser.close());
  await sendBetweenBrowsers(browser, site.url);

  assert.deepEqual(listFiles(folder), installed);
  assert.ok(listFiles(home).some((file) => file.endsWith("relay.sqlite")));
});
