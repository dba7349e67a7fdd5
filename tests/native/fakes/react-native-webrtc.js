/**
 * react-native-webrtc over libdatachannel, so that the connection is real. As
 * in the library, data is copied on sending, `bufferedAmount` says nothing at
 * first, and the SDP gains each candidate as it is found. All stays on loopback.
 */

import { PeerConnection } from "node-datachannel";

import { wires } from "../support/wires";

class RTCDataChannel {
  bufferedAmount = 0;

  constructor(native) {
    this.native = native;
    native.onOpen(() => this.onopen?.());
    native.onClosed(() => this.onclose?.());
    native.onMessage((message) => {
      const isText = typeof message === "string";
      this.onmessage?.({
        data: isText
          ? message
          : Uint8Array.from(new Uint8Array(message)).buffer,
      });
    });
  }

  /** The library drops what a closed channel is given. */
  put(data) {
    if (!this.native.isOpen()) return;
    if (typeof data === "string") this.native.sendMessage(data);
    else this.native.sendMessageBinary(Buffer.from(data));
  }

  send(data) {
    if (typeof data !== "string") wires.bytesSent += data.length;
    if (wires.meddle) wires.meddle(data, this);
    else this.put(data);
  }

  close() {
    this.native.close();
  }
}

export class RTCPeerConnection {
  connectionState = "new";
  localDescription = null;

  constructor({ iceServers }) {
    if (wires.moduleIsMissing)
      throw new Error("WebRTC native module not found.");
    this.native = new PeerConnection("phone", {
      iceServers: iceServers.map(({ urls }) => urls),
      bindAddress: "127.0.0.1",
      disableAutoNegotiation: true,
    });
    wires.connections.push(this);
    const found = (candidate) => {
      this.localDescription = this.native.localDescription();
      this.onicecandidate?.({ candidate });
    };
    this.native.onLocalCandidate((candidate) => found({ candidate }));
    this.native.onGatheringStateChange((state) => {
      if (state === "complete") found(null);
    });
    this.native.onStateChange((state) => {
      this.connectionState = state;
      this.onconnectionstatechange?.();
    });
  }

  createDataChannel(label, options) {
    return new RTCDataChannel(this.native.createDataChannel(label, options));
  }

  createOffer = async () => ({ type: "offer" });
  createAnswer = async () => ({ type: "answer" });

  async setLocalDescription({ type }) {
    this.native.setLocalDescription(type);
    this.localDescription = this.native.localDescription();
  }

  async setRemoteDescription({ type, sdp }) {
    this.native.setRemoteDescription(sdp, type);
  }

  close() {
    this.native.close();
  }
}
