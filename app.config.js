export default {
  name: "Group Soundboard",
  slug: "group-soundboard",
  version: "0.1.0",
  scheme: "groupsoundboard",
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: { supportsTablet: true, bundleIdentifier: "app.groupsoundboard" },
  android: { package: "app.groupsoundboard" },
  web: { bundler: "metro", output: "single" },
  experiments: { baseUrl: "/app" },
};
