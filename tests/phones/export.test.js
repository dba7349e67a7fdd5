import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { expo, hasHermes, temporaryFolder } from "./expo.js";

const folder = temporaryFolder();
await expo([
  "export",
  "--platform=android",
  "--platform=ios",
  "--source-maps",
  // Compiling to bytecode proves that Hermes accepts every line.
  ...(hasHermes ? [] : ["--no-bytecode", "--no-minify"]),
  `--output-dir=${folder}`,
]);
const readJson = (path) => JSON.parse(readFileSync(join(folder, path), "utf8"));
const { fileMetadata } = readJson("metadata.json");

for (const [platform, other, unlinked] of [
  ["android", "ios", "expo-task-manager"],
  ["ios", "android", "react-native-notify-kit"],
]) {
  test(`the ${platform} bundle has its own twins, and nothing that its build cannot run`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    const matching = (pattern) => sources.filter((path) => pattern.test(path));

    for (const twin of ["lifecycle", "notificationSounds", "reachability"]) {
      assert(sources.some((path) => path.endsWith(`/${twin}.${platform}.js`)));
    }
    assert.deepEqual(matching(RegExp(`^/src/.*\\.(web|${other})\\.js$`)), []);
    assert.deepEqual(matching(RegExp(`node_modules/${unlinked}/`)), []);
    // Hermes has no WebAssembly.
    assert.deepEqual(matching(/node_modules\/[^/]*(wasm|mpg123)/), []);
    assert(assets.some(({ ext }) => ext === "bingbong"));
    assert(assets.some(({ ext }) => ext === "ttf"));
  });
}
