import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { readManifest, writeManifest } from "../../core/file/manifest.js";
import { compareChannels, identityOf } from "../../core/group/channel.js";
import { describeOffer } from "../../core/group/describeMoves.js";
import { createGroup } from "../../core/group/group.js";
import { activeMembers, findMember } from "../../core/group/members.js";
import {
  moveGroup,
  needingLink,
  openOffers,
  receiveHandover,
} from "../../core/group/moves.js";
import { restoreGroup } from "../../core/group/restore.js";
import { applyCards } from "../../core/group/roster.js";
import { isRetired, succeed, withSelf } from "../../core/group/succession.js";
import { newDeviceTag, newKeySeed, newTopic } from "../../core/identity.js";
import { CARD_BYTES, MAX_COUNTER } from "../../core/limits.js";
import { seal, unseal } from "../../core/wire/encryption.js";
import { openHandover, sealHandover } from "../../core/wire/handover.js";
import { readJoinLink, writeJoinFragment } from "../../core/wire/joinLink.js";
import { secretKeyFor } from "../../core/wire/keyPair.js";
import { memberCard, sealCard } from "../../core/wire/messages.js";
import { randomBytes } from "../support/boards.js";
import { boardOf, emptyBoard, idOf, upTo } from "./support.js";

const relay = "https://relay.example";
const board = { ...emptyBoard, relay };
const now = 1000;
let clock = 0;

function newMember() {
  const deviceTag = newDeviceTag(randomBytes);
  const device = { deviceTag, keySeed: newKeySeed(randomBytes) };
  const group = createGroup(board, { id: idOf(deviceTag), now });
  return {
    ...device,
    secretKey: secretKeyFor(device.keySeed, identityOf(board)),
    group: withSelf({ ...group, shared: true }, device, randomBytes),
  };
}

const [ana, ben, mal] = [newMember(), newMember(), newMember()];

const cardOf = ({ group, deviceTag }, changes) => ({
  ...sealCard(
    { ...memberCard(group, deviceTag), ...changes },
    board.keyB64,
    randomBytes,
  ),
  at: ++clock,
});

const seeing = (one, cards) => ({
  ...one,
  group: applyCards(one.group, cards, { ...one, now }),
});

function move(one, keep) {
  const keepTags = keep.map(({ deviceTag }) => deviceTag);
  const context = { device: one, now, randomBytes };
  const group = moveGroup(one.group, { relay, keepTags }, context);
  const { topicId, sealed } = group.handovers[0];
  return { group, frame: { ...sealed, topicId, at: ++clock } };
}

const offersTo = (one, ...frames) =>
  openOffers(
    frames.reduce(
      (group, each) => receiveHandover(group, each, one),
      one.group,
    ),
  );

const cards = [ana, ben, mal].map((one) => cardOf(one));

test("only those who stay can read the new channel, even with the old key and the handover", () => {
  const { group, frame } = move(seeing(ana, cards), [ben]);
  const { topicId, keyB64 } = group;
  const [offer] = offersTo(seeing(ben, cards), frame);
  assert.deepEqual(offer.channel, { topicId, keyB64, relay, moves: 1 });
  assert.deepEqual(offer.out, [mal.deviceTag]);

  assert.equal(offersTo(seeing(mal, cards), frame)[0].channel, null);
  const readable = unseal(frame, board.keyB64);
  assert.equal(unseal(readable.place, board.keyB64), null);
  const bytes = Buffer.from(readable.boxes, "base64");
  assert(!bytes.includes(Buffer.from(keyB64, "base64")));
  for (const secret of [topicId, keyB64]) {
    assert(!JSON.stringify(readable).includes(secret));
  }
  const posingAsBen = new Map([[ben.deviceTag, mal.secretKey]]);
  const pinOf = () => ana.group.self.publicKey;
  assert.equal(
    openHandover(frame, board, { pinOf, secretKeys: posingAsBen }),
    null,
  );
});

test("a forged card neither changes a pin nor pushes its member out", () => {
  const forgeries = [mal, ben].map(({ group }) =>
    cardOf(ben, { key: group.self.publicKey, revision: 99 }),
  );
  const shown = [[...cards, forgeries[0]], [...cards, forgeries[1]], cards];
  const { frame } = move(shown.reduce(seeing, seeing(ana, cards)), [ben]);
  assert(offersTo(seeing(ben, cards), frame)[0].channel);
  assert.equal(offersTo(seeing(mal, cards), frame)[0].channel, null);
});

test("nothing is pinned for a tag whose cards disagree, so it is sent no key", () => {
  for (const key of [undefined, ben.group.self.publicKey]) {
    const real = cardOf(ben, { key });
    const forged = cardOf(ben, { key: mal.group.self.publicKey });
    const { group, frame } = move(seeing(ana, [real, forged]), [ben]);
    assert.deepEqual(needingLink(group).keyless, [ben.deviceTag]);
    assert.deepEqual(offersTo(seeing(mal, cards), frame)[0].stay, [
      ana.deviceTag,
    ]);
  }
});

test("a member whose public key is no key cannot stop a move", () => {
  for (const key of ["nonsense", "A".repeat(43), `AQ${"A".repeat(41)}`]) {
    const seen = seeing(ana, [cards[1], cardOf(mal, { key })]);
    const { group } = move(seen, [ben, mal]);
    assert.deepEqual(needingLink(group).keyless, [mal.deviceTag]);
  }
});

test("a handover in another's name, or with any field changed, is dropped", () => {
  const reader = seeing(ben, cards);
  const to = { ...newTopic(randomBytes), relay, moves: 1 };
  const posed = sealHandover(
    { from: board, to, mover: ana.deviceTag, stay: [ben.group.self], out: [] },
    mal.secretKey,
    randomBytes,
  );
  const framed = (sealed) => ({ ...sealed, topicId: board.topicId, at: 1 });
  assert.deepEqual(offersTo(reader, framed(posed.sealed)), []);

  const real = unseal(move(seeing(ana, cards), [ben]).frame, board.keyB64);
  const other = unseal(posed.sealed, board.keyB64);
  const resealed = (changes) =>
    framed(seal({ ...real, ...changes }, board.keyB64, randomBytes, 2048));
  assert.equal(offersTo(reader, resealed(), resealed()).length, 1);
  for (const field of ["out", "ephemeral", "boxes", "place", "signature"]) {
    assert.deepEqual(offersTo(reader, resealed({ [field]: other[field] })), []);
  }
  const property = fc.property(
    fc.constantFrom(...Object.keys(real)),
    fc.jsonValue({ maxDepth: 1 }).filter((value) => value !== 1),
    (field, value) =>
      offersTo(reader, resealed({ [field]: value })).length === 0,
  );
  fc.assert(property, { seed: 7, numRuns: 100 });
});

test("the fullest group on the longest address fits one handover, and the fullest card one card", () => {
  const to = {
    ...newTopic(randomBytes),
    relay: `https://${"a".repeat(192)}`,
    moves: MAX_COUNTER,
  };
  const stay = upTo(256).map(() => ({
    ...ben.group.self,
    deviceTag: newDeviceTag(randomBytes),
  }));
  const whole = { from: board, to, mover: ana.deviceTag, stay, out: [] };
  const { sealed } = sealHandover(whole, ana.secretKey, randomBytes);
  const opened = openHandover(sealed, board, {
    pinOf: () => ana.group.self.publicKey,
    secretKeys: new Map([[stay[255].deviceTag, ben.secretKey]]),
  });
  assert.deepEqual(opened.channel, to);

  const removed = Object.fromEntries(upTo(60).map((i) => [idOf(`x${i}`), i]));
  const heir = succeed(ben.group, { ...ana, ...ana.group.self }, now);
  const full = {
    ...heir,
    ...boardOf(upTo(48)),
    removed,
    revision: MAX_COUNTER,
  };
  const card = { ...memberCard(full, ben.deviceTag, Date.now()), moved: true };
  assert(JSON.stringify(card).length <= CARD_BYTES - 16);
});

test("a group's identity outlives its channel, in links and in files", () => {
  const { group } = move(seeing(ana, cards), [ben]);
  const carriers = [
    (one) => readJoinLink(writeJoinFragment(one)),
    (one) => readManifest(JSON.parse(JSON.stringify(writeManifest(one)))),
  ];
  for (const carry of carriers) {
    const [before, after] = [carry(ana.group), carry(group)];
    assert(!("origin" in before));
    assert.equal(identityOf(after), identityOf(before));
    assert.deepEqual(
      [
        compareChannels(ben.group, after),
        compareChannels(group, before),
        compareChannels(group, after),
      ],
      ["moved", "earlier", "same"],
    );
  }
});

test("only the holder of a backup can take a device's place", () => {
  const heirOf = (secretKey) => {
    const one = newMember();
    const old = { ...ana.group.self, secretKey };
    return cardOf({ ...one, group: succeed(one.group, old, now) });
  };
  const after = (one, card) =>
    seeing(seeing(one, cards), [...cards, card]).group;
  const forged = heirOf(mal.secretKey);
  assert(!isRetired(after(ana, forged)));
  assert.equal(activeMembers(after(ben, forged)).length, 3);

  const real = heirOf(ana.secretKey);
  assert(isRetired(after(ana, real)));
  assert.equal(findMember(after(ben, real), ana.deviceTag).inGroup, false);
  assert.equal(after(ben, real).events[0].kind, "changedDevice");
});

/** Ana's backup is restored on a tablet, and her phone then joins again. */
function anaOnTwoDevices() {
  const one = newMember();
  const old = { ...ana.group.self, secretKey: ana.secretKey };
  const tablet = { ...one, group: succeed(one.group, old, now) };
  const { group } = seeing(seeing(ana, cards), [cardOf(tablet)]);
  const back = withSelf({ ...group, shared: true }, ana, randomBytes);
  return { tablet, phone: { ...ana, group: back } };
}

test("a device that is shut out cannot use the key pair in the backup that it restored", () => {
  const { tablet, phone } = anaOnTwoDevices();
  const all = [cards[1], cardOf(tablet), cardOf(phone)];
  const hiding = [all[0], all[2], cardOf(tablet, { replaces: undefined })];
  const movers = [seeing(ben, cards), phone].map((one) =>
    [all, hiding].reduce(seeing, one),
  );
  for (const mover of movers) {
    const { frame } = move(mover, [phone, ben]);
    assert.equal(offersTo(seeing(tablet, all), frame)[0].channel, null);
  }
  const [{ group }, together] = [[phone], [phone, tablet]].map((keep) =>
    move(movers[0], keep),
  );
  assert.deepEqual(needingLink(group).keyless, [phone.deviceTag]);
  assert(offersTo(seeing(phone, all), together.frame)[0].channel);
  assert(!findMember(group, tablet.deviceTag).heirOf);
});

test("a device that has joined again is not dropped by late news that it was replaced", () => {
  const { tablet, phone } = anaOnTwoDevices();
  const late = [cardOf(phone), cardOf(tablet)];
  const { group } = [cards, late, late].reduce(seeing, ben);
  assert.deepEqual(
    activeMembers(group).map(({ deviceTag }) => deviceTag),
    [phone.deviceTag, tablet.deviceTag],
  );
});

test("the later of two movers is told whom following lets back in", () => {
  const first = move(seeing(ana, cards), [ben, mal]);
  const second = move(seeing(ben, cards), [ana]);
  const handovers = [{ ...second.group.handovers[0], at: second.frame.at }];
  const later = { ...ben, group: { ...second.group, handovers } };
  const [offer] = offersTo(later, first.frame);
  assert.match(describeOffer(later.group, offer).title, /lets .+ back in$/);
  const [plain] = offersTo(seeing(ben, cards), first.frame);
  assert.doesNotMatch(
    describeOffer(seeing(ben, cards).group, plain).title,
    /back in/,
  );
});

test("a backup in a member's name, without its key, neither changes its pin nor pushes it out", () => {
  const { group } = seeing(ben, cards);
  const context = { id: group.id, device: ben, now, randomBytes };
  const [forged, real] = [mal, ana].map(({ secretKey }) => {
    const old = { ...ana.group.self, secretKey };
    const restored = restoreGroup(group, ana.group, old, context);
    return findMember(restored, ana.deviceTag);
  });
  assert.deepEqual(forged, findMember(group, ana.deviceTag));
  assert.equal(real.inGroup, false);
});
