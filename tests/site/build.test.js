import assert from "node:assert/strict";
import fs from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { listFiles } from "../../scripts/build/files.js";
import { updatePart } from "../../scripts/build/updatePart.js";
import { scratchFolder, writeFiles } from "./scratch.js";

/** A project whose part copies pages/ into dist/. */
function createProject() {
  const root = scratchFolder({
    "pages/a.html": "one",
    "pages/packs/b.html": "two",
    "other/c.txt": "three",
  });
  const dist = join(root, "dist");
  const copy = (folder) =>
    fs.cpSync(join(root, "pages"), folder, { recursive: true });
  return {
    root,
    dist,
    update: (changes) =>
      updatePart(
        { name: "pages", sources: ["pages"], build: copy, ...changes },
        { root, dist },
      ),
    read: (file) => fs.readFileSync(join(dist, file), "utf8"),
    built: () => listFiles(dist).filter((file) => !file.startsWith(".build")),
  };
}

test("a part is built once, and again only when its own sources change", async () => {
  const { root, update, read } = createProject();
  assert.equal(await update(), true);
  writeFiles(root, { "other/c.txt": "changed", "pages/a.html": "one" });
  assert.equal(await update(), false);
  writeFiles(root, { "pages/a.html": "uno" });
  assert.equal(await update(), true);
  assert.equal(read("a.html"), "uno");
});

test("a lost file or a damaged record brings a new build", async () => {
  const { dist, update, read } = createProject();
  await update();
  fs.rmSync(join(dist, "packs"), { recursive: true });
  assert.equal(await update(), true);
  assert.equal(read("packs/b.html"), "two");
  writeFiles(dist, { ".build/pages.json": '{"format":1,"sour' });
  assert.equal(await update(), true);
});

test("a rebuild removes the part's old files, and nobody else's", async () => {
  const { root, dist, update, built } = createProject();
  await update();
  writeFiles(dist, { "packs/funny.bingbong": "from another part" });
  fs.renameSync(join(root, "pages/packs/b.html"), join(root, "pages/z.html"));
  await update();
  assert.deepEqual(built(), ["a.html", "packs/funny.bingbong", "z.html"]);
});

test("a failed build leaves the last good one in place, still stale", async () => {
  const { root, dist, update, read } = createProject();
  await update();
  writeFiles(root, { "pages/a.html": "uno" });
  const build = (folder) => {
    writeFiles(folder, { "a.html": "half" });
    throw new Error("The bundler crashed");
  };
  await assert.rejects(update({ build }), /The bundler crashed/);
  assert.equal(read("a.html"), "one");
  assert.deepEqual(fs.readdirSync(join(dist, ".build")), ["pages.json"]);
  assert.equal(await update(), true);
});

test("a part that was half moved in is stale, even for its old sources", async () => {
  const { root, dist, update, read } = createProject();
  await update();
  writeFiles(root, { "pages/a.html": "uno", "pages/z.html": "new" });
  writeFiles(dist, { "z.html/in-the-way": "" });
  await assert.rejects(update());
  assert.equal(read("a.html"), "uno");

  fs.rmSync(join(dist, "z.html"), { recursive: true });
  fs.rmSync(join(root, "pages/z.html"));
  writeFiles(root, { "pages/a.html": "one" });
  assert.equal(await update(), true);
  assert.equal(read("a.html"), "one");
});

test("a source that changes during the build leaves the part stale", async () => {
  const { root, update } = createProject();
  await update({ build: () => writeFiles(root, { "pages/a.html": "uno" }) });
  assert.equal(await update(), true);
});
