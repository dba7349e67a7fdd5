import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { clip, createFriend, relayForTests } from "./support/relay";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
let mia, phone, groupId;

beforeEach(async () => {
  mia = await createFriend(relay);
  phone = await new Phone().open();
  groupId = await phone.join(mia.file);
  await until(() => phone.system.service);
});

const soundChannels = () =>
  [...phone.system.channels.values()].filter(
    ({ id, deleted }) => id.startsWith("group-sound") && !deleted,
  );
const channelNames = () => soundChannels().map(({ name }) => name);
const groupNames = () =>
  [...phone.system.channelGroups.values()].map(({ name }) => name);

async function editHello(changes) {
  const [hello] = phone.app.getGroup(groupId).sounds;
  await phone.app.saveSound(groupId, { ...hello, ...changes });
  await phone.settled();
}

describe("channels", () => {
  test("an import makes one for each sound, of normal importance, and the notification uses it", async () => {
    expect(groupNames()).toEqual(["🏡 Family"]);
    expect(channelNames()).toEqual(["👋 Hello", "🍝 Dinner"]);
    for (const channel of soundChannels()) {
      expect(channel).toMatchObject({ importance: 3, bypassDnd: false });
    }
    await mia.send("Dinner");
    await phone.hasShown(1);

    const [{ request }] = phone.system.posted;
    expect(request.trigger.channelId).toBe(soundChannels()[1].id);
    expect(Buffer.from(phone.system.heard[0])).toEqual(
      Buffer.from(clip(2, "m4a").bytes),
    );
  });

  test("new audio takes a new one, and a new name keeps the old", async () => {
    const [before] = soundChannels();
    await editHello({ label: "Hi" });
    await phone.app.renameGroup(groupId, { name: "Home", emoji: "🏠" });
    await phone.settled();
    expect(soundChannels()[0]).toMatchObject({ id: before.id, name: "👋 Hi" });
    expect(groupNames()).toEqual(["🏠 Home"]);

    await editHello({ clip: clip(3) });
    expect(channelNames()).toEqual(["🍝 Dinner", "👋 Hi"]);
    expect(phone.system.channels.get(before.id).deleted).toBe(true);
  });

  test("they go with their sound and their group, and a private copy keeps its own", async () => {
    const copyId = await phone.app.copyGroupPrivately(groupId);
    await phone.app.deleteSound(groupId, mia.idOf("Hello"));
    await phone.settled();
    expect(soundChannels()).toHaveLength(3);

    await phone.app.deleteGroup(groupId);
    await phone.settled();
    expect(soundChannels().map((one) => one.groupId)).toEqual([copyId, copyId]);
    expect([...phone.system.channelGroups.keys()]).toEqual([copyId]);
  });

  test("a start repairs what a kill left undone", async () => {
    const [hello] = soundChannels();
    phone.system.channels.delete(hello.id);
    phone.system.channels.set("group-sound.x", { id: "group-sound.x" });
    await phone.open();

    expect(channelNames()).toEqual(["🍝 Dinner", "👋 Hello"]);
  });

  test("one that its owner silenced in the settings stays silent", async () => {
    soundChannels()[0].importance = 2;
    await phone.open();
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(phone.system.heard).toEqual([]);
  });
});

describe("the service", () => {
  const isConnected = () =>
    phone.app.useAppStore.getState().relayStates[relay.url] === "connected";

  test("it runs only while some group is shared", async () => {
    await phone.app.leaveGroup(groupId);
    await until(() => !phone.system.service && !phone.system.triggers.size);
    await phone.open();
    expect(phone.system.service).toBeNull();

    await phone.app.markShared(groupId);
    await until(() => phone.system.service);
    expect(phone.system.triggers.size).toBe(1);
  });

  test("its notice makes no sound", () => {
    const { channelId } = phone.system.service.android;
    expect(phone.system.channels.get(channelId).sound).toBeUndefined();
  });

  test("in the background a sound arrives at once, and the sender is told so", async () => {
    phone.leaveApp();
    expect(await mia.send("Hello")).toMatchObject({ online: 1 });
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("in the background its timers run, so it finds a relay that comes back empty", async () => {
    phone.leaveApp();
    await relay.stop();
    await until(() => !isConnected());
    await relay.startAgain();
    await mia.register();
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("in the background it follows the phone from Wi-Fi to mobile data", async () => {
    phone.leaveApp();
    phone.changeNetwork({ type: "cellular" });
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("a socket that died while the phone slept is replaced at the next check", async () => {
    phone.leaveApp();
    phone.process.loseSockets();
    await mia.send("Hello");
    await phone.grantTime();
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("after a kill it comes back with no screen, shows what was missed, and listens on", async () => {
    phone.system.batteryOptimised = false;
    phone.kill();
    await mia.send("Hello");
    await phone.grantTime();
    await phone.hasShown(1);
    await mia.send("Dinner");
    await phone.hasShown(2);

    expect(phone.process.appState).toBe("background");
    expect(phone.system.service).not.toBeNull();
    expect(heardSeconds(phone)).toEqual([1, 2]);
  });

  test.each(["reboot", "update"])(
    "it listens straight after a %s, with no battery exemption",
    async (mishap) => {
      phone.kill();
      await mia.send("Hello");
      phone[mishap]();
      await phone.hasShown(1);
      expect(await mia.send("Dinner")).toMatchObject({ online: 1 });
      await phone.hasShown(2);

      expect(phone.process.appState).toBe("background");
      expect(heardSeconds(phone)).toEqual([1, 2]);
    },
  );

  test("it keeps the phone awake briefly for a sound, and not for a check that finds none", async () => {
    phone.leaveApp();
    await phone.grantTime();
    await phone.settled();
    expect(phone.system.wakeLocks).toEqual([]);

    await mia.send("Hello");
    await phone.hasShown(1);
    expect(phone.system.wakeLocks).toEqual([{ ms: 10000, postedBefore: 0 }]);
  });

  test("it follows the phone from one Wi-Fi to another", async () => {
    phone.leaveApp();
    phone.changeNetwork({ isInternetReachable: false });
    phone.changeNetwork({ isInternetReachable: true });
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("a start that Android refuses from the background is made on return", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    await phone.launch({ appState: "background" }).startApp();
    await until(() => warn.mock.calls.length > 0);
    warn.mockRestore();
    expect(phone.system.service).toBeNull();

    phone.returnToApp();
    await until(() => phone.system.service);
  });
});
