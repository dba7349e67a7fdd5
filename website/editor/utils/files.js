/**
 * files.js
 * The browser's file picker and downloads.
 */

// Long enough for a slow "Save as" or a new tab to have read the file.
const LINK_LIFETIME_MS = 10 * 60 * 1000;

/** Opens the picker. `onPicked` gets the files, and is not called on cancel. */
export function pickFiles({ accept = "", multiple = false }, onPicked) {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple, hidden: true });
  input.oncancel = () => input.remove();
  input.onchange = () => {
    input.remove();
    onPicked([...input.files]);
  };
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  input.click();
}

export function linkTo(blob) {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), LINK_LIFETIME_MS);
  return url;
}

export function download(name, blob) {
  const link = document.createElement("a");
  Object.assign(link, { download: name, href: linkTo(blob) });
  link.click();
}
