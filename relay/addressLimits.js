/**
 * addressLimits.js
 * What one network address may use. There are no accounts, so this is all
 * that stands between one machine and everybody's relay.
 */

import { clientNetwork, networkOf, peerOf } from "./clientAddress.js";
import { Refusal } from "./errors.js";
import RecentMap from "./RecentMap.js";

/** Sized for a school of a thousand behind one address, all arriving at once. */
const ADDRESS_LIMITS = {
  requests: { burst: 4000, perSecond: 50 },
  // These three use storage, so they refill slowly.
  subscriptions: { burst: 3000, perSecond: 0.05 },
  sends: { burst: 2000, perSecond: 4 },
  handoverBytes: { burst: 2e6, perSecond: 200 },
  offers: { burst: 2000, perSecond: 25 },
  // A device asks once for each of its networks, for each connection.
  stun: { burst: 4000, perSecond: 100 },
  // Bytes of member cards. Past this they come later, and are never refused.
  cardBytes: { burst: 32e6, perSecond: 10e6 },
  sockets: 2000,
  // A browser opens six for a page, beside its socket.
  connections: 8000,
};

// Bounds the memory that a crowd of addresses can take.
const MAX_TRACKED = 100_000;
const SOCKET_RETRY_MS = 30_000;
// One hello can ask for megabytes, so this much replay counts as a request.
const REPLAY_BYTES_PER_REQUEST = 32 * 1024;

export const limited = (retryAfterMs) =>
  new Refusal("address_limited", { retryAfterMs });

/** A token bucket for each network, kept as the time at which it is full again. */
export class Allowance {
  constructor({ burst, perSecond }, factor) {
    this.costMs = 1000 / (perSecond * factor);
    this.depthMs = (1000 * burst) / perSecond;
    this.fullAt = new RecentMap(this.depthMs, MAX_TRACKED);
  }

  /** Takes the tokens and gives 0, or gives the milliseconds until they are there. */
  take(network, tokens = 1) {
    const waitMs = this.#owedMs(network) + tokens * this.costMs - this.depthMs;
    if (waitMs > 0) return waitMs;
    this.charge(network, tokens);
    return 0;
  }

  /** Takes the tokens, and gives the milliseconds until they are paid for. */
  borrow(network, tokens) {
    this.charge(network, tokens);
    return Math.max(0, this.#owedMs(network) - this.depthMs);
  }

  /** Takes the tokens, or throws the refusal. */
  spend(network, tokens) {
    const waitMs = this.take(network, tokens);
    if (waitMs) throw limited(waitMs);
  }

  giveBack(network, tokens = 1) {
    this.charge(network, -tokens);
  }

  /** Takes tokens whether or not they are there. */
  charge(network, tokens) {
    const now = performance.now();
    const owedMs = this.#owedMs(network) + tokens * this.costMs;
    this.fullAt.set(network, now + owedMs, now);
  }

  #owedMs(network) {
    return Math.max((this.fullAt.get(network) ?? 0) - performance.now(), 0);
  }
}

/** Counts the open sockets of each network. */
class Occupancy {
  #open = new Map();

  constructor(most) {
    this.most = most;
  }

  /** Counts `socket` until it closes, unless the network has too many. */
  admit(network, socket) {
    const open = this.#open.get(network) ?? this.#track(network);
    if (open.count >= this.most) return false;
    open.count += 1;
    socket.on("close", open.release);
    return true;
  }

  #track(network) {
    const release = () => --open.count || this.#open.delete(network);
    const open = { count: 0, release };
    this.#open.set(network, open);
    return open;
  }
}

/** With IP_LIMITS=off the factor is Infinity, and nothing ever runs out. */
export function createAddressLimits({ ipLimitFactor, trustProxy }, changes) {
  const sizes = { ...ADDRESS_LIMITS, ...changes };
  const sockets = new Occupancy(sizes.sockets * ipLimitFactor);
  const connections = new Occupancy(sizes.connections * ipLimitFactor);
  const requests = new Allowance(sizes.requests, ipLimitFactor);
  const cardBytes = new Allowance(sizes.cardBytes, ipLimitFactor);
  return {
    borrowCardBytes: (network, bytes) => cardBytes.borrow(network, bytes),
    networkOf: (request) => clientNetwork(request, trustProxy),
    requests,
    subscriptions: new Allowance(sizes.subscriptions, ipLimitFactor),
    sends: new Allowance(sizes.sends, ipLimitFactor),
    handoverBytes: new Allowance(sizes.handoverBytes, ipLimitFactor),
    offers: new Allowance(sizes.offers, ipLimitFactor),
    stun: new Allowance(sizes.stun, ipLimitFactor),
    chargeReplay(network, bytes) {
      requests.charge(network, Math.floor(bytes / REPLAY_BYTES_PER_REQUEST));
    },
    admitSocket(network, socket) {
      if (!sockets.admit(network, socket)) throw limited(SOCKET_RETRY_MS);
    },
    admitConnection(socket) {
      // Behind a proxy every connection is the proxy's.
      if (trustProxy) return;
      const network = networkOf(peerOf(socket));
      if (!connections.admit(network, socket)) socket.destroy();
    },
  };
}
