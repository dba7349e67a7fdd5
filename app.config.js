/**
 * app.config.js
 * What the native projects and the web build are generated from.
 * APP_ID sets the package name and bundle identifier.
 */

const { brandColors: colors } = require("./src/constants/colors.js");
const { SHARED_TYPES } = require("./plugins/fileTypes.js");
const { version } = require("./package.json");

const APP_ID = process.env.APP_ID ?? "app.groupsoundboard";
const ICONS = "./src/assets/icons";

module.exports = {
  name: "Group Soundboard",
  slug: "group-soundboard",
  version,
  scheme: "groupsoundboard",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: colors.background,
  icon: `${ICONS}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "To swap sounds with friends on this network, and to reach your group’s relay if it runs here.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: `${ICONS}/adaptive-icon.png`,
      monochromeImage: `${ICONS}/adaptive-icon.png`,
      backgroundColor: colors.header,
    },
  },
  web: {
    bundler: "metro",
    output: "single",
    favicon: `${ICONS}/favicon.png`,
    themeColor: colors.header,
  },
  // Relative, so that the site works under any path.
  experiments: { baseUrl: "." },
  plugins: [
    // Expo runs the first plugin's changes last, and this one removes what the others add.
    "./plugins/withLeastAccess",
    "./plugins/withNoBackup",
    "./plugins/withOwnKey",
    "./plugins/withGroupFiles",
    "./plugins/withFreshIntents",
    "./plugins/withSoundAccess",
    "./plugins/withStorageRoom",
    "expo-background-task",
    // Without scenes, iOS 27 ends the app at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    [
      "expo-audio",
      {
        // Both would add a background mode, a service and permissions.
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
        microphonePermission:
          "To record sounds for your buttons. They go only to the members of your groups.",
      },
    ],
    [
      "expo-notifications",
      { icon: `${ICONS}/notification-icon.png`, color: colors.header },
    ],
    [
      "expo-sharing",
      {
        // On iOS it would add an extension and an entitlement. withGroupFiles needs neither.
        android: { enabled: true, singleShareMimeTypes: SHARED_TYPES },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${ICONS}/splash.png`,
        imageWidth: 200,
        backgroundColor: colors.header,
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: {
            // `dataSync` would be stopped after six hours.
            types: ["specialUse"],
            specialUseSubtype:
              "Holds the connection on which friends’ sounds arrive, as the app uses no push service.",
          },
        },
      },
    ],
  ],
};
