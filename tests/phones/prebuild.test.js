import assert from "node:assert/strict";
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import plist from "@expo/plist";
import plugins from "expo/config-plugins.js";
import { ROOT } from "../../server/paths.js";
import { run, runOffline, temporaryFolder } from "./expo.js";

const { readAndroidManifestAsync } = plugins.AndroidConfig.Manifest;
const MAIN = "android/app/src/main";
const INPUTS = [
  ".gitignore",
  "app.config.js",
  "package-lock.json",
  "package.json",
  "plugins",
  "scripts/package.json",
  "scripts/phone.js",
  "src/assets/icons",
  "src/constants",
];

/** Runs `npm run android` or `npm run ios` in a copy, up to the native build. */
async function prebuild(platforms, env) {
  const cwd = temporaryFolder();
  for (const input of INPUTS) {
    cpSync(join(ROOT, input), join(cwd, input), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(cwd, "node_modules"));
  const git = async (...args) => (await run("git", args, { cwd })).stdout;
  await git("init");
  await git("add", ".");
  const before = await git("status", "--porcelain");
  for (const platform of platforms) {
    await runOffline("npm", ["run", platform, "--", "--help"], { cwd, env });
  }
  const { manifest } = await readAndroidManifestAsync(
    join(cwd, MAIN, "AndroidManifest.xml"),
  );
  return {
    gitStatus: { before, after: await git("status", "--porcelain") },
    manifest,
    application: manifest.application[0],
    has: (path) => existsSync(join(cwd, path)),
    read: (path) => readFileSync(join(cwd, path), "utf8"),
  };
}

/** The packages whose native code a build would hold. */
async function linked(platform) {
  const ask = async (command) => {
    const { stdout } = await run(
      process.execPath,
      [
        "node_modules/expo/bin/autolinking",
        command,
        `--platform=${platform}`,
        "--json",
      ],
      { cwd: ROOT },
    );
    return JSON.parse(stdout);
  };
  const [{ modules }, { dependencies }] = await Promise.all([
    ask("resolve"),
    ask("react-native-config"),
  ]);
  return [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];
}

const [project, androidPackages, iosPackages] = await Promise.all([
  prebuild(["android", "ios"], {
    EXPO_PUBLIC_RELAY_URL: "https://relay.example",
  }),
  linked("android"),
  linked("ios"),
]);

const nameOf = ({ $ }) => $["android:name"];
const valuesOf = ({ data = [] }, key) =>
  data.map(({ $ }) => $[`android:${key}`]).filter(Boolean);

test("generating the native projects leaves the checkout unchanged", () => {
  assert.equal(project.gitStatus.after, project.gitStatus.before);
});

describe("Android", () => {
  const { manifest, application } = project;
  const filters = application.activity[0]["intent-filter"];

  test("with its libraries' manifests merged in, it holds only permissions that it uses", async () => {
    const ofLibraries = await Promise.all(
      androidPackages
        .map((name) =>
          join(
            ROOT,
            "node_modules",
            name,
            "android/src/main/AndroidManifest.xml",
          ),
        )
        .filter(existsSync)
        .map(async (path) => (await readAndroidManifestAsync(path)).manifest),
    );
    const asked = [manifest, ...ofLibraries].flatMap(
      (each) => each["uses-permission"] ?? [],
    );
    const held = new Set(asked.map(nameOf));
    for (const permission of asked) {
      if (permission.$["tools:node"] === "remove") {
        held.delete(nameOf(permission));
      }
    }
    assert.deepEqual(
      [...held].map((name) => name.replace("android.permission.", "")).sort(),
      [
        "ACCESS_NETWORK_STATE",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_SPECIAL_USE",
        "INTERNET",
        "MODIFY_AUDIO_SETTINGS",
        "POST_NOTIFICATIONS",
        "RECEIVE_BOOT_COMPLETED",
        "RECORD_AUDIO",
        "VIBRATE",
        "WAKE_LOCK",
      ],
    );
  });

  test("its one service is private, has no time cap, and has its icon", () => {
    assert.deepEqual(
      application.service.map(({ $ }) => $),
      [
        {
          "android:name": "app.notifee.core.ForegroundService",
          "android:exported": "false",
          "android:foregroundServiceType": "specialUse",
        },
      ],
    );
    assert.equal(
      nameOf(application.service[0].property[0]),
      "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
    );
    assert(project.has(`${MAIN}/res/drawable-xxhdpi/notification_icon.png`));
  });

  test("a release is signed with the owner's key, which Gradle reads as it builds", () => {
    const gradle = project.read("android/app/build.gradle");
    const afterTemplate = gradle.split("signingConfigs.debug").at(-1);
    assert.match(
      afterTemplate,
      /\n\}\n[^]*getenv\("ANDROID_KEYSTORE"\)[^]*release\.signingConfig = ownKey\n\} else \{[^]*GradleException\('{3}[^']*keytool[^']*'{3}\)/,
    );
  });

  test("a release without its key stops at once, and says what is missing", async () => {
    const release = (ANDROID_KEYSTORE, ...variant) =>
      runOffline(
        process.execPath,
        ["scripts/phone.js", "android", ...variant],
        {
          env: { ANDROID_KEYSTORE, ANDROID_KEYSTORE_PASSWORD: "" },
        },
      );
    await assert.rejects(release("", "--variant", "release"), {
      code: 1,
      stderr: /keytool -genkeypair/,
    });
    await assert.rejects(release("lost.keystore", "--variant=release"), {
      stderr: /^There is no ANDROID_KEYSTORE lost\.keystore/,
    });
    await assert.rejects(release("package.json", "--variant=release"), {
      stderr: /^Set ANDROID_KEYSTORE_PASSWORD/,
    });
  });

  test("storage has room for 200 full groups", () => {
    const setting = "AsyncStorage_db_size_in_MB";
    assert(project.read("android/gradle.properties").includes(`${setting}=64`));
    const library = "node_modules/@react-native-async-storage/async-storage";
    assert(project.read(`${library}/android/config.gradle`).includes(setting));
  });

  test("nothing is backed up or transferred", () => {
    assert.equal(application.$["android:allowBackup"], "false");
    assert.equal(
      application.$["android:dataExtractionRules"],
      "@xml/no_backup",
    );
    const rules = project.read(`${MAIN}/res/xml/no_backup.xml`);
    for (const section of ["cloud-backup", "device-transfer"]) {
      const [, body] = rules.split(new RegExp(`</?${section}>`));
      assert.match(body, /exclude domain="database"/);
      assert.match(body, /exclude domain="file"/);
    }
  });

  test("Firebase is unconfigured and switched off, and so are updates", () => {
    const setting = (name) =>
      application["meta-data"].find((item) => nameOf(item) === name).$[
        "android:value"
      ];
    assert.equal(setting("firebase_messaging_auto_init_enabled"), "false");
    assert.equal(setting("firebase_data_collection_default_enabled"), "false");
    assert.equal(setting("expo.modules.updates.ENABLED"), "false");
    assert(!project.has("android/app/google-services.json"));
    assert.doesNotMatch(
      project.read("android/build.gradle"),
      /google-services/,
    );
  });

  test("the activity keeps a new intent, and forgets the one that it was recreated with", () => {
    const activity = project.read(
      `${MAIN}/java/app/groupsoundboard/MainActivity.kt`,
    );
    assert.match(
      activity,
      /ReactActivity\(\) \{\s+\/\/.*\s+override fun onNewIntent\(.*\{\s+setIntent\(intent\)\s+super\.onNewIntent/,
    );
    assert.match(
      activity,
      /fromRecents\) intent\.setDataAndType\(null, null\)\s+\/\/.*\s+super\.onCreate\(/,
    );
  });

  test("System UI may read the audio folder and nothing above it", () => {
    assert.match(
      project.read(`${MAIN}/java/app/groupsoundboard/MainApplication.kt`),
      /super\.onCreate\(\)\s+\/\/.*\s+grantUriPermission\(\s+"com\.android\.systemui",\s+\S+\("content:\/\/\$packageName\.FileSystemFileProvider\/expo_files\/sounds"\),\s+\S+READ_URI_PERMISSION or\s+\S+PREFIX_URI_PERMISSION\s+\)/,
    );
    const library = join(
      ROOT,
      "node_modules/expo-file-system/android/src/main",
    );
    const read = (path) => readFileSync(join(library, path), "utf8");
    assert.match(
      read("AndroidManifest.xml"),
      /authorities="\$\{applicationId\}\.FileSystemFileProvider".*grantUriPermissions="true"/,
    );
    assert.match(
      read("res/xml/file_system_provider_paths.xml"),
      /<files-path name="expo_files" path="\." \/>/,
    );
  });

  test("join links open it, and so do files as messengers hand them over", () => {
    const withScheme = (scheme) =>
      filters.filter((filter) => valuesOf(filter, "scheme").join() === scheme);
    const [links] = withScheme("groupsoundboard");
    assert(
      links.category.map(nameOf).includes("android.intent.category.BROWSABLE"),
    );
    const [byType, byName] = withScheme("content");
    assert(valuesOf(byType, "mimeType").includes("application/octet-stream"));
    assert(valuesOf(byType, "mimeType").includes("application/zip"));
    assert.deepEqual(valuesOf(byType, "pathPattern"), []);
    assert(valuesOf(byName, "pathPattern").includes(".*\\\\.bingbong"));
  });

  test("it is in the share sheet for MP3s and group files", () => {
    const share = filters.find(
      ({ action }) => nameOf(action[0]) === "android.intent.action.SEND",
    );
    assert(valuesOf(share, "mimeType").includes("audio/mpeg"));
    assert(valuesOf(share, "mimeType").includes("application/octet-stream"));
    assert.match(
      project.read(`${MAIN}/res/values/strings.xml`),
      /"share_into_scheme"[^>]*>groupsoundboard</,
    );
  });

  test("plain HTTP is refused, but for a build that is made for such a relay", async () => {
    const own = await prebuild(["android"], {
      APP_ID: "org.example.sounds",
      EXPO_PUBLIC_RELAY_URL: "http://192.168.1.20:8080",
    });
    assert.equal(application.$["android:usesCleartextTraffic"], "false");
    assert.equal(own.application.$["android:usesCleartextTraffic"], "true");
    assert.match(
      own.read("android/app/build.gradle"),
      /applicationId 'org\.example\.sounds'/,
    );
  });
});

describe("iOS", () => {
  const readPlist = (name) =>
    plist.default.parse(project.read(`ios/GroupSoundboard/${name}`));
  const info = readPlist("Info.plist");

  test("it has no entitlement, so a free Apple account can sign it", () => {
    assert.deepEqual(
      Object.keys(readPlist("GroupSoundboard.entitlements")),
      [],
    );
  });

  test("it has a scene, without which iOS 27 ends it at launch", () => {
    const { UIWindowSceneSessionRoleApplication: scenes } =
      info.UIApplicationSceneManifest.UISceneConfigurations;
    assert.equal(scenes[0].UISceneDelegateClassName, "EXExpoAppSceneDelegate");
    assert.match(
      project.read("ios/GroupSoundboard/AppDelegate.swift"),
      /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
    );
  });

  test("in the background it only catches up", () => {
    assert.deepEqual(info.UIBackgroundModes, ["processing"]);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("it asks for the microphone and the local network, in its own words", () => {
    const asked = Object.keys(info).filter((key) => /UsageDesc/.test(key));
    assert.deepEqual(asked.sort(), [
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
    ]);
    assert.match(info.NSMicrophoneUsageDescription, /^To record sounds/);
  });

  test("keys stay out of iCloud, and plain HTTP stays on the local network", () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
    assert.equal(info.UIFileSharingEnabled, undefined);
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test("join links, .bingbong files and MP3s open it", () => {
    assert(
      info.CFBundleURLTypes[0].CFBundleURLSchemes.includes("groupsoundboard"),
    );
    const [type] = info.UTExportedTypeDeclarations;
    assert.deepEqual(type.UTTypeTagSpecification["public.filename-extension"], [
      "bingbong",
    ]);
    assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, [
      type.UTTypeIdentifier,
    ]);
    assert.deepEqual(info.CFBundleDocumentTypes[1].LSItemContentTypes, [
      "public.mp3",
    ]);
  });
});

test("each platform links the native libraries that its code imports, and not the other's", () => {
  const folder = join(ROOT, "src/device");
  const importedBy = (other) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith(".js"))
      .filter((file) => !file.includes(".web.") && !file.includes(`.${other}.`))
      .flatMap((file) => [
        ...readFileSync(join(folder, file), "utf8").matchAll(
          /from "((?:expo-|react-native-|@dr\.|@react-native-[\w-]+\/)[\w./-]+)"/g,
        ),
      ])
      .map(([, name]) => name.replace(/\/legacy$/, ""));
  const missing = (names, packages) =>
    names.filter((name) => !packages.includes(name));
  assert(importedBy("ios").includes("react-native-notify-kit"));
  assert.deepEqual(missing(importedBy("ios"), androidPackages), []);
  assert.deepEqual(missing(importedBy("android"), iosPackages), []);
  assert(!iosPackages.includes("react-native-notify-kit"));
  assert(androidPackages.includes("phone-system"));
  assert(!androidPackages.includes("expo-task-manager"));
  assert(![...iosPackages, ...androidPackages].includes("expo-updates"));
});
