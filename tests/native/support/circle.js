/**
 * circle.js
 * Several phones in one group, used through the store with no screens.
 */

import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { activeMembers, memberName } from "../../../core/group/members";
import { openOffers } from "../../../core/group/moves";
import { sealBing } from "../../../core/wire/messages";
import { createRelayTransport } from "../../../src/sync/transport/relayTransport";
import { startSite } from "../../support/site";
import Phone from "./Phone";
import { clip, random } from "./relay";
import { until } from "./until";

/** A real relay that keeps its data across stops, and can be backed up and restored. */
export function keptRelay() {
  const folder = mkdtempSync(join(tmpdir(), "kept-relay-"));
  const [live, saved] = [join(folder, "live"), join(folder, "saved")];
  const command = join(__dirname, "quickRelay.mjs");
  let site;
  const relay = {
    async start() {
      const env = { PORT: site?.port ?? "0", IP_LIMITS: "off", DATA_DIR: live };
      site = await startSite({ command, env });
      relay.url = site.url;
    },
    stop: () => site.stop(),
    async whileStopped(job) {
      await relay.stop();
      await job();
      await relay.start();
    },
    backUp: () =>
      relay.whileStopped(() => cpSync(live, saved, { recursive: true })),
    wipe: () => relay.whileStopped(() => rmSync(live, { recursive: true })),
    restore: () =>
      relay.whileStopped(() => {
        rmSync(live, { recursive: true });
        cpSync(saved, live, { recursive: true });
      }),
  };
  beforeAll(relay.start);
  afterAll(async () => {
    await relay.stop();
    rmSync(folder, { recursive: true });
  });
  return relay;
}

/** A phone whose first group is the one under test. */
export class Person extends Phone {
  get group() {
    return this.app.allGroups()[0];
  }

  get tag() {
    return this.app.getDevice().deviceTag;
  }

  get offers() {
    return openOffers(this.group);
  }

  nameOf = (other) => memberName(this.group, other.tag);

  /** Waits until its list of members is exactly these. */
  async counts(...others) {
    const listed = () => activeMembers(this.group).map((one) => one.deviceTag);
    const wanted = others.map(({ tag }) => tag).sort();
    await until(() => `${listed().sort()}` === `${wanted}`).catch(() => {});
    expect(listed().sort()).toEqual(wanted);
    await this.settled();
  }

  async file() {
    await this.app.sharePart((await this.app.prepareParts(this.group.id))[0]);
    return this.parts.get("shared files").at(-1).bytes;
  }

  /** Gives what the Import screen would be shown. */
  async pick(bytes) {
    this.parts.get("picker").next = { name: "picked", bytes };
    await this.app.pickGroupFile();
    return this.app.useAppStore.getState().incoming;
  }

  async hold(label) {
    await this.app.patchGroup(this.group.id, { lastSentAt: null });
    this.app.useAppStore.setState({ topicBusyUntil: {} });
    await this.app.holdSound(
      this.group.sounds.find((one) => one.label === label),
    );
  }

  /** Sends on any channel, as a changed app could. Gives the relay's answer. */
  sendOn(channel, label) {
    const { secret } = this.app.getDevice().relays[channel.relay];
    const { id } = this.group.sounds.find((one) => one.label === label);
    const bing = { soundId: id, senderTag: this.tag, now: Date.now() };
    return createRelayTransport({ relay: channel.relay, secret }).send(
      sealBing(channel, bing, random),
    );
  }

  /** Waits until the old relay, if `told`, has the handover. */
  async move(keep, { relay, told = true } = {}) {
    const keepTags = keep.map(({ tag }) => tag);
    await this.app.moveToNewChannel(this.group, { relay, keepTags });
    if (told) await until(() => this.group.handovers.at(-1).at);
    await this.settled();
  }

  async follow() {
    await this.app.follow(this.group, await until(() => this.offers[0]));
    await until(() => this.group.registration);
    await this.settled();
  }

  /** The sounds among its notifications. */
  get heard() {
    return this.shown.filter((body) => body.startsWith("🔔"));
  }
}

export async function newPerson(nickname) {
  const person = await new Person().open();
  if (nickname) await person.app.setNickname(nickname);
  return person;
}

export async function joinFrom(host, nickname) {
  const person = await newPerson(nickname);
  await person.join(await host.file());
  return person;
}

/** The first makes "Family", with the sounds One, Two and Three. All know each other. */
export async function circle(relay, ...nicknames) {
  const host = await newPerson(nicknames[0]);
  await host.app.setDefaultRelay(relay.url);
  const id = await host.app.addEmptyGroup({ name: "Family", emoji: "🏡" });
  for (const [index, label] of ["One", "Two", "Three"].entries()) {
    const sound = { label, emoji: "🔔", colour: "#D92B1C" };
    await host.app.saveSound(id, { ...sound, clip: clip(1 + index / 10) });
  }
  await host.app.setSwapping(id, false);
  await host.app.markShared(id);
  await until(() => host.group.ownCardAt);
  const people = [host];
  for (const nickname of nicknames.slice(1)) {
    people.push(await joinFrom(host, nickname));
  }
  await allKnowEachOther(people);
  return people;
}

/** Also waits until each has written its card after the last newcomer's. */
export async function allKnowEachOther(people) {
  for (const one of people) {
    await one.counts(...people.filter((other) => other !== one));
    await until(() => activeMembers(one.group).every(({ card }) => card));
    await until(() => one.group.ownCardAt >= one.group.lastNewcomerAt);
  }
}
