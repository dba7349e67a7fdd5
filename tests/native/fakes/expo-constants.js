/** expo-constants: the config that a rebuild would embed, under another APP_ID than the app's. */

import config from "../../../app.config";

export default {
  expoConfig: { ...config, android: { package: "org.example.rebuilt" } },
};
