/**
 * relayStream.js
 * Keeps one WebSocket open to a relay. The listener has:
 *  - getCursors(): the last `at` handled, by topic
 *  - getKnownCards(): the last `{digest, cards, ownAt}`, by topic
 *  - onState("connecting" | "connected" | "unreachable")
 *  - onCards(topicId, cards, ownAt, digest): all the others' cards, and the time
 *    of our own, whether the relay sent them or found that we know them
 *  - onHandover(frame)
 *  - onReady({topics, backlog, relayNow, stunUrl, version}): once a connection,
 *    with what was missed
 *  - onBing(frame, relayNow): a bing sent just now
 *  - onOffer(frame)
 */

import { HEARTBEAT_MS } from "../../../core/limits.js";
import { backoffMs } from "./backoff.js";

const TIMING = {
  openDeadlineMs: 10000,
  // For each frame of a backlog, so that a slow network has no limit on the whole.
  backlogGapMs: 60000,
  silenceMs: 2 * HEARTBEAT_MS + 5000,
  // A live frame later than this has sat in a sleeping device's socket.
  lateMs: 4000,
  // A relay that hangs up sooner than this has not really recovered.
  steadyMs: 5000,
};

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

const isBing = (frame) => frame?.type === "bing" && Number.isFinite(frame.at);

const HOST_OF_URL = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/** STUN is on the relay's own host, unless the relay names another. */
function stunUrlOf(relay, stun) {
  if (!Number.isInteger(stun?.port)) return null;
  return `stun:${stun.host ?? HOST_OF_URL.exec(relay)[1]}:${stun.port}`;
}

export function openRelayStream({ relay, secret, timing }, listener) {
  const limits = { ...TIMING, ...timing };
  let socket = null;
  let timer = null;
  let failures = 0;
  // It outlives a socket that breaks half-way, and the next one carries on from it.
  const backlog = [];

  function hangUp() {
    clearTimeout(timer);
    const old = socket;
    socket = null;
    old?.close();
  }

  function wait(ms, then) {
    clearTimeout(timer);
    timer = setTimeout(then, ms);
  }

  function connect() {
    hangUp();
    let knownCards = {};
    let firstFrameAt = null;
    let readyAt = null;
    let clockOffset = 0;

    function lose() {
      hangUp();
      if (readyAt && Date.now() - readyAt > limits.steadyMs) failures = 0;
      listener.onState(readyAt ? "connecting" : "unreachable");
      wait(backoffMs(failures++), connect);
    }

    function hello() {
      knownCards = listener.getKnownCards();
      const since = { ...listener.getCursors() };
      for (const { topicId, at } of backlog) since[topicId] = at;
      const digests = Object.fromEntries(
        Object.entries(knownCards).map(([id, { digest }]) => [id, digest]),
      );
      return JSON.stringify({ type: "hello", secret, since, digests });
    }

    function receiveCards(frame) {
      const { topicId } = frame;
      const { cards, ownAt, digest } = frame.cards
        ? frame
        : { ...knownCards[topicId] };
      if (!Array.isArray(cards)) return;
      listener.onCards(topicId, cards.filter(Boolean), ownAt, digest);
    }

    function becomeReady({ now, topics, stun, version }) {
      readyAt = Date.now();
      // The relay read its clock before the backlog, which may have taken long.
      clockOffset = now - firstFrameAt;
      listener.onReady({
        topics,
        backlog: backlog.splice(0),
        relayNow: readyAt + clockOffset,
        stunUrl: stunUrlOf(relay, stun),
        version,
      });
      listener.onState("connected");
    }

    function receiveLive(frame) {
      const lateness = Date.now() + clockOffset - frame.at;
      // More may be queued behind it. Connecting again brings them all as one
      // backlog, timed by the relay's clock and not by ours.
      if (lateness > limits.lateMs) return reconnect();
      clockOffset -= Math.min(0, lateness);
      listener.onBing(frame, frame.at);
    }

    function receive(frame) {
      if (isBing(frame)) {
        if (readyAt) receiveLive(frame);
        else backlog.push(frame);
      } else if (frame?.type === "cards") {
        receiveCards(frame);
      } else if (frame?.type === "handover" && Number.isFinite(frame.at)) {
        listener.onHandover(frame);
      } else if (frame?.type === "offer") {
        listener.onOffer(frame);
      } else if (frame?.type === "ready" && Array.isArray(frame.topics)) {
        if (!readyAt && Number.isFinite(frame.now)) becomeReady(frame);
      }
    }

    try {
      socket = new WebSocket(`${relay.replace(/^http/, "ws")}/v1/stream`);
    } catch {
      // A page on HTTPS may not open a plain socket, and is told at once.
      return wait(0, lose);
    }
    const own = socket;
    own.onopen = () => {
      if (socket !== own) return;
      own.send(hello());
      wait(limits.backlogGapMs, lose);
    };
    own.onmessage = ({ data }) => {
      firstFrameAt ??= Date.now();
      if (socket === own) receive(parseFrame(data));
      if (socket !== own) return;
      wait(readyAt ? limits.silenceMs : limits.backlogGapMs, lose);
    };
    own.onclose = own.onerror = () => {
      if (socket === own) lose();
    };
    wait(limits.openDeadlineMs, lose);
  }

  function reconnect() {
    listener.onState("connecting");
    connect();
  }

  reconnect();
  return { reconnect, close: hangUp };
}
