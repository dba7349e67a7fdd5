/**
 * assetPath.js
 * A Jest transformer: a bundled file becomes its path, for the fake expo-asset.
 */

module.exports = {
  process: (text, path) => ({
    code: `module.exports = ${JSON.stringify(path)};`,
  }),
};
