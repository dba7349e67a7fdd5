import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import semver from "semver";
import { ROOT } from "../../server/paths.js";

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), "utf8"));
const project = readJson("package.json");
const { packages } = readJson("package-lock.json");

// React Native and Metro accept no earlier patch of Node 20.19.
const OLDEST_FOR_BUILDING = "20.19.4";

test("every locked package runs on the oldest Node that we name", () => {
  const oldestForServer = semver.minVersion(project.engines.node);
  const refusing = Object.entries(packages)
    .filter(([, { dev, engines }]) => {
      const oldest = dev ? OLDEST_FOR_BUILDING : oldestForServer;
      return !semver.satisfies(oldest, engines?.node ?? "*");
    })
    .map(([path, { engines }]) => `${path} needs ${engines.node}`);
  assert.deepEqual(refusing, []);
});

test("native libraries are at the versions that this Expo was made with", () => {
  const pins = readJson("node_modules/expo/bundledNativeModules.json");
  const astray = Object.keys(project.devDependencies).filter(
    (name) =>
      pins[name] &&
      !semver.satisfies(packages[`node_modules/${name}`].version, pins[name]),
  );
  assert.deepEqual(astray, []);
  assert.equal(project.overrides, undefined);
});
