/**
 * withSoundAccess.js
 * Android's System UI plays a channel's sound, so it must be able to read the
 * audio folder. The grant ends at a reboot, and is renewed whenever the process starts.
 */

const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

const GRANT = `    grantUriPermission(
      "com.android.systemui",
      android.net.Uri.parse("content://$packageName.FileSystemFileProvider/expo_files/sounds"),
      android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or
        android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
    )`;

function grantAtStart(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: GRANT,
    tag: "sound-access",
    anchor: /super\.onCreate\(\)/,
    offset: 1,
    comment: "//",
  }).contents;
  return config;
}

module.exports = (config) => withMainApplication(config, grantAtStart);
