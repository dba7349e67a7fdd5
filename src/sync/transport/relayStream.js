/**
 * relayStream.js
 * Keeps one WebSocket open to a relay. The listener has:
 *  - getCursors(): the last `at` handled, by topic
 *  - onState("connecting" | "connected" | "unreachable")
 *  - onCards(topicId, cards, ownAt): the others' cards, and the time of our own
 *  - onHandover(frame)
 *  - onReady({topics, backlog, relayNow, stunUrl}): once a connection, with what was missed
 *  - onBing(frame, relayNow): a bing sent just now
 *  - onOffer(frame)
 */

import { HEARTBEAT_MS } from "../../../core/limits.js";
import { backoffMs } from "./backoff.js";

const TIMING = {
  readyDeadlineMs: 10000,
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
    const backlog = [];
    let readyAt = null;
    let clockOffset = 0;

    function lose() {
      hangUp();
      if (readyAt && Date.now() - readyAt > limits.steadyMs) failures = 0;
      listener.onState(readyAt ? "connecting" : "unreachable");
      wait(backoffMs(failures++), connect);
    }

    function becomeReady({ now, topics, stun }) {
      readyAt = Date.now();
      clockOffset = now - readyAt;
      const stunUrl = stunUrlOf(relay, stun);
      listener.onReady({ topics, backlog, relayNow: now, stunUrl });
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
      } else if (frame?.type === "cards" && Array.isArray(frame.cards)) {
        listener.onCards(
          frame.topicId,
          frame.cards.filter(Boolean),
          frame.ownAt,
        );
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
      const since = listener.getCursors();
      own.send(JSON.stringify({ type: "hello", secret, since }));
    };
    own.onmessage = ({ data }) => {
      if (socket === own) receive(parseFrame(data));
      if (socket === own && readyAt) wait(limits.silenceMs, lose);
    };
    own.onclose = own.onerror = () => {
      if (socket === own) lose();
    };
    wait(limits.readyDeadlineMs, lose);
  }

  function reconnect() {
    listener.onState("connecting");
    connect();
  }

  reconnect();
  return { reconnect, close: hangUp };
}
