/**
 * withStorageRoom.js
 * AsyncStorage stops at 6 MB on Android, which the 200 full groups that a relay allows would pass.
 */

const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradle.modResults,
        "AsyncStorage_db_size_in_MB",
        "64",
      );
    return gradle;
  });
