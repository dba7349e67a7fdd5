/**
 * jest.config.js
 * Runs tests/native/ as an iPhone and as an Android phone. A file named
 * `x.ios.test.js` or `x.android.test.js` runs on that platform alone.
 */

const { readdirSync } = require("node:fs");
const { join } = require("node:path");

// Expo would replace Node's fetch with its own, which is native code.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const FAKES = join(__dirname, "tests/native/fakes");
const SUPPORT = join(__dirname, "tests/native/support");

// A file in fakes/ stands in for the package whose name is its path.
const fakes = Object.fromEntries(
  readdirSync(FAKES, { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => [`^${file.slice(0, -3)}$`, join(FAKES, file)]),
);

const NEEDS_BABEL = [
  "@expo",
  "@noble",
  "@react-native",
  "@react-navigation",
  "@scure",
  "expo",
  "react-native",
  "toastify-react-native",
];

const project = (platform, other) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/tests/native"],
  testMatch: ["**/*.test.js", `!**/*.${other}.test.js`],
  moduleNameMapper: {
    ...fakes,
    "^mediabunny$":
      "<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform },
        plugins: [join(SUPPORT, "babelPlugin.js")],
      },
    ],
    "\\.bingbong$": join(SUPPORT, "assetPath.js"),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
  resolver: join(SUPPORT, "resolver.js"),
  setupFilesAfterEnv: [join(SUPPORT, "setup.js")],
});

module.exports = {
  projects: [project("ios", "android"), project("android", "ios")],
  // With a cold cache, a file's first test waits for React Native to be compiled.
  testTimeout: 180000,
};
