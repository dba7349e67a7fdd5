/**
 * resolver.js
 * Jest takes one resolver, and both of these are needed: the second gives
 * worklets their JavaScript runtime in place of the native one.
 */

const forReactNative = require("@react-native/jest-preset/jest/resolver");
const forWorklets = require("react-native-worklets/jest/resolver");

module.exports = (request, options) =>
  forWorklets(request, {
    ...options,
    defaultResolver: (name, { extensions }) =>
      forReactNative(name, { ...options, extensions }),
  });
