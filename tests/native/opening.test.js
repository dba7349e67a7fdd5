import { writeJoinFragment } from "../../core/wire/joinLink";
import { DOCUMENTS, toUri } from "./support/disk";
import Phone from "./support/Phone";
import { clip, createFriend, relayForTests } from "./support/relay";
import { openScreens } from "./support/screens";
import { isAndroid } from "./support/system";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
let mia, phone;

beforeEach(async () => {
  mia = await createFriend(relay);
  phone = await new Phone().open();
});

/** The URL with which a messenger opens the app on a file. */
function handOver(bytes) {
  if (isAndroid) {
    const uri = "content://chat.provider/item/4f2a";
    phone.disk.provided.set(uri, bytes);
    return uri;
  }
  const path = `${DOCUMENTS}/Inbox/Família 100%.bingbong`;
  phone.app.storage.makeFolder(`${DOCUMENTS}/Inbox`);
  phone.app.storage.writeBytes(path, bytes);
  return toUri(`/private${path}`);
}

const keptForBackup = () =>
  [...phone.disk.files.keys()].filter((path) => path.includes("/Inbox/"));

test("a group file opens the closed app, joins, and leaves no copy of its key behind", async () => {
  const screens = await openScreens(phone, { url: handOver(mia.file) });
  await screens.press("Join as new group");
  await screens.onBoard();
  await until(() => screens.button("Dinner"));

  expect(phone.app.allGroups()[0].topicId).toBe(mia.board.topicId);
  expect(keptForBackup()).toEqual([]);
});

/** Android keeps a shared file aside, and opens the app with a URL that only says so. */
function share(bytes) {
  const uri = handOver(bytes);
  return isAndroid
    ? { url: "groupsoundboard://expo-sharing", sharedUri: uri }
    : { url: uri };
}

test("a group file shared to the running app opens once", async () => {
  const screens = await openScreens(phone);
  await until(() => phone.process.events.listenerCount("url"));
  const { url, sharedUri = null } = share(mia.file);
  phone.process.sharedUri = sharedUri;
  phone.process.events.emit("url", { url });
  await screens.press("Join as new group");
  await screens.onBoard();

  expect(phone.process.sharedUri).toBeNull();
});

test("an MP3 shared to the closed app becomes a button in the chosen group", async () => {
  const groupId = await phone.join(mia.file);
  const screens = await openScreens(phone, share(clip(3).bytes));
  await screens.sees("Add this sound to");
  await screens.press("Family");
  await screens.sees("Shared sound");
  await until(() => !screens.button("Save").props.accessibilityState.disabled);
  await screens.press("Save");
  await screens.onBoard();

  const { durationMs } = phone.app.getGroup(groupId).sounds[2];
  expect(Math.round(durationMs / 1000)).toBe(3);
  expect(keptForBackup()).toEqual([]);
});

test("acceptance 9: a renamed text file, opened while the app runs, is refused", async () => {
  const screens = await openScreens(phone);
  await until(() => phone.process.events.listenerCount("url"));
  phone.process.events.emit("url", { url: handOver(Buffer.from("Hello")) });
  await screens.sees("This file isn't a valid group file.");

  expect(phone.app.allGroups()).toEqual([]);
});

testOnce(
  "a join link opens the closed app, and nothing contacts its relay before joining",
  async () => {
    const url = `groupsoundboard://join#${writeJoinFragment(mia.board)}`;
    const screens = await openScreens(phone, { url });
    await screens.sees("You're invited to");
    expect(phone.requests).toEqual([]);

    await screens.press("Join as new group");
    await until(async () => (await mia.send("Hello")).recipients === 1);
    await phone.hasShown(1);
    expect(phone.shown).toEqual(["New sound — ask for the updated group file"]);
  },
);

test("a tap on a notification opens its Board, from a closed app and a running one, and only once", async () => {
  const noor = await createFriend(relay, {
    name: "Friends",
    sounds: [{ label: "Cheers", emoji: "🥂", seconds: 1 }],
  });
  await phone.join(mia.file);
  await phone.join(noor.file);
  await noor.send("Cheers");
  await phone.hasShown(1);
  phone.kill();
  phone.tapNotification();
  const screens = await openScreens(phone);
  await until(() => screens.view.queryByLabelText("Cheers"));

  await mia.send("Dinner");
  await phone.hasShown(2);
  phone.tapNotification();
  await until(() => screens.view.queryByLabelText("Dinner"));
  expect(screens.view.queryByLabelText("Cheers")).toBeNull();
  expect(phone.system.lastTap).toBeNull();
});

test("acceptance 1 and acceptance 12: it starts empty, and the bundled demo group plays and can be deleted", async () => {
  const screens = await openScreens(phone);
  await until(() => screens.button("Create group"));
  expect(phone.app.allGroups()).toEqual([]);
  await screens.press("Add demo group");
  await screens.onBoard();
  const [{ id, sounds }] = phone.app.allGroups();
  await screens.touch(sounds[0].id, 100);
  await until(() => phone.parts.get("audio").played.length);

  await phone.app.deleteGroup(id);
  await phone.settled();
  await screens.press("Back to your groups");
  await until(() => screens.button("Add demo group"));
  expect([...phone.disk.files.keys()].join()).not.toMatch(/\.(mp3|wav)/);
});
