/**
 * setup.js
 * Runs before every test file.
 */

import "react-native-gesture-handler/jestSetup";
