/**
 * replies.js
 * Reads the texts that the scripts store and publish.
 */

function parseSealed(text) {
  const [at, nonceB64, cipherB64, sender] = text.split(" ");
  return { at: Number(at), nonceB64, cipherB64, sender };
}

/** Reads a hash's fields and values, which come as one flat list. */
export function parseCards(list) {
  const cards = [];
  for (let i = 0; i < list.length; i += 2) {
    cards.push({ ...parseSealed(list[i + 1]), subscriptionId: list[i] });
  }
  return cards;
}

/** Leaves out those that the subscription sent itself. */
export const parseBings = (texts, { topicId, subscriptionId }) =>
  texts
    .map(parseSealed)
    .filter(({ sender }) => sender !== subscriptionId)
    .map(({ sender, ...bing }) => ({ topicId, ...bing }));

export function parseHandover([at, text]) {
  if (text) return parseSealed(`${at} ${text}`);
}

/** For each kind of announcement, what its words say. */
export const SUBJECTS = {
  cards: (topicId) => topicId,
  handovers: (topicId, [ids]) => ({ topicId, moverIds: ids.split(",") }),
  bing: (topicId, [at, nonceB64, cipherB64]) => ({
    topicId,
    nonceB64,
    cipherB64,
    at: Number(at),
  }),
  offer: (topicId, [from, nonceB64, cipherB64]) => ({
    topicId,
    from,
    nonceB64,
    cipherB64,
  }),
};
