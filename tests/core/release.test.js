/**
 * release.test.js
 * Devices that still run 0.1.0 must understand today's, and the other way round.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { boardDigest } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { readGroupFile, writeGroupFile } from "../../core/file/groupFile.js";
import { seal, unseal } from "../../core/wire/encryption.js";
import { joinLink, readJoinLink } from "../../core/wire/joinLink.js";
import {
  memberCard,
  openBing,
  openCard,
  sealBing,
} from "../../core/wire/messages.js";
import { manifestOf } from "../support/boards.js";
import {
  describeFile,
  fixtureBytes,
  fixtureJson,
  sha256,
} from "../support/release.js";

const { group, crowd, link, keyB64, card, bing } = fixtureJson("core.json");
const open = (name) => readGroupFile(fixtureBytes(`${name}.bingbong`));
const sameNonceAs = (sealed) => () =>
  new Uint8Array(Buffer.from(sealed.nonceB64, "base64"));

/** Fields may be added to a message. Those that 0.1.0 reads must stay. */
const assertHolds = (actual, expected) =>
  assert.deepEqual(actual, { ...actual, ...expected });

test("a 0.1.0 group file opens with its sounds, audio, order and members", async () => {
  const { board, audio } = await open("group");
  const { sounds, removed, ...identity } = group.file;
  assertHolds(board, { ...identity, relay: group.relay });
  assert.deepEqual(
    board.sounds.map(({ id, label, emoji, colour, audio: name }) => {
      return { id, label, emoji, colour, audio: sha256(audio.get(name)) };
    }),
    sounds,
  );
  assert.deepEqual(
    board.sounds.map(({ durationMs }) => durationMs),
    group.durationsMs,
  );
});

test("written again, it tells other programs the same", async () => {
  const file = await writeGroupFile(await open("group"));
  assert.deepEqual(await describeFile(file), group.file);
  const { relay, revision } = group;
  assertHolds(await manifestOf(file), { format: 1, relay, revision });
});

test("its board has the digest that 0.1.0 puts in a card", async () => {
  assert.equal(boardDigest((await open("group")).board), group.digest);
});

test("its edits win over the file that it grew from, whichever comes first", async () => {
  const { board: earlier } = await open("group-earlier");
  const { board: later } = await open("group");
  assert.notEqual(boardDigest(earlier), group.digest);
  assert.equal(boardDigest(mergeBoards(earlier, later)), group.digest);
  assert.equal(boardDigest(mergeBoards(later, earlier)), group.digest);
});

test("a 0.1.0 part file keeps its number, and the sounds that wait off the board", async () => {
  const contents = await open("crowd");
  assert.deepEqual(contents.board.part, { number: 2, of: 3 });
  assert.equal(boardDigest(contents.board), crowd.digest);
  const { sounds, waiting } = await manifestOf(await writeGroupFile(contents));
  assert.deepEqual(
    [sounds, waiting].map((list) => list.map(({ label }) => label)),
    [crowd.labels.slice(0, 48), crowd.labels.slice(48)],
  );
});

test("a 0.1.0 join link is read, and is written again byte for byte", () => {
  assertHolds(readJoinLink(link.text), link.invitation);
  assert.equal(joinLink(link.site, link.invitation), link.text);
});

test("0.1.0's card and bing decrypt, and the same values seal to the same bytes", () => {
  for (const { sealed, plain } of [card, bing]) {
    assert.deepEqual(unseal(sealed, keyB64), plain);
    assertHolds(sealed, seal(plain, keyB64, sameNonceAs(sealed)));
  }
});

test("a 0.1.0 card is understood, and today's card for that board says the same", async () => {
  const { v, ...fields } = card.plain;
  assertHolds(openCard(card.sealed, keyB64), fields);
  const { board } = await open("group");
  assertHolds(
    memberCard({ ...board, needsFile: true }, fields.deviceTag),
    card.plain,
  );
});

test("a 0.1.0 bing is understood, and today's bing for that sound says the same", async () => {
  const { soundId, senderTag, sentAt } = bing.plain;
  assertHolds(openBing(bing.sealed, keyB64), { soundId, senderTag });
  const { board } = await open("group");
  const sealed = sealBing(
    board,
    { soundId, senderTag, now: Date.parse(sentAt) },
    sameNonceAs(bing.sealed),
  );
  assert.equal(sealed.topicId, bing.sealed.topicId);
  assertHolds(unseal(sealed, keyB64), bing.plain);
});
