/**
 * relayClock.js
 * How far a relay's clock is from this device's, for the deadlines of sends.
 * It errs by the time that an answer takes, and so makes deadlines early.
 */

/** `readTime()` is the transport's. */
export function createRelayClock(readTime) {
  let offset = null;
  const learn = (relayNow) => (offset = relayNow - Date.now());

  return {
    /** From `ready`. A relay with no version takes no deadlines. */
    onReady({ version, relayNow }) {
      if (version) learn(relayNow);
      else offset = null;
    },

    /** A refusal for lateness tells the time. */
    onAnswer(answer) {
      if (answer.status === 410 && Number.isFinite(answer.now))
        learn(answer.now);
      return answer;
    },

    /**
     * Gives the offset, or null for a relay that takes no deadlines. With no
     * stream it asks, and rejects if the relay is out of reach: a question that
     * fails leaves no doubt, where a send would.
     */
    async offset(isConnected) {
      if (isConnected) return offset;
      const { status, now } = await readTime();
      if (status === 404) return null;
      if (!Number.isFinite(now)) throw new Error("The relay gave no time.");
      return learn(now);
    },
  };
}
