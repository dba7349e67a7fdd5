/**
 * catalogue.js
 * Loads the list of packs that the build wrote, and links to each.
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

/** A link to a pack on the packs page, which is at `folder`. */
export const createShortcut = ({ slug, name, emoji }, folder) =>
  Object.assign(document.createElement("a"), {
    href: `${folder}#${slug}`,
    textContent: `${emoji} ${name}`,
  });
