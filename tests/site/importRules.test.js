import assert from "node:assert/strict";
import { posix } from "node:path";
import { test } from "node:test";
import { ESLint } from "eslint";

import { ROOT } from "../../server/paths.js";

const DIRECTION = "import-x/no-restricted-paths";
const CYCLE = "import-x/no-cycle";
const BANNED = "no-restricted-imports";

const eslint = new ESLint({ cwd: ROOT });

/** The rules that `file` would break if it imported `path`, or else a package. */
async function brokenBy(file, { path, name }) {
  const from = name ?? `./${posix.relative(posix.dirname(file), path)}`;
  const code = `export { default } from "${from}";\n`;
  const [{ messages }] = await eslint.lintText(code, { filePath: file });
  return messages.map(({ ruleId }) => ruleId);
}

const SHELL = "src/shell/ScreenHeader";
const SCREEN = "src/screens/Board/BoardScreen";
const COMPONENT = "src/components/AppText";
const STORE = "src/store/appStore";
const SYNC = "src/sync/transport/backoff";
const DEVICE = "src/device/system/haptics";
const ONLY_TWINS = "src/device/system/lifecycle";
const CONSTANT = "src/constants/layout.js";
const UTIL = "src/utils/queue";
const CORE = "core/limits.js";
const EDITOR = "website/editor/limits.js";
const STUDIO = "website/studio/model/frames.js";
const RELAY = "relay/errors.js";
const SERVER = "server/paths.js";

for (const [folder, allowed, refused] of [
  ["src/shell", [SCREEN, STORE], [EDITOR]],
  ["src/screens/Board", [SCREEN, COMPONENT], [SHELL, "App"]],
  ["src/screens/Groups", [COMPONENT, CORE], [SCREEN]],
  ["src/components", [STORE, ONLY_TWINS], [SCREEN, SHELL]],
  ["src/store", [SYNC, DEVICE], [COMPONENT]],
  ["src/sync", [DEVICE, UTIL], [STORE]],
  ["src/storage", [DEVICE, CORE], [SYNC, STORE]],
  ["src/device", [CONSTANT, UTIL], [SYNC, STORE]],
  ["src/utils", [CONSTANT, CORE], [DEVICE, ONLY_TWINS]],
  ["src/constants", [CORE], [DEVICE]],
  ["core/audio", [CORE], [CONSTANT, STUDIO, RELAY]],
  ["website/editor", [STUDIO, DEVICE, CONSTANT], [STORE, COMPONENT, SYNC]],
  ["website/sounds", [STUDIO, CORE], [EDITOR, CONSTANT]],
  ["website/studio", [CORE], [EDITOR, DEVICE]],
  ["website/pages", [CONSTANT, CORE], [EDITOR]],
  ["relay", [CORE], [SERVER, UTIL]],
  ["server", [CORE], [RELAY, STUDIO]],
  ["bin", [RELAY, SERVER], [CONSTANT]],
]) {
  test(`${folder} imports only what lies below it`, async () => {
    const file = `${folder}/new.js`;
    for (const path of allowed) {
      assert.deepEqual(await brokenBy(file, { path }), [], path);
    }
    for (const path of refused) {
      assert.deepEqual(await brokenBy(file, { path }), [DIRECTION], path);
    }
  });
}

test("sync and storage import nothing that shows anything", async () => {
  for (const file of ["src/sync/new.js", "src/storage/new.js"]) {
    for (const name of [
      "react",
      "react-native",
      "zustand/vanilla",
      "@react-navigation/native",
      "toastify-react-native",
      "../utils/navigation",
      "../utils/toasts.js",
    ]) {
      assert((await brokenBy(file, { name })).includes(BANNED), name);
    }
    assert.deepEqual(await brokenBy(file, { name: "valibot" }), []);
  }
});

test("core imports nothing that only one platform has", async () => {
  for (const name of ["node:fs", "react-native", "expo-crypto"]) {
    assert.deepEqual(await brokenBy("core/new.js", { name }), [BANNED]);
  }
});

for (const [kind, file, path] of [
  ["of two files", `${COMPONENT}.js`, "src/components/Row"],
  [
    "through JSX",
    "website/editor/panels/panels.js",
    "website/editor/panels/VoicesPanel.jsx",
  ],
  [
    "through a lazy import",
    "website/editor/panels/EffectsPanel.jsx",
    "website/editor/panels/panelContents.js",
  ],
  [
    "that only one platform has",
    "src/device/audio/microphone.web.js",
    "src/device/audio/recorder",
  ],
]) {
  test(`a cycle ${kind} is refused`, async () => {
    assert.deepEqual(await brokenBy(file, { path }), [CYCLE]);
  });
}
