/**
 * fileTypes.js
 * The media types under which other apps hand over our files.
 */

const MIME_TYPE = "application/x-bingbong";

// Messengers hand over a nameless content:// URI with a type that they guessed.
const GUESSED_TYPES = [
  "application/octet-stream",
  "application/zip",
  "application/x-zip-compressed",
];

const SHARED_TYPES = [MIME_TYPE, ...GUESSED_TYPES, "audio/mpeg", "audio/mp3"];

module.exports = { GUESSED_TYPES, MIME_TYPE, SHARED_TYPES };
