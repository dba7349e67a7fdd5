/**
 * Replay.js
 * Brings a new socket up to date: cards, missed bings, handovers, then `ready`.
 * Live bings wait until then, so that a cursor never passes an undelivered bing.
 */

import { bingFrame, cardsFrame, readyFrame } from "./frames.js";
import { sendHandovers } from "./handovers.js";

// Few enough that a device that stops reading ties up little memory.
const TOPICS_AT_ONCE = 5;
const MAX_WAITING_BINGS = 1000;

export default class Replay {
  finished = false;
  /** Topics whose cards changed while the replay ran, with their new movers. */
  changedTopics = new Map();
  /** The last `at` replayed in each topic. Its live copy may still be on the way. */
  replayedUpTo = new Map();
  #waiting = [];

  constructor(session) {
    this.session = session;
  }

  /** Gives the number of bings replayed. */
  async run(store, knownOf, stun) {
    const { session } = this;
    const { subscriptionId } = session;
    const { now, topicIds, current } = await store.connect(
      subscriptionId,
      knownOf,
    );
    const subscribed = current.map(({ topicId }) => topicId);
    let count = 0;

    for (let i = 0; i < topicIds.length; i += TOPICS_AT_ONCE) {
      if (!session.isOpen) return count;
      const some = topicIds.slice(i, i + TOPICS_AT_ONCE);
      const found = await Promise.all(
        some.map((topicId) =>
          store.catchUp({ topicId, subscriptionId }, knownOf(topicId)),
        ),
      );
      const backlogs = found.filter(Boolean);
      const frames = [];
      for (const backlog of backlogs) {
        const { topicId, bings } = backlog;
        subscribed.push(topicId);
        frames.push(cardsFrame(topicId, backlog, subscriptionId));
        frames.push(...bings.map(bingFrame));
        if (bings.length > 0) this.replayedUpTo.set(topicId, bings.at(-1).at);
        count += bings.length;
      }
      await session.writeBacklog(Buffer.concat(frames));
      for (const { topicId, moverIds } of backlogs) {
        if (moverIds.length === 0) continue;
        await sendHandovers(store, session, topicId, moverIds);
      }
    }

    const last = current.map((topic) => cardsFrame(topic.topicId, topic));
    last.push(readyFrame({ now, topics: subscribed, stun }));
    session.write(Buffer.concat(last));
    this.finished = true;
    for (const { bing, frame } of this.#waiting.splice(0)) {
      this.pass(bing, frame);
    }
    return count;
  }

  /** Delivers a live bing when its turn comes, unless the replay held it. */
  pass(bing, frame) {
    if (this.finished) {
      const replayed = bing.at <= this.replayedUpTo.get(bing.topicId);
      if (!replayed) this.session.write(frame);
    } else if (this.#waiting.push({ bing, frame }) > MAX_WAITING_BINGS) {
      this.session.drop("too_slow");
    }
  }
}
