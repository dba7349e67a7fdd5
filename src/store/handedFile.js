/**
 * handedFile.js
 * An MP3 on its way to the Sound editor that opens next. A route's params hold only plain data.
 */

let handed = [];

export function handToSoundEditor(file) {
  handed = [file];
}

/** Gives the file, in a list, and only once. */
export const takeHandedFiles = () => handed.splice(0);
