/**
 * catalogue.js
 * Loads the list of packs that the build wrote.
 */

/** `folder` is the address of packs/. Each `file` comes back as a full address. */
export async function loadPacks(folder) {
  const index = new URL(`${folder}index.json`, location.href);
  const response = await fetch(index);
  if (!response.ok) throw new Error(`${index} answered ${response.status}`);
  return JSON.parse(await response.text(), (key, value) =>
    key === "file" ? new URL(value, index).href : value,
  );
}
