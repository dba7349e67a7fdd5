/**
 * setup.js
 * Runs before every test file.
 */

import "react-native-gesture-handler/jestSetup";

// The preset's own mock would hide the one in fakes/.
jest.unmock("expo-file-system");
