import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { createGroup } from "../../core/group/group.js";
import { activeMembers, applyFileMembers } from "../../core/group/members.js";
import { receiveBings } from "../../core/group/receive.js";
import { applyCards, withoutRegistration } from "../../core/group/roster.js";
import { LOST_MEMBER_PATIENCE_MS } from "../../core/limits.js";
import { seal } from "../../core/wire/encryption.js";
import { sealBing } from "../../core/wire/messages.js";
import { randomBytes } from "../support/boards.js";
import { emptyBoard, idOf } from "./support.js";

const TAGS = ["a", "b", "c", "d"].map((digit) => digit.repeat(16));
const board = emptyBoard;
const countedBy = ({ group }) =>
  activeMembers(group)
    .map(({ deviceTag }) => deviceTag)
    .sort();

/**
 * A relay that is a Map of cards, and devices that run the real rule. The model
 * is what is so: a device is in the group while it has a `stay`.
 */
class World {
  now = 1;
  cards = new Map();
  bings = [];
  backups = [];
  files = [];
  lostData = false;
  devices = TAGS.map((tag) => ({ tag, stay: null, online: true, queue: null }));

  tell(device) {
    if (!device.online || !device.group || !this.cards.has(device.tag)) return;
    const others = [...this.cards].filter(([tag]) => tag !== device.tag);
    const frame = { others, ownAt: this.cards.get(device.tag).at };
    if (device.queue) device.queue.push(frame);
    else this.take(device, frame);
  }

  take(device, { others, ownAt }) {
    const context = { deviceTag: device.tag, now: this.now, ownAt };
    const cards = others.map(([, card]) => card);
    device.group = applyCards(device.group, cards, context);
    const counted = countedBy(device);
    for (const [tag, card] of others) {
      if (counted.includes(tag)) device.met.add(card.stay);
    }
  }

  /** What src/sync/registrations.js does, until nobody has more to say. */
  settle() {
    for (const device of this.devices) {
      if (!device.online || device.queue) continue;
      const { tag, group, stay } = device;
      const wanted = group && `${group.revision} ${group.lastNewcomerAt}`;
      if (group ? group.registration === wanted : !this.cards.has(tag))
        continue;
      if (group) {
        const card = { v: 1, deviceTag: tag, revision: 0, seat: stay };
        const sealed = seal(card, board.keyB64, randomBytes);
        this.cards.set(tag, { ...sealed, at: ++this.now, stay });
        device.group = { ...group, registration: wanted };
      } else this.cards.delete(tag);
      this.devices.forEach((one) => this.tell(one));
      return this.settle();
    }
  }

  connect(device) {
    Object.assign(device, { online: true, queue: null });
    if (!device.group) return;
    if (this.cards.has(device.tag)) this.tell(device);
    else device.group = withoutRegistration(device.group, this.now);
    this.hear(device, this.bings);
  }

  hear(device, frames) {
    const { now } = this;
    const context = { deviceTag: device.tag, now, relayNow: now };
    device.group = receiveBings(device.group, frames, context).group;
  }

  replaceData(cards) {
    this.lostData = true;
    this.cards = new Map(cards);
    for (const one of this.devices) if (one.online) this.connect(one);
  }

  import(device, pick) {
    const members = this.files[pick % this.files.length] ?? [];
    const context = { deviceTag: device.tag, now: this.now };
    device.group = applyFileMembers(device.group, members, context);
  }
}

const ACTS = {
  join(world, device, pick) {
    if (device.stay) return world.import(device, pick);
    const group = createGroup(board, { id: idOf(device.tag), now: world.now });
    device.group = { ...group, shared: true, knowsMembers: false };
    device.stay = `${device.tag} ${++world.now}`;
    device.met = new Set();
    device.queue &&= [];
    world.import(device, pick);
  },
  leave: (world, device) =>
    Object.assign(device, { stay: null, group: null, queue: null }),
  shareFile(world, { tag, group }) {
    if (group) world.files.push([{ deviceTag: tag }, ...activeMembers(group)]);
  },
  edit(world, device) {
    device.group &&= { ...device.group, revision: device.group.revision + 1 };
  },
  send(world, { tag, group }) {
    if (!group) return;
    const bing = { soundId: idOf("sound"), senderTag: tag, now: world.now };
    world.bings.push({ ...sealBing(group, bing, randomBytes), at: world.now });
  },
  goAway: (world, device) => Object.assign(device, { online: false }),
  comeBack: (world, device) => world.connect(device),
  stall: (world, device) => (device.queue ??= []),
  resume(world, device) {
    const frames = device.online ? device.queue : [];
    device.queue = null;
    for (const frame of frames ?? []) world.take(device, frame);
  },
};

const LOSSES = {
  backUp: (world) => world.backups.push([...world.cards]),
  restore: (world, device, pick) =>
    world.replaceData(world.backups[pick % world.backups.length]),
  wipe: (world) => world.replaceData([]),
};

function check(world) {
  for (const device of world.devices) {
    if (!device.group || !device.online || device.queue) continue;
    const counted = countedBy(device);
    const others = world.devices.filter((other) => other !== device);
    for (const { tag, stay } of others) {
      if (device.met.has(stay))
        assert(counted.includes(tag), "One is dropped.");
    }
    if (world.lostData) continue;
    const listed = others.filter(({ tag }) => world.cards.has(tag));
    assert.deepEqual(
      counted,
      listed.map(({ tag }) => tag),
    );
  }
}

/** Once everybody has been online, and again when patience has run out, all agree. */
function checkTheEnd(world) {
  for (const wait of [0, LOST_MEMBER_PATIENCE_MS + 1]) {
    world.now += wait;
    world.devices.forEach((device) => world.connect(device));
    world.settle();
  }
  const members = world.devices.filter(({ stay }) => stay);
  for (const device of members) {
    const others = members.filter((other) => other !== device);
    assert.deepEqual(
      countedBy(device),
      others.map(({ tag }) => tag),
    );
  }
}

function holdsUnder(acts, numRuns) {
  const step = fc.tuple(
    fc.constantFrom("join", "join", ...Object.keys(acts)),
    fc.nat(TAGS.length - 1),
    fc.nat(9),
  );
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  const property = fc.property(steps, (story) => {
    const world = new World();
    for (const [act, who, pick] of story) {
      acts[act](world, world.devices[who], pick);
      world.settle();
      check(world);
    }
    checkTheEnd(world);
  });
  fc.assert(property, { seed: 12, numRuns });
}

const RUNS = 300;

test("through joins, leaves, files, absences and stalls, each device counts exactly who is there", () =>
  holdsUnder(ACTS, RUNS));

test("through wipes and restores too, nobody who stays is dropped, and all come to agree", () =>
  holdsUnder({ ...ACTS, ...LOSSES }, RUNS));
