/** expo-constants: the config that a build would embed. */

import expoConfig from "../../../app.config";

export default { expoConfig };
