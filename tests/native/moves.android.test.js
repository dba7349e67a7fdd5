import { describeOffer } from "../../core/group/describeMoves";
import { needingLink } from "../../core/group/moves";
import { writeJoinFragment } from "../../core/wire/joinLink";
import {
  allKnowEachOther,
  circle,
  joinFrom,
  keptRelay,
} from "./support/circle";
import { createFriend } from "./support/relay";
import { openScreens } from "./support/screens";
import { until } from "./support/until";

const [relay, otherRelay] = [keptRelay(), keptRelay()];

const titleFor = (one) => describeOffer(one.group, one.offers[0]).title;

test("once the others follow, whoever is shut out hears and sends nothing, and sounds sent meanwhile wait", async () => {
  const [ana, ben, mal] = await circle(relay, "Ana", "Ben", "Mal");
  const before = ben.group;
  await ben.app.muteSound(before.id, before.sounds[2].id, true);
  await ben.app.patchMember(before.id, mal.tag, { localName: "Mal" });
  // Pressed twice, it moves once.
  await Promise.all([ana.move([ben]), ana.move([ben])]);
  expect(ana.group.moves).toBe(1);
  await ben.hasShown(1);
  expect(ben.shown).toEqual(["Ana shut out Mal"]);
  await ana.hold("One");

  await ben.follow();
  await allKnowEachOther([ana, ben]);
  expect(ben.app.allGroups().map(({ id }) => id)).toEqual([before.id]);
  expect(ben.group.sounds.map(({ muted }) => muted)).toEqual([
    false,
    false,
    true,
  ]);
  expect(await mal.sendOn(before, "Two")).toMatchObject({ recipients: 0 });
  await ben.hold("Two");
  await ana.hasShown(1);
  expect([ana.heard, ben.heard, mal.shown]).toEqual([
    ["🔔 Two"],
    ["🔔 One"],
    [],
  ]);
  await mal.counts();
  expect(titleFor(mal)).toBe("Ana moved the group without you");
  expect(JSON.stringify([...mal.parts.get("storage")])).not.toContain(
    ana.group.topicId,
  );
});

test("the one shut out cannot take the others along: its move comes second, and the mover ignores it", async () => {
  const [ana, ben, mal] = await circle(relay, "Ana", "Ben", "Mal");
  ben.kill();
  await ana.move([ben]);
  await until(() => mal.offers[0]);
  // As a changed app could, it still counts the mover.
  await mal.app.patchMember(mal.group.id, ana.tag, { inGroup: true });
  await mal.move([ana, ben]);
  await ana.open();
  await ben.open();
  expect(ben.offers.map(({ mover }) => mover)).toEqual([ana.tag, mal.tag]);
  expect(ana.offers).toEqual([]);
  await ben.follow();
  await allKnowEachOther([ana, ben]);
  expect(ben.offers).toEqual([]);
});

test("of two moves at once, everybody ends up on the one that reached the relay first", async () => {
  const [ana, ben, cat, mal] = await circle(relay, "Ana", "Ben", "Cat", "Mal");
  await Promise.all([ana.move([ben, cat]), ben.move([ana, cat])]);
  const [first, second] = [ana, ben].sort(
    (a, b) => a.group.handovers[0].at - b.group.handovers[0].at,
  );
  await second.follow();
  await cat.follow();
  await allKnowEachOther([ana, ben, cat]);
  expect(first.offers).toEqual([]);
  await cat.hold("One");
  for (const one of [ana, ben]) await until(() => one.heard.length === 1);
  expect(mal.heard).toEqual([]);
});

test("a member who is away through two moves and a wiped relay follows both", async () => {
  const [ana, ben, dan, mal] = await circle(relay, "Ana", "Ben", "Dan", "Mal");
  dan.kill();
  await ana.move([ben, dan]);
  await ben.follow();
  await ben.counts(ana, dan);
  await ben.move([ana, dan], { relay: otherRelay.url });
  await ana.follow();
  await ana.hold("Three");
  mal.kill();
  await relay.wipe();
  const handoversPut = (one) =>
    one.requests.some(({ url }) => url.endsWith("/handover"));
  for (const one of [ana, ben]) {
    await one.open();
    await until(() => handoversPut(one));
    await one.settled();
  }

  await dan.open();
  await dan.follow();
  await dan.follow();
  await allKnowEachOther([ana, ben, dan]);
  expect([dan.group.relay, dan.heard]).toEqual([otherRelay.url, ["🔔 Three"]]);
});

test("a member with no key pair is named as needing a link, and is no longer counted", async () => {
  const mia = await createFriend(relay);
  const ana = await joinFrom({ file: () => mia.file }, "Ana");
  const [{ deviceTag: tag }] = ana.group.members;
  await ana.counts({ tag });
  await ana.move([{ tag }]);
  expect(needingLink(ana.group).keyless).toEqual([tag]);
  await ana.counts();
});

test("with the old relay gone a new link moves a member, and an old file only merges", async () => {
  const [ana, ben] = await circle(relay, "Ana", "Ben");
  const oldFile = await ana.file();
  const groupId = ben.group.id;
  await relay.whileStopped(async () => {
    await ana.move([ben], { relay: otherRelay.url, told: false });
    expect(needingLink(ana.group).untold).toEqual([ben.tag]);
    await ana.hold("One");

    const screens = await openScreens(ben);
    await ben.app.openJoinLink(writeJoinFragment(ana.group));
    await screens.sees(/says that "Family" has moved to 127/);
    expect(ben.group.relay).toBe(relay.url);
    await screens.press("Follow");
    await screens.onBoard();
    await allKnowEachOther([ana, ben]);
    await ben.hasShown(1);
    expect(needingLink(ana.group).untold).toEqual([]);

    await ben.pick(oldFile);
    await screens.press("Merge into existing group");
    await until(() => !screens.button("Merge into existing group"));
  });
  expect(ben.app.allGroups()).toMatchObject([
    { id: groupId, topicId: ana.group.topicId },
  ]);
  expect(ben.heard).toEqual(["🔔 One"]);
});
