/**
 * exerciseCore.js
 * Puts core/ through its main jobs. hermes.test.js
 * runs it on both Hermes and Node.
 */

import { base64, hex } from "@scure/base";
import { audioName } from "../../core/audio/audioName.js";
import { probeAudio } from "../../core/audio/audioProbe.js";
import { cutM4a } from "../../core/audio/m4aCut.js";
import { cutMp3 } from "../../core/audio/mp3Cut.js";
import { indexMp3 } from "../../core/audio/mp3Index.js";
import { boardDigest, createBoard, putSound } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { readGroupFile, writeGroupFile } from "../../core/file/groupFile.js";
import { createGroup } from "../../core/group/group.js";
import { planNotifications, receiveBings } from "../../core/group/receive.js";
import {
  newDeviceTag,
  newKeySeed,
  newTopic,
  newUuid,
} from "../../core/identity.js";
import { countCharacters } from "../../core/text.js";
import { openHandover, sealHandover } from "../../core/wire/handover.js";
import { joinLink, readJoinLink } from "../../core/wire/joinLink.js";
import { publicKeyOf, secretKeyFor } from "../../core/wire/keyPair.js";
import { sealBing } from "../../core/wire/messages.js";

export async function exerciseCore({ mp3, m4a }) {
  let seed = 1;
  const random = (count) =>
    new Uint8Array(count).map(() => (seed = (seed * 75 + 74) % 65537));
  const now = Date.UTC(2030, 0, 1);

  const clip = cutMp3(indexMp3(base64.decode(mp3)), 500, 1500).bytes;
  const audio = await audioName(clip, "mp3");
  const add = (board, label) =>
    putSound(
      board,
      {
        id: newUuid(random),
        label,
        emoji: "👨‍👩‍👧",
        colour: "#E53935",
        durationMs: 1000,
        audio,
      },
      { author: "0123456789abcdef", now },
    );
  const start = createBoard({
    ...newTopic(random),
    relay: "https://relay.example",
    name: "Família 家",
    emoji: "🇧🇷",
  });
  const board = add(start, "Dîner");
  const file = await writeGroupFile({
    board: { ...board, members: [] },
    audio: new Map([[audio, clip]]),
  });
  const read = await readGroupFile(file);

  const group = createGroup(read.board, { id: newUuid(random), now });
  const sealed = sealBing(
    group,
    { soundId: board.sounds[0].id, senderTag: newDeviceTag(random), now },
    random,
  );
  const received = receiveBings(
    { ...group, members: [] },
    [{ ...sealed, at: now }],
    { deviceTag: newDeviceTag(random), now, relayNow: now },
  );
  const [notification] = planNotifications([received], {
    now,
    mayPlay: () => true,
  });

  const secretKey = secretKeyFor(newKeySeed(random), board.topicId);
  const deviceTag = newDeviceTag(random);
  const publicKey = publicKeyOf(secretKey);
  const to = { ...newTopic(random), relay: board.relay, moves: 1 };
  const handover = sealHandover(
    {
      from: board,
      to,
      mover: deviceTag,
      stay: [{ deviceTag, publicKey }],
      out: [],
    },
    secretKey,
    random,
  ).sealed;
  const { channel } = openHandover(handover, board, {
    pinOf: () => publicKey,
    secretKeys: new Map([[deviceTag, secretKey]]),
  });

  return {
    handover,
    channel,
    sealed,
    notification: [notification.title, notification.body],
    clip: probeAudio(read.audio.get(audio)),
    recording: probeAudio((await cutM4a(base64.decode(m4a), 0, 500, {})).bytes),
    file: hex.encode(file),
    merged: boardDigest(mergeBoards(board, add(start, "Lunch"))),
    invitation: readJoinLink(joinLink("https://site.example", board)),
    characters: countCharacters("👨‍👩‍👧🇧🇷é"),
    refusal: await readGroupFile(random(300)).catch(({ message }) => message),
  };
}
