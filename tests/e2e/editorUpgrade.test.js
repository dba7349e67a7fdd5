import assert from "node:assert/strict";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { distDir } from "../../server/paths.js";
import { openEditor } from "../editor/support/editor.js";
import { toneFile } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { launchLeanBrowser } from "../support/browser.js";
import { startSite } from "../support/site.js";

/** Makes the built editor another build: every script has a new name. */
function upgrade(folder) {
  const hashed = fs
    .readdirSync(join(folder, "assets"))
    .filter((name) => name.endsWith(".js"));
  for (const file of [
    "index.html",
    "sw.js",
    ...hashed.map((name) => `assets/${name}`),
  ]) {
    const text = hashed.reduce(
      (before, name) => before.replaceAll(name, `next-${name}`),
      fs.readFileSync(join(folder, file), "utf8"),
    );
    for (const ending of ["", ".br", ".gz"]) {
      fs.rmSync(join(folder, file + ending), { force: true });
    }
    fs.writeFileSync(
      join(folder, file.replace("assets/", "assets/next-")),
      file === "sw.js"
        ? text.replace(/(revision\W+)[0-9a-f]{32}/g, "$1next")
        : text,
    );
  }
}

test("after an upgrade one reload brings the new build, also offline, and an open tab still loads its own", async (t) => {
  const dist = fs.mkdtempSync(join(tmpdir(), "editor-upgrade-"));
  fs.cpSync(distDir(process.env), dist, { recursive: true });
  const [browser, site] = await Promise.all([
    launchLeanBrowser(),
    startSite({ env: { DIST_DIR: dist } }),
  ]);
  t.after(async () => {
    await Promise.all([browser.close(), site.stop()]);
    fs.rmSync(dist, { recursive: true });
  });
  const old = await openEditor(browser, site.url, { serviceWorkers: "allow" });
  await until(() =>
    old.page.evaluate(() => Boolean(navigator.serviceWorker.controller)),
  );
  await old.page.evaluate(() => {
    navigator.serviceWorker.oncontrollerchange = () => (window.upgraded = true);
  });
  const reloaded = await old.newTab();
  const script = () => reloaded.page.locator("script[src]").getAttribute("src");

  upgrade(join(dist, "editor"));
  await reloaded.reload();
  assert.match(await script(), /next-/);
  await until(() =>
    old.page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      return window.upgraded && registration.active.state === "activated";
    }),
  );
  const devtools = await old.context.newCDPSession(old.page);
  await devtools.send("Network.clearBrowserCache");
  await site.stop();
  await reloaded.reload();
  assert.match(await script(), /next-/);

  await old.page.bringToFront();
  await old.add({ "Beep.wav": toneFile(440, 1) });
  await old.press("Make a button");
  await old.press("Add to board");
  await old.sees("is on the board");
  assert.deepEqual([...old.errors, ...reloaded.errors], []);
});
