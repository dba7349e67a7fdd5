/**
 * withOwnKey.js
 * Signs release builds with the owner's key, and never with the public debug key,
 * with which anyone could make an "update" that reads the groups' keys.
 * Gradle reads the settings when it builds, so no secret is written to android/.
 */

const { CodeGenerator, withAppBuildGradle } = require("expo/config-plugins");
const { DEFAULT_ALIAS, NO_KEY } = require("./releaseKey");

const SIGNING = `def ownKeystore = System.getenv("ANDROID_KEYSTORE")
def ownPassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
android.buildTypes.release.signingConfig = null
if (ownKeystore && ownPassword) {
    def ownKey = android.signingConfigs.create("own")
    ownKey.storeFile = rootDir.parentFile.toPath().resolve(ownKeystore).toFile()
    ownKey.storePassword = ownPassword
    ownKey.keyAlias = System.getenv("ANDROID_KEY_ALIAS") ?: "${DEFAULT_ALIAS}"
    ownKey.keyPassword = ownPassword
    android.buildTypes.release.signingConfig = ownKey
} else {
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(":app:packageRelease") || graph.hasTask(":app:bundleRelease")) {
            throw new GradleException('''${NO_KEY}''')
        }
    }
}`;

function signRelease(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: SIGNING,
    tag: "own-key",
    // After the template's `android` block, which names the debug key.
    anchor: /^dependencies \{/,
    offset: 0,
    comment: "//",
  }).contents;
  return config;
}

module.exports = (config) => withAppBuildGradle(config, signRelease);
