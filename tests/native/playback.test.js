import { Platform } from "react-native";

import Phone from "./support/Phone";
import { createFriend, relayForTests } from "./support/relay";
import { mountScreens, openScreens } from "./support/screens";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
const onlyOn = (platform) => (Platform.OS === platform ? test : () => {});
let mia, phone, screens, audio, hello;

beforeEach(async () => {
  mia = await createFriend(relay);
  phone = await new Phone().open();
  await phone.app.updateDevice({ nicknameAsked: true });
  const groupId = await phone.join(mia.file);
  [hello] = phone.app.getGroup(groupId).sounds;
  audio = phone.parts.get("audio");
  screens = await openScreens(phone);
});

const tap = () => screens.touch(hello.id, 100);
const sounding = () => [...audio.players].filter(({ isPlaying }) => isPlaying);
const marked = () => Object.keys(phone.app.useAppStore.getState().unplayable);

async function expectToPlay() {
  await tap();
  await until(() => sounding().length);
  expect(marked()).toEqual([]);
}

test("with no decoder left, a tap says so and the sound is not marked", async () => {
  audio.decoders = 0;
  await screens.openGroup("Family");
  await tap();
  await screens.sees("Couldn't start the sound.");
  expect(marked()).toEqual([]);
  audio.decoders = 32;
  // A tap would share the fate of a preload that began with none.
  await until(() => [...audio.players].every(({ isLoaded }) => isLoaded));
  await expectToPlay();
});

onlyOn("ios")("nor is it marked during a call", async () => {
  audio.inCall = true;
  await screens.openGroup("Family");
  await tap();
  await screens.sees("Couldn't start the sound.");
  expect(marked()).toEqual([]);
  audio.inCall = false;
  await expectToPlay();
});

test.each([
  ["missing", (app, path) => app.removeAudio(path)],
  ["undecodable", (app, path) => app.writeAudio(path, new Uint8Array(500))],
])("audio that is %s is marked", async (_, spoil) => {
  await spoil(phone.app, hello.filePath);
  await screens.openGroup("Family");
  await tap();
  await screens.sees("Can't play this sound");
  expect(marked()).toEqual([hello.filePath]);
});

onlyOn("android")(
  "swiped away in mid-sound and reopened, it is silent, then plays and records",
  async () => {
    await screens.openGroup("Family");
    await expectToPlay();
    await until(() => phone.system.service);
    const { process } = phone;
    phone.swipeAway();
    screens.view.unmount();
    await mia.send("Dinner");
    await phone.hasShown(1);
    await until(() => audio.players.size === 0);

    phone.returnToApp();
    screens = await mountScreens(phone);
    expect([phone.process, process.alive]).toEqual([process, true]);
    await screens.openGroup("Family");
    expect(audio.played).toHaveLength(1);
    await expectToPlay();
    await screens.press("Add sound");
    await screens.press("Record");
    await until(() => audio.recorder?.isRecording);

    phone.swipeAway();
    screens.view.unmount();
    await until(() => !audio.recorder && !audio.mode.allowsRecording);
  },
);
