/**
 * hermesEntry.js
 * Runs exerciseCore on a bare Hermes VM, with what the app's runtime would add.
 */

import { TextDecoder } from "expo/src/winter/TextDecoder";

/* global SAMPLES */

globalThis.TextDecoder = TextDecoder;
// Built into the app's Hermes, which is newer than this one.
globalThis.TextEncoder = function TextEncoder() {
  this.encode = (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (character) =>
      character.charCodeAt(0),
    );
};

require("./exerciseCore.js")
  .exerciseCore(SAMPLES)
  .then(
    (result) => print(JSON.stringify(result)),
    (error) => print(JSON.stringify({ failure: error.stack })),
  );
