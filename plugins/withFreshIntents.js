/**
 * withFreshIntents.js
 * Makes Android open the file or link that was just tapped, and only that.
 * React Native drops an intent that comes before the screens are up, and
 * Android hands a recreated activity the intent that first started it.
 */

const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Without its type, expo-sharing no longer takes an old intent for a share.
const EDITS = [
  {
    tag: "forget-old-intent",
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val fromRecents =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.setDataAndType(null, null)`,
  },
  {
    tag: "keep-new-intent",
    anchor: /class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

function editActivity(config) {
  config.modResults.contents = EDITS.reduce(
    (src, edit) =>
      CodeGenerator.mergeContents({ src, comment: "//", ...edit }).contents,
    config.modResults.contents,
  );
  return config;
}

module.exports = (config) => withMainActivity(config, editActivity);
