import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { transformAsync } from "@babel/core";
import { ROOT } from "../../server/paths.js";
import { risingTone } from "../support/ffmpeg.js";
import { exerciseCore } from "./exerciseCore.js";
import { expo, hasHermes, run, temporaryFolder } from "./expo.js";

const HERMES = join(
  ROOT,
  "node_modules/hermes-engine-cli",
  { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" }[
    process.platform
  ],
  "hermes",
);

// This VM is older than the app's, and has no classes.
const FOR_OLD_VM = {
  configFile: false,
  compact: true,
  sourceType: "script",
  presets: [
    [
      "babel-preset-expo",
      { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false },
    ],
  ],
};

test(
  "core/ gives the same results on the Hermes VM as on Node",
  { skip: !hasHermes && "Hermes has no build for this processor" },
  async () => {
    const tone = (format) =>
      Buffer.from(risingTone(2, "", format)).toString("base64");
    const samples = { mp3: tone("mp3"), m4a: tone("m4a") };
    const bundle = join(temporaryFolder(), "core.js");
    await expo([
      "export:embed",
      "--platform=android",
      "--dev=false",
      "--minify=false",
      `--entry-file=${join(ROOT, "tests/phones/hermesEntry.js")}`,
      `--bundle-output=${bundle}`,
    ]);
    const { code } = await transformAsync(readFileSync(bundle, "utf8"), {
      ...FOR_OLD_VM,
      filename: bundle,
    });
    writeFileSync(bundle, `var SAMPLES = ${JSON.stringify(samples)};\n${code}`);

    const onHermes = JSON.parse((await run(HERMES, ["-w", bundle])).stdout);

    assert.deepEqual(onHermes, await exerciseCore(samples));
    assert.deepEqual(onHermes.notification, ["🇧🇷 Família 家", "👨‍👩‍👧 Dîner"]);
    assert(Math.abs(onHermes.clip.durationMs - 1000) < 100);
    assert(Math.abs(onHermes.recording.durationMs - 500) < 100);
    assert.equal(onHermes.characters, 3);
    assert.equal(onHermes.refusal, "This file isn't a valid group file.");
  },
);
