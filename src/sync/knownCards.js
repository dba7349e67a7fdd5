/**
 * knownCards.js
 * Each topic's cards as the relay last listed them, so that it need not send
 * them again. A copy is used only when the relay finds its digest still true.
 */

import { noteOnTopic } from "../storage/repository";
import { groupsOn } from "./registrations";

/** By topic, `{digest, cards, ownAt}`. */
export const knownCardsOn = (relay) =>
  Object.fromEntries(
    groupsOn(relay)
      .filter(({ knownCards }) => knownCards)
      .map(({ topicId, knownCards }) => [topicId, knownCards]),
  );

export async function keepCards(relay, topicId, knownCards) {
  const group = groupsOn(relay).find((one) => one.topicId === topicId);
  if (!group || group.knownCards?.digest === knownCards.digest) return;
  await noteOnTopic(group, (stored) => ({ ...stored, knownCards }));
}
