/**
 * namesakes.js
 * Numbers the groups of one device that would look the same: "Family (2)".
 */

/** By group ID, its place among those of its emoji and name, oldest first. */
export function numberNamesakes(groups) {
  const counts = new Map();
  const age = ({ createdAt, id }) => createdAt + id;
  return new Map(
    [...groups]
      .sort((a, b) => (age(a) < age(b) ? -1 : 1))
      .map(({ id, emoji, name }) => {
        const look = `${emoji} ${name.toLowerCase()}`;
        counts.set(look, (counts.get(look) ?? 0) + 1);
        return [id, counts.get(look)];
      }),
  );
}
