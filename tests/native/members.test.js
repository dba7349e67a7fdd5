import { readGroupFile } from "../../core/file/groupFile";
import { groupTitle } from "../../core/group/group";
import { findMember } from "../../core/group/members";
import {
  allKnowEachOther,
  circle,
  joinFrom,
  keptRelay,
  newPerson,
} from "./support/circle";
import { openScreens } from "./support/screens";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = keptRelay();

test("one who joined, sent and left while we were away is heard, but not counted or passed on", async () => {
  const [ana, dan] = await circle(relay, "Ana", "Dan");
  dan.kill();
  const fay = await joinFrom(ana, "Fay");
  await fay.hold("One");
  await ana.hasShown(1);
  await fay.app.leaveGroup(fay.group.id);
  await ana.counts(dan);

  await dan.open();
  expect(dan.heard).toEqual(["🔔 One"]);
  await dan.counts(ana);
  const { board } = await readGroupFile(await dan.file());
  expect(board.members.map(({ nickname }) => nickname)).toEqual(["Dan", "Ana"]);
});

testOnce(
  "a file that lists people who have left counts only those who are there",
  async () => {
    const [ana, ben, ...leavers] = await circle(relay, "Ana", "Ben", "C", "D");
    const file = await ana.file();
    for (const one of leavers) await one.app.deleteGroup(one.group.id);
    await ana.counts(ben);

    const eve = await newPerson("Eve");
    await eve.join(file);
    await eve.counts(ana, ben);
    expect(eve.group.events).toEqual([]);
    await ben.app.mergeSameTopic(ben.group.id, await readGroupFile(file));
    await ben.counts(ana, eve);
  },
);

testOnce(
  "deleting one's only group during an outage is told when the relay is back",
  async () => {
    const [ana, ben] = await circle(relay, "Ana", "Ben");
    await relay.whileStopped(async () => {
      await ben.app.deleteGroup(ben.group.id);
      await until(() => ben.requests.some(({ method }) => method === "DELETE"));
    });
    await ana.counts();
  },
);

testOnce(
  "devices put right a relay that is restored from a backup",
  async () => {
    const [ana, old] = await circle(relay, "Ana", "Old");
    await relay.backUp();
    await old.app.deleteGroup(old.group.id);
    await ana.counts();
    old.kill();
    const nia = await joinFrom(ana, "Nia");
    await ana.app.renameGroup(ana.group.id, { name: "Us", emoji: "🏡" });
    await allKnowEachOther([ana, nia]);
    nia.kill();
    ana.kill();

    await relay.restore();
    await ana.open();
    await ana.counts(nia);
    await ana.hold("Two");
    await nia.open();
    await nia.hasShown(1);
    expect(nia.heard).toEqual(["🔔 Two"]);
    await until(() => findMember(ana.group, nia.tag).awaitedUntil === 0);
    await ana.counts(nia);
    await until(
      () => findMember(nia.group, ana.tag).card.revision === ana.group.revision,
    );
  },
);

testOnce(
  "members who drew the same animal, and groups that look the same, are told apart",
  async () => {
    const [ana] = await circle(relay, "Ana");
    const file = await ana.file();
    const whales = [];
    for (const deviceTag of ["0e00", "2e01"].map((one) =>
      one.padEnd(16, "0"),
    )) {
      const whale = await newPerson();
      await whale.app.updateDevice({ deviceTag });
      await whale.join(file);
      whales.push(whale);
    }
    await allKnowEachOther([ana, ...whales]);
    for (const one of [ana, ...whales]) {
      expect(whales.map(one.nameOf)).toEqual([
        "🐳 Brave Whale",
        "🐳 Calm Whale",
      ]);
    }

    await ana.app.copyGroupPrivately(ana.group.id);
    const titles = () => ana.app.allGroups().map(groupTitle);
    await until(() => new Set(titles()).size === 2);
    expect(titles()).toEqual(["🏡 Family", "🏡 Family (2)"]);
  },
);

testOnce(
  "a removed device still hears a hold, as the dialog says",
  async () => {
    const [ana, ben] = await circle(relay, "Ana", "Ben");
    await ana.app.patchMember(ana.group.id, ben.tag, { hidden: true });
    await ana.counts();
    await ana.hold("One");
    await ben.hasShown(1);
    expect([ben.heard, ana.parts.get("audio").played]).toEqual([
      ["🔔 One"],
      [],
    ]);
  },
);

testOnce(
  "the screens name who joined and who is muted, keep Activity on leaving, and say when a merge only copies",
  async () => {
    const [ana, ben] = await circle(relay, "Ana", "Ben");
    await ana.app.patchMember(ana.group.id, ben.tag, { localName: "Benny" });
    await ben.hold("One");
    await ana.hasShown(1);
    await ana.app.patchMember(ana.group.id, ben.tag, { muted: true });
    const screens = await openScreens(ana);
    await screens.press("Settings");
    await screens.press(/^Can I be reached/);
    await screens.sees("You may miss sounds");
    await screens.sees("🏡 Family: Benny");
    await screens.press("Back");
    await screens.press("Back");

    await screens.openGroup("Family");
    await screens.sees("Benny joined");
    await screens.press("OK");
    await until(() => !screens.text("Benny joined"));
    await screens.press("Group settings");
    await screens.press("Leave group");
    await screens.press("Leave");
    await screens.sees("1 member");
    await screens.press("Activity");
    await screens.sees("Benny joined");
    await until(() => screens.button(/^Replay One, Benny/));

    await ana.pick(await ben.file());
    await screens.press("Merge into existing group");
    await screens.sees("This only copies sounds");
  },
);
