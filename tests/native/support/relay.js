/**
 * relay.js
 * The real relay for a test file, and friends who use it from outside the app.
 */

import { randomFillSync } from "node:crypto";
import { join } from "node:path";
import { audioName } from "../../../core/audio/audioName";
import { createBoard, putSound } from "../../../core/board/board";
import { SWATCHES } from "../../../core/board/colours";
import { writeGroupFile } from "../../../core/file/groupFile";
import * as identity from "../../../core/identity";
import { memberCard, sealBing, sealCard } from "../../../core/wire/messages";
import { createRelayTransport } from "../../../src/sync/transport/relayTransport";
import { risingTone } from "../../support/ffmpeg";
import { startSite } from "../../support/site";
import { until } from "./until";

export const random = (count) => randomFillSync(new Uint8Array(count));

/** With `quick`, the relay lets a friend send again at once. */
export function relayForTests({ quick = false } = {}) {
  const command = quick
    ? join(__dirname, "quickRelay.mjs")
    : join(__dirname, "../../../relay/main.js");
  let site;
  const start = async (PORT) =>
    (site = await startSite({ command, env: { PORT, IP_LIMITS: "off" } }));
  beforeAll(() => start("0"));
  afterAll(() => site.stop());
  return {
    get url() {
      return site.url;
    },
    stop: () => site.stop(),
    /** On the same port, with nothing remembered. */
    startAgain: () => start(site.port),
  };
}

const clips = new Map();

export function clip(seconds, format = "mp3") {
  const key = `${seconds}.${format}`;
  if (!clips.has(key)) clips.set(key, risingTone(seconds, "", format));
  return { bytes: clips.get(key), format, durationMs: seconds * 1000 };
}

export const HELLO = { label: "Hello", emoji: "👋", seconds: 1 };
export const DINNER = {
  label: "Dinner",
  emoji: "🍝",
  seconds: 2,
  format: "m4a",
};

/** Mia, who has made a group and shared its `file`. */
export async function createFriend(relay, options = {}) {
  const { name = "Family", sounds = [HELLO, DINNER] } = options;
  const deviceTag = identity.newDeviceTag(random);
  const { secret, pushSubscriptionId } = identity.newRelayIdentity(random);
  const transport = createRelayTransport({ relay: relay.url, secret });
  const audio = new Map();
  let board = createBoard({
    ...identity.newTopic(random),
    relay: relay.url,
    name,
    emoji: "🏡",
  });
  for (const { seconds, format, ...sound } of sounds) {
    const made = clip(seconds, format);
    const stored = await audioName(made.bytes, made.format);
    audio.set(stored, made.bytes);
    board = putSound(
      board,
      {
        ...sound,
        id: identity.newUuid(random),
        colour: SWATCHES[0].hex,
        durationMs: made.durationMs,
        audio: stored,
      },
      { author: deviceTag, now: Date.now() },
    );
  }
  const members = [{ deviceTag, nickname: "Mia" }];
  const friend = {
    board,
    file: await writeGroupFile({ board: { ...board, members }, audio }),
    idOf: (label) => board.sounds.find((sound) => sound.label === label).id,
    register: () =>
      transport.registerTopic(
        board.topicId,
        pushSubscriptionId,
        sealCard(memberCard(board, deviceTag), board.keyB64, random),
      ),
    seal: (soundId, keyB64 = board.keyB64) =>
      sealBing(
        { ...board, keyB64 },
        { soundId, senderTag: deviceTag, now: Date.now() },
        random,
      ),
    /** Gives the relay's answer, `{recipients, online}`. */
    post: (envelope) =>
      until(async () => {
        const answer = await transport.send(envelope);
        expect([200, 429]).toContain(answer.status);
        return answer.status === 200 && answer;
      }),
    send: (label) => friend.post(friend.seal(friend.idOf(label))),
  };
  await friend.register();
  return friend;
}
