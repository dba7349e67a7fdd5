/**
 * relayLink.js
 * This device's dealings with one relay: its stream, and its registrations.
 */

import { isTopicId, newRelayIdentity } from "../../core/identity";
import { randomBytes } from "../device/system/random";
import { getDevice, updateDevice } from "../storage/repository";
import { createQueue } from "../utils/queue";
import { departuresFrom } from "./departures";
import { handoverArrived, offerArrived, relayStateChanged } from "./events";
import { keepCards, knownCardsOn } from "./knownCards";
import { receiveCards, receiveFrames } from "./receiving";
import {
  compareWithRelay,
  groupsOn,
  isListenedTo,
  isPressing,
  syncRegistrations,
} from "./registrations";
import { backoffMs } from "./transport/backoff";
import { createLocalHub } from "./transport/localTransport";
import { createRelayClock } from "./transport/relayClock";
import { createRelayTransport } from "./transport/relayTransport";

async function openTransport(relay) {
  if (!getDevice().relays[relay]) {
    await updateDevice(({ relays }) => ({
      relays: { [relay]: newRelayIdentity(randomBytes), ...relays },
    }));
  }
  const { secret, pushSubscriptionId } = getDevice().relays[relay];
  const transport = relay
    ? createRelayTransport({ relay, secret })
    : createLocalHub().transportFor(pushSubscriptionId);

  /** Bings from before the subscription come in the answer, as one backlog. */
  async function registerTopic(...values) {
    const answer = await transport.registerTopic(...values);
    const { bings, now: relayNow } = answer;
    if (Array.isArray(bings) && Number.isFinite(relayNow)) {
      const frames = bings.filter((bing) => Number.isFinite(bing?.at));
      await receiveFrames(relay, frames, { relayNow, backlog: true });
    }
    return answer;
  }

  return {
    relay,
    transport: { ...transport, registerTopic },
    subscriptionId: pushSubscriptionId,
  };
}

/** A group left and rejoined before the relay heard of it goes on from where it was. */
const cursorsOn = (relay) =>
  Object.fromEntries(
    [...departuresFrom(relay), ...groupsOn(relay)]
      .filter(({ cursor }) => cursor !== null)
      .map(({ topicId, cursor }) => [topicId, cursor]),
  );

/** `relay` is null for groups made while no relay is set. */
export async function createRelayLink(relay) {
  const link = await openTransport(relay);
  const clock = createRelayClock(link.transport.readTime);
  const inFrameOrder = createQueue();
  const inCallOrder = createQueue();
  let waiters = [];
  let stream = null;
  let state;
  let stunUrl = null;
  let active = false;
  let syncQueued = false;
  let failures = 0;
  let retryTimer = null;

  const handle = (job) => inFrameOrder(job).catch(console.warn);

  function syncNow() {
    clearTimeout(retryTimer);
    retryTimer = null;
    syncQueued = true;
    return inCallOrder(async () => {
      syncQueued = false;
      if (!active) return;
      const complete = await syncRegistrations(
        link,
        state === "connected",
      ).catch(() => false);
      clearTimeout(retryTimer);
      const persist = !complete && isPressing(relay);
      retryTimer = persist ? setTimeout(syncNow, backoffMs(failures)) : null;
      failures = complete ? 0 : failures + 1;
    });
  }

  function setState(next) {
    state = next;
    relayStateChanged.emit(relay, next);
    if (next === "connecting") return;
    if (next === "connected") syncNow();
    waiters.forEach((wake) => wake());
    waiters = [];
  }

  const listener = {
    getCursors: () => cursorsOn(relay),
    getKnownCards: () => knownCardsOn(relay),
    // In turn with the frames, so that "connected" means that they are stored.
    onState: (next) => handle(() => setState(stream ? next : undefined)),
    onCards(topicId, cards, ownAt, digest) {
      handle(() => receiveCards(relay, topicId, cards, ownAt));
      if (digest === undefined) return;
      handle(() => keepCards(relay, topicId, { digest, cards, ownAt }));
    },
    onHandover: (frame) => handle(() => handoverArrived.emit(relay, frame)),
    onBing: (frame, relayNow) =>
      handle(() => receiveFrames(relay, [frame], { relayNow, backlog: false })),
    // Not in turn with the frames: a bing may be waiting for this very swap.
    onOffer: (frame) => offerArrived.emit(relay, frame),
    onReady({ topics, backlog, relayNow, ...ready }) {
      stunUrl = ready.stunUrl ?? null;
      clock.onReady({ ...ready, relayNow });
      handle(() => receiveFrames(relay, backlog, { relayNow, backlog: true }));
      handle(() => compareWithRelay(relay, topics.filter(isTopicId)));
    },
  };

  return {
    send: (envelope, sendBy) =>
      link.transport.send(envelope, sendBy).then(clock.onAnswer),
    clockOffset: () => clock.offset(state === "connected"),
    listOnline: link.transport.listOnline,
    sendOffer: link.transport.sendOffer,
    syncNow,
    /** "stun:host:port" as of the last connection, or null if the relay has none. */
    stunUrl: () => stunUrl,
    isConnected: () => state === "connected",
    isUnreachable: () => state === "unreachable",

    /** `active` allows calls to the relay; the stream opens for shared groups. */
    update(options) {
      active = options.active;
      const listening = active && isListenedTo(relay);
      if (listening && !stream) stream = link.transport.listen(listener);
      if (!listening && stream) {
        stream.close();
        stream = null;
        listener.onState();
      }
      const resting = retryTimer || (failures > 0 && !isPressing(relay));
      if (active && !syncQueued && !resting) syncNow();
    },

    reconnect() {
      stream?.reconnect();
      if (failures > 0) syncNow();
    },

    /** Waits for the backlog and registrations. Says whether the relay answered. */
    async caughtUp() {
      await handle(() => {});
      if (state === "connecting")
        await new Promise((wake) => waiters.push(wake));
      await inCallOrder(() => {});
      await handle(() => {});
      return state === "connected";
    },
  };
}
