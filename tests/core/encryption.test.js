import assert from "node:assert/strict";
import { createDecipheriv, createHash, randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  isUuid,
  newRelayIdentity,
  newTopic,
  newUuid,
} from "../../core/identity.js";
import { seal, unseal } from "../../core/wire/encryption.js";
import {
  memberCard,
  openBing,
  openCard,
  sealBing,
  sealCard,
} from "../../core/wire/messages.js";
import { openOffer, sealOffer } from "../../core/wire/offers.js";
import { makeContents, randomBytes } from "../support/boards.js";

const group = { ...newTopic(randomBytes), revision: 7 };
const bing = { soundId: randomUUID(), senderTag: "0123456789abcdef", now: 0 };

test("a bing is AES-256-GCM of JSON padded with spaces, as OpenSSL reads it", () => {
  const envelope = sealBing(group, bing, randomBytes);
  assert.deepEqual(Object.keys(envelope), ["topicId", "nonceB64", "cipherB64"]);
  const cipher = Buffer.from(envelope.cipherB64, "base64");
  const decipher = createDecipheriv(
    "aes-256-gcm",
    Buffer.from(group.keyB64, "base64"),
    Buffer.from(envelope.nonceB64, "base64"),
  ).setAuthTag(cipher.subarray(-16));
  const text = decipher.update(cipher.subarray(0, -16)) + decipher.final();
  const expected = {
    v: 1,
    soundId: bing.soundId,
    revision: 7,
    senderTag: bing.senderTag,
    sentAt: "1970-01-01T00:00:00.000Z",
  };
  assert.equal(text, JSON.stringify(expected).padEnd(256));
});

test("what another key sealed, or anyone altered, opens to nothing", () => {
  const envelope = sealBing(group, bing, randomBytes);
  assert.equal(openBing(envelope, group.keyB64).soundId, bing.soundId);
  assert.equal(openBing(envelope, newTopic(randomBytes).keyB64), null);
  const flipped = Buffer.from(envelope.cipherB64, "base64");
  flipped[3] ^= 1;
  for (const cipherB64 of [flipped.toString("base64"), "", "?", undefined, 5]) {
    assert.equal(unseal({ ...envelope, cipherB64 }, group.keyB64), null);
  }
});

test("a card is no bing, a bing is no card, and neither holds a name", async () => {
  const { board } = await makeContents(["Dinner"], group);
  const card = memberCard({ ...board, needsFile: false }, bing.senderTag);
  assert.deepEqual(Object.keys(card), [
    "v",
    "deviceTag",
    "revision",
    "digest",
    "needsFile",
    "swaps",
    "named",
    "knows",
    "has",
    "gone",
    "weight",
    "key",
    "seat",
    "replaces",
  ]);
  assert.equal(
    openBing(sealCard(card, group.keyB64, randomBytes), group.keyB64),
    null,
  );
  assert.equal(
    openCard(sealBing(group, bing, randomBytes), group.keyB64),
    null,
  );
});

test("a card may lack its digest and needsFile", () => {
  const card = { v: 1, deviceTag: bing.senderTag, revision: 3 };
  assert.deepEqual(
    openCard(seal(card, group.keyB64, randomBytes), group.keyB64),
    {
      deviceTag: bing.senderTag,
      revision: 3,
      digest: null,
      needsFile: false,
      swaps: false,
      named: 0,
      knows: 2 ** 48,
      has: null,
      gone: null,
      weight: 0,
      publicKey: null,
      seat: null,
      replaces: null,
      moved: false,
    },
  );
});

test("a subscription ID is the start of its secret's SHA-256", () => {
  const { secret, pushSubscriptionId } = newRelayIdentity(randomBytes);
  assert.match(secret, /^[0-9a-f]{64}$/);
  assert.equal(
    pushSubscriptionId,
    createHash("sha256").update(secret).digest("hex").slice(0, 32),
  );
  assert(isUuid(newUuid(randomBytes)));
});

test("an offer opens only for its addressee, and keeps its outside address however many a phone has", () => {
  const [from, to] = ["a".repeat(16), "b".repeat(16)];
  const line = (n, protocol, type) =>
    `a=candidate:${n} 1 ${protocol} 2122260223 2001:db8::${n} 50000 typ ${type} generation 0\r\n`;
  const outside = line(99, "udp", "srflx");
  const locals = Array.from({ length: 80 }, (_, n) =>
    line(n, n % 2 ? "tcp" : "udp", "host"),
  );
  const sdp = `v=0\r\n${locals.join("")}${outside}a=fingerprint:sha-256 AB\r\n`;
  const message = { step: "offer", from, to, id: randomUUID(), sdp };
  const sealed = sealOffer(message, group.keyB64, randomBytes);
  assert.equal(Buffer.from(sealed.cipherB64, "base64").length, 3088);
  const opened = openOffer(sealed, group.keyB64, to);
  assert(opened.sdp.endsWith(`${outside}a=fingerprint:sha-256 AB\r\n`));
  assert.match(opened.sdp, / udp .* typ host/);
  assert.doesNotMatch(opened.sdp, / tcp /);
  assert.equal(openOffer(sealed, group.keyB64, from), null);
  assert.equal(openOffer(sealed, newTopic(randomBytes).keyB64, to), null);
});
