/**
 * Session.js
 * One device's socket, from its hello to its close. A relay holds very many,
 * so this is the WebSocket itself, and shares its listeners with all the others.
 */

import { WebSocket } from "ws";
import { MEGABYTE } from "../../core/limits.js";
import { CLOSE_CODES } from "../errors.js";
import { readHello } from "../protocol.js";
import { HEARTBEAT_FRAMES } from "./frames.js";

const MISSED_PONGS = 2;
// A device has nothing to say after its hello, but some send keepalives.
const FRAMES_PER_HEARTBEAT = 100;
// Dropping a slow reader loses nothing: it resumes from its cursors.
const MAX_UNSENT_BYTES = MEGABYTE;
const IDLE_UNSENT_BYTES = 32 * 1024;

export default class Session extends WebSocket {
  subscriptionId = null;
  /** The Replay that live frames must pass through, for as long as it matters. */
  replay = null;
  #hub;
  #socket;
  #network;
  #timer;
  #unansweredPings = 0;
  #framesHeard = 0;

  begin(hub, socket, network) {
    this.#hub = hub;
    this.#socket = socket;
    this.#network = network;
    this.#timer = setTimeout(Session.#tooLate, hub.helloMs, this);
    this.on("message", this.#onMessage);
    this.on("pong", this.#onPong);
    this.on("error", this.#onError);
    this.on("close", this.#onClose);
    hub.add(this);
  }

  get isOpen() {
    return this.readyState === WebSocket.OPEN;
  }

  /** Writes finished frames, unless too much is unread already. */
  write(frames) {
    if (!this.isOpen) return;
    if (this.#socket.writableLength > MAX_UNSENT_BYTES) this.drop("too_slow");
    else this.#socket.write(frames);
  }

  /** For a frame that may be lost, and so must never cost a device its stream. */
  writeIfIdle(frame) {
    if (this.#socket.writableLength < IDLE_UNSENT_BYTES) this.write(frame);
  }

  /** Gives how long the next cards should wait, for the sake of this address's limit. */
  writeCards(frame) {
    this.write(frame);
    return this.#hub.limits.borrowCardBytes(this.#network, frame.length);
  }

  /** Writes part of a replay. Resolves when the system has taken it or the socket has gone. */
  async writeBacklog(frames) {
    this.#hub.limits.chargeReplay(this.#network, frames.length);
    if (!this.isOpen) return;
    await new Promise((resolve) => this.#socket.write(frames, resolve));
  }

  /** Ends the stream. A reason with no close code is one that nobody would read. */
  drop(reason) {
    if (!this.isOpen) return;
    this.#hub.countDrop(reason);
    this.#hub.release(this);
    if (CLOSE_CODES[reason]) this.close(CLOSE_CODES[reason], reason);
    else this.terminate();
  }

  #onMessage(data, isBinary) {
    if (!this.isOpen) return;
    if (this.subscriptionId) return this.#countFrame();
    let hello;
    try {
      hello = readHello(isBinary ? "" : data.toString());
    } catch {
      return this.drop("bad_hello");
    }
    this.subscriptionId = hello.subscriptionId;
    clearTimeout(this.#timer);
    this.#timer = setInterval(Session.#beat, this.#hub.heartbeatMs, this);
    this.#hub.greet(this, hello.knownOf);
  }

  #countFrame() {
    this.#framesHeard += 1;
    if (this.#framesHeard > FRAMES_PER_HEARTBEAT) this.drop("too_many_frames");
  }

  #onPong() {
    this.#unansweredPings = 0;
    this.#countFrame();
  }

  // ws has already begun to close, with the code that fits.
  #onError() {
    this.#hub.countDrop("bad_frame");
  }

  #onClose() {
    clearTimeout(this.#timer);
    this.#hub.remove(this);
  }

  static #tooLate(session) {
    session.drop("no_hello");
  }

  static #beat(session) {
    if (session.#unansweredPings >= MISSED_PONGS) {
      return session.drop("no_pong");
    }
    session.#unansweredPings += 1;
    session.#framesHeard = 0;
    if (session.replay?.finished) session.replay = null;
    session.write(HEARTBEAT_FRAMES);
    session.#hub.confirm(session);
  }
}
