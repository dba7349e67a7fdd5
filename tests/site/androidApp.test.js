import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { startSite } from "../support/site.js";
import { scratchFolder, writeFiles } from "./scratch.js";

const parent = scratchFolder({ "dist/index.html": "home" });
// As the default one is, below a hidden folder.
const dataDir = join(parent, ".local/data");
const site = await startSite({
  env: { DIST_DIR: join(parent, "dist"), DATA_DIR: dataDir },
});
after(site.stop);

const offered = async () =>
  (await (await fetch(`${site.url}/downloads.json`)).json()).android;

test("the Android app is offered for just as long as the data folder holds it", async () => {
  assert.equal(await offered(), null);

  writeFiles(dataDir, { "group-soundboard.apk": "PK app" });
  const address = `${site.url}/${await offered()}`;
  const response = await fetch(address);
  assert.equal(await response.text(), "PK app");
  assert.equal(
    response.headers.get("content-type"),
    "application/vnd.android.package-archive",
  );
  assert.equal(response.headers.get("cache-control"), "no-cache");
  const rest = await fetch(address, { headers: { range: "bytes=3-" } });
  assert.equal(await rest.text(), "app");

  rmSync(join(dataDir, "group-soundboard.apk"));
  assert.equal(await offered(), null);
  assert.equal((await fetch(address)).status, 404);
});

test("nothing else in the data folder is served", async () => {
  writeFiles(dataDir, { "notes.txt": "private" });
  assert.equal((await fetch(`${site.url}/notes.txt`)).status, 404);
});
