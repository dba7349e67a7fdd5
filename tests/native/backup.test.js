import { readGroupFile } from "../../core/file/groupFile";
import { findMember } from "../../core/group/members";
import { isRetired } from "../../core/group/succession";
import {
  allKnowEachOther,
  circle,
  keptRelay,
  newPerson,
} from "./support/circle";
import { clip } from "./support/relay";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = keptRelay();

async function backUp(person) {
  await person.app.backUpEverything();
  return new Uint8Array(person.parts.get("shared files").at(-1).bytes);
}

async function restore(person, bytes) {
  const { backup, error } = await person.pick(bytes);
  if (error) throw error;
  await person.app.restoreBackup(backup);
  await person.settled();
  return person;
}

const audioOn = async (person) => (await person.app.listAudio()).length;

test("a new phone gets everything and takes the old one's place, and the old one gives way", async () => {
  const [old, ben] = await circle(relay, "Ana", "Ben");
  const { id, sounds } = old.group;
  const quietHours = { enabled: false, from: 60, to: 120 };
  await old.app.updateDevice({ quietHours });
  await old.app.muteSound(id, sounds[1].id, true);
  await old.app.deleteSound(id, sounds[2].id);
  await old.app.patchMember(id, ben.tag, { localName: "Benny" });
  await old.app.muteGroup(await old.app.addDemoGroup(), null);
  await ben.app.patchMember(ben.group.id, old.tag, { localName: "Mum" });

  const fresh = await restore(await newPerson(), await backUp(old));
  await allKnowEachOther([fresh, ben]);
  await until(() => isRetired(old.group));
  expect(fresh.app.getDevice()).toMatchObject({
    nickname: "Ana",
    quietHours,
    defaultRelay: relay.url,
  });
  expect(fresh.app.allGroups().map(({ muted }) => muted)).toEqual([
    false,
    true,
  ]);
  expect(fresh.group.sounds.map(({ muted }) => muted)).toEqual([false, true]);
  expect([fresh.nameOf(ben), ben.nameOf(fresh)]).toEqual(["Benny", "Mum"]);
  expect(await audioOn(fresh)).toBe(await audioOn(old));
  await fresh.app.restoreSound(fresh.group.id, fresh.group.recentlyDeleted[0]);
  expect(await fresh.app.readAudio(fresh.group.sounds[2].filePath)).toEqual(
    new Uint8Array(clip(1.2).bytes),
  );

  await old.open();
  await until(
    async () => (await ben.sendOn(ben.group, "Two")).recipients === 1,
  );
  await ben.hold("One");
  await fresh.hasShown(1);
  expect([fresh.heard, old.heard]).toEqual([["🔔 One"], []]);

  await old.app.patchGroup(id, { shared: true });
  await allKnowEachOther([old, fresh, ben]);
});

testOnce(
  "a lost phone stops being counted, so a solo board's hold plays",
  async () => {
    const [old] = await circle(relay, "Ana");
    const bytes = await backUp(old);
    old.kill();
    const fresh = await restore(await newPerson(), bytes);
    await until(
      async () => (await fresh.sendOn(fresh.group, "One")).recipients === 0,
    );
    await fresh.counts();
    await fresh.hold("One");
    await until(() => fresh.parts.get("audio").played.length === 1);
  },
);

testOnce(
  "after a restore and a change of key, a stolen phone cannot get back in",
  async () => {
    const [old, ben] = await circle(relay, "Ana", "Ben");
    const fresh = await restore(await newPerson(), await backUp(old));
    await allKnowEachOther([fresh, ben]);
    await until(() => isRetired(old.group));
    await fresh.move([ben]);
    await ben.follow();
    await old.app.patchGroup(old.group.id, { shared: true });
    expect((await until(() => old.offers[0])).channel).toBe(null);
    await allKnowEachOther([fresh, ben]);
  },
);

testOnce(
  "a backup from before a move follows it, and the old phone's place goes along",
  async () => {
    const [ana, old, mal] = await circle(relay, "Ana", "Old", "Mal");
    const bytes = await backUp(old);
    await ana.move([old]);
    await old.follow();
    old.kill();
    const fresh = await restore(await newPerson(), bytes);
    await fresh.follow();
    await allKnowEachOther([ana, fresh]);
    expect(findMember(fresh.group, mal.tag).inGroup).toBe(false);
  },
);

testOnce(
  "a device in use keeps its groups and settings, and restoring twice changes nothing",
  async () => {
    const [old, ben] = await circle(relay, "Ana", "Ben");
    await old.app.muteSound(old.group.id, old.group.sounds[0].id, true);
    const used = await newPerson("Tablet");
    const id = await used.join(await ben.file());
    const sound = { label: "Four", emoji: "🔔", colour: "#D92B1C" };
    await used.app.saveSound(id, { ...sound, clip: clip(2) });
    await used.app.addEmptyGroup({ name: "Work", emoji: "💼" });
    await old.app.addEmptyGroup({ name: "Solo", emoji: "🎧" });
    const bytes = await backUp(old);

    for (let time = 0; time < 2; time++) {
      await restore(used, bytes);
      expect(used.app.allGroups().map(({ name }) => name)).toEqual([
        "Family",
        "Work",
        "Solo",
      ]);
      expect(used.group.sounds.map(({ muted }) => muted)).toEqual([
        true,
        false,
        false,
        false,
      ]);
      expect(used.app.getDevice().nickname).toBe("Tablet");
      await allKnowEachOther([used, ben]);
    }
    expect((await readGroupFile(await used.file())).audio.size).toBe(4);
  },
);

test("a backup that is cut short, changed or too big for the disk restores nothing", async () => {
  const [old] = await circle(relay, "Ana");
  await old.app.addDemoGroup();
  const bytes = await backUp(old);
  const changed = (at) => bytes.map((byte, i) => (i === at ? ~byte : byte));
  const fresh = await newPerson();
  async function refuses(file, message) {
    await expect(restore(fresh, file)).rejects.toThrow(message);
    expect([fresh.app.allGroups(), await audioOn(fresh)]).toEqual([[], 0]);
    expect(fresh.app.getDevice().nickname).toBe(null);
  }
  await refuses(bytes.slice(0, -1), "This backup is damaged.");
  await refuses(changed(100), "This backup is damaged.");
  await refuses(changed(bytes.length - 100), "This backup is damaged.");
  await refuses(bytes.with(24, 0x32), "needs a newer version");
  fresh.disk.freeBytes = bytes.length / 2;
  await refuses(bytes, /space|ENOSPC/);
});
