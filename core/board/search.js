/**
 * search.js
 * Finds sounds by what is typed, whatever its case and accents.
 */

const plain = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|\ufe0f|['’]/g, "")
    .toLowerCase();

/** Those whose label or emoji has every word of `query`. */
export function searchSounds(sounds, query) {
  const words = plain(query).split(/\s+/);
  return sounds.filter(({ label, emoji }) => {
    const text = plain(`${label} ${emoji}`);
    return words.every((word) => text.includes(word));
  });
}
