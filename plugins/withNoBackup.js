/**
 * withNoBackup.js
 * Keeps group keys and audio out of cloud backups and phone-to-phone transfers.
 * On iOS the audio folders are marked as they are made.
 */

const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUDE_ALL = DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join("\n");

// From Android 12, `allowBackup` alone does not stop a transfer.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const { platformProjectRoot } = config.modRequest;
  const folder = join(platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, "no_backup.xml"), RULES);
  return config;
}

function nameRules(config) {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  $["android:dataExtractionRules"] = "@xml/no_backup";
  return config;
}

function excludeStorage(config) {
  config.modResults.RCTAsyncStorageExcludeFromBackup = true;
  return config;
}

module.exports = (config) =>
  withPlugins(
    { ...config, android: { ...config.android, allowBackup: false } },
    [
      [withDangerousMod, ["android", writeRules]],
      [withAndroidManifest, nameRules],
      [withInfoPlist, excludeStorage],
    ],
  );
