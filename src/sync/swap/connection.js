/**
 * connection.js
 * One WebRTC data channel. There is no TURN server, so audio never crosses one.
 */

import { createPeerConnection } from "../../device/system/peers";
import { SwapFailure } from "./attempt";
import { openPipe, STALL_MS } from "./pipe";

// With no answer from STUN, local addresses may still do.
const GATHER_MS = 2000;
// Once one outside address is known, any other is close behind.
const STRAGGLERS_MS = 40;
const CONNECT_MS = 10000;
// Lets the last words leave before the connection under them goes.
const LINGER_MS = 1000;

function gather(peer, attempt) {
  let timer;
  const gathered = new Promise((resolve) => {
    timer = setTimeout(resolve, GATHER_MS);
    peer.onicecandidate = ({ candidate }) => {
      if (!candidate) return resolve();
      if (!candidate.candidate.includes(" typ srflx")) return;
      clearTimeout(timer);
      timer = setTimeout(resolve, STRAGGLERS_MS);
    };
  });
  return attempt.wait(gathered).finally(() => clearTimeout(timer));
}

export async function createConnection(stunUrl, attempt) {
  const iceServers = stunUrl ? [{ urls: stunUrl }] : [];
  const peer = await createPeerConnection({ iceServers }).catch(() => {
    throw new SwapFailure("blocked");
  });
  const channel = peer.createDataChannel("swap", { negotiated: true, id: 0 });
  const pipe = openPipe(channel, attempt);
  let isOpen = false;
  const opened = new Promise((resolve) => {
    channel.onopen = () => resolve((isOpen = true));
  });
  const lose = () => attempt.end(isOpen ? "broken" : "blocked");
  channel.onclose = lose;
  peer.onconnectionstatechange = () =>
    peer.connectionState === "failed" && lose();
  attempt.onEnd(() => {
    channel.onmessage = null;
    if (!isOpen) return peer.close();
    channel.close();
    setTimeout(() => peer.close(), LINGER_MS);
  });

  async function describe(description) {
    await Promise.all([
      gather(peer, attempt),
      peer.setLocalDescription(description),
    ]);
    return peer.localDescription.sdp;
  }

  /** Anything but a data channel could make a phone open its speaker or decoders. */
  function hear(type, sdp) {
    if (sdp.match(/^m=\w+/gm).join() !== "m=application") {
      throw new SwapFailure("broken");
    }
    return peer.setRemoteDescription({ type, sdp });
  }

  return {
    /** These two give an SDP with this device's addresses. */
    offer: async () => describe(await peer.createOffer()),
    async answer(sdp) {
      await hear("offer", sdp);
      return describe(await peer.createAnswer());
    },
    accept: (sdp) => hear("answer", sdp),

    /** Gives the pipe, once the other side is reached. */
    async open() {
      attempt.deadline(CONNECT_MS, "blocked");
      await attempt.wait(opened);
      attempt.deadline(STALL_MS, "broken");
      return pipe;
    },
  };
}
