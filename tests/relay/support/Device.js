/**
 * Device.js
 * A device that speaks the wire protocol and nothing else, for tests.
 */

import { createHash, randomBytes } from "node:crypto";
import { WebSocket } from "ws";
import { CIPHER_BYTES, NONCE_BYTES } from "../../../core/limits.js";
import { until } from "./until.js";

export const newTopic = () => randomBytes(16).toString("hex");

export const sealed = (bytes = CIPHER_BYTES) => ({
  nonceB64: randomBytes(NONCE_BYTES).toString("base64"),
  cipherB64: randomBytes(bytes).toString("base64"),
});

export const noncesOf = (items) => items.map((item) => item.nonceB64);

/** A socket that keeps every frame, and how it closed. */
export class Stream {
  frames = [];
  closed = null;

  constructor(url, options) {
    this.socket = new WebSocket(`${url}/v1/stream`, options);
    this.socket.on("message", (data) => this.frames.push(JSON.parse(data)));
    this.socket.on("error", (error) => (this.error = error));
    this.socket.on("close", (code, reason) => {
      this.closed = { code, reason: reason.toString() };
    });
  }

  static async open(url, options) {
    const stream = new Stream(url, options);
    await new Promise((resolve, reject) =>
      stream.socket.once("open", resolve).once("error", reject),
    );
    return stream;
  }

  all(type) {
    return this.frames.filter((frame) => frame.type === type);
  }

  get bings() {
    return this.all("bing");
  }

  get ready() {
    return this.all("ready")[0];
  }

  /** The newest cards of a topic. */
  cards(topicId) {
    return this.all("cards").findLast((frame) => frame.topicId === topicId)
      ?.cards;
  }

  /** Waits for the bing with this nonce. */
  heard({ nonceB64 }) {
    return until(() => this.bings.find((bing) => bing.nonceB64 === nonceB64));
  }

  ended() {
    return until(() => this.closed);
  }

  async close() {
    this.socket.close();
    await this.ended();
  }
}

export default class Device {
  secret = randomBytes(32).toString("hex");
  id = createHash("sha256").update(this.secret).digest("hex").slice(0, 32);

  constructor(url, headers = {}) {
    this.url = url;
    this.headers = headers;
  }

  /** The same device, talking to another relay process. */
  via(url) {
    const { secret, id } = this;
    return Object.assign(new Device(url, this.headers), { secret, id });
  }

  async call(method, path, body, headers) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.secret}`,
        "content-type": "application/json",
        ...this.headers,
        ...headers,
      },
      body: typeof body === "object" ? JSON.stringify(body) : body,
    });
    const { status } = response;
    return { status, headers: response.headers, body: await response.json() };
  }

  path(topicId) {
    return `/v1/topics/${topicId}/subscriptions/${this.id}`;
  }

  register(topicId, card = {}) {
    return this.call("PUT", this.path(topicId), card);
  }

  unregister(topicId) {
    return this.call("DELETE", this.path(topicId));
  }

  /** Gives the answer, with the bing's own fields beside it. */
  async send(topicId, { nonceB64, cipherB64 } = sealed(), sendBy) {
    const bing = { topicId, nonceB64, cipherB64 };
    const headers = sendBy && { "send-by": sendBy };
    return { ...bing, ...(await this.call("POST", "/v1/send", bing, headers)) };
  }

  handOver(topicId, handover) {
    return this.call("PUT", `${this.path(topicId)}/handover`, handover);
  }

  online(topicId) {
    return this.call("GET", `/v1/topics/${topicId}/online`);
  }

  offer(topicId, to, offer) {
    return this.call("POST", "/v1/offers", { topicId, to, ...offer });
  }

  /** Opens a stream and says hello, without waiting for the backlog. */
  async greet(since = {}, { digests, ...options } = {}) {
    const stream = await Stream.open(this.url, {
      headers: this.headers,
      ...options,
    });
    stream.socket.send(
      JSON.stringify({ type: "hello", secret: this.secret, since, digests }),
    );
    return stream;
  }

  /** Opens a stream and waits for `ready`. */
  async connect(since, options) {
    const stream = await this.greet(since, options);
    await until(() => stream.ready ?? stream.closed);
    if (!stream.ready) throw new Error(`Closed: ${stream.closed.reason}`);
    return stream;
  }
}
