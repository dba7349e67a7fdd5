/**
 * launch.js
 * Loads a fresh copy of the app and of the fakes, from index.js, for one phone.
 */

// Libraries that keep no state of the phone's are loaded once for all copies.
const SHARED = {
  always: ["react", "react/jsx-runtime", "react/jsx-dev-runtime", "jszip"],
  screens: [
    "@react-navigation/elements",
    "@react-navigation/native",
    "@react-navigation/native-stack",
    "expo-font",
    "expo-linear-gradient",
    "react-native-gesture-handler",
    "react-native-modal",
    "react-native-reanimated",
    "react-native-safe-area-context",
    "react-native-super-grid",
    "react-native-svg",
    "toastify-react-native",
  ],
};

const ANDROID_16 = 36;

function share(name) {
  const library = require(name);
  jest.doMock(name, () => library);
}

const reactNative = require("react-native");
const expo = require("expo");

const withOverrides = (library, overrides) =>
  Object.create(library, Object.getOwnPropertyDescriptors(overrides));

/** Gives the root component as `Root`, among the exports of the store. */
export default function launch(parts, process, { screen }) {
  SHARED.always.forEach(share);
  if (screen) SHARED.screens.forEach(share);
  const app = {};
  const ownReactNative = withOverrides(reactNative, {
    Platform: withOverrides(
      reactNative.Platform,
      reactNative.Platform.OS === "android" ? { Version: ANDROID_16 } : {},
    ),
    AppState: {
      get currentState() {
        return process.appState;
      },
      addEventListener: process.listen,
    },
    Linking: withOverrides(reactNative.Linking, {
      openSettings: async () => parts.get("system").settingsOpened.push("app"),
    }),
  });
  Object.assign(globalThis, {
    launchingPhone: parts,
    launchingProcess: process,
  });
  jest.doMock("react-native", () => ownReactNative);
  jest.doMock("expo", () =>
    withOverrides(expo, {
      registerRootComponent: (Root) => (app.Root = Root),
      requireNativeModule: (name) =>
        name === "PhoneSystem"
          ? require("./phoneSystem").default
          : expo.requireNativeModule(name),
    }),
  );
  // The screens take most of a launch's time, and a test without them mounts none.
  if (screen) jest.dontMock("../../../App");
  else jest.doMock("../../../App", () => () => null);
  try {
    jest.isolateModules(() => {
      require("../../../index");
      Object.assign(
        app,
        require("../../../src/storage/boardChanges"),
        require("../../../src/store/appStore"),
        require("../../../src/store/backupActions"),
        require("../../../src/store/holding"),
        require("../../../src/store/incoming"),
        require("../../../src/store/moveActions"),
        require("../../../src/sync/connections"),
        require("../../../src/store/deviceSync"),
        require("../../../src/store/groupActions"),
        require("../../../src/store/holding"),
        require("../../../src/store/importActions"),
        require("../../../src/storage/repository"),
        require("../../../src/store/sharing"),
        require("../../../src/store/soundActions"),
        require("../../../src/store/startApp"),
        require("../../../src/device/files/audioFiles"),
        require("../../../src/device/notifications/notifications"),
        require("../../../src/utils/describeError"),
        { storage: require("./disk") },
      );
    });
  } finally {
    // A mock that is loaded outside the isolation would win in every later one.
    jest.dontMock("react-native").dontMock("expo");
    delete globalThis.launchingPhone;
    delete globalThis.launchingProcess;
  }
  return app;
}
