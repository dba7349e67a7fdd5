import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { createFriend, relayForTests } from "./support/relay";
import { openScreens } from "./support/screens";
import { DEFAULT_TONE, isAndroid } from "./support/system";
import { until } from "./support/until";

const relay = relayForTests();
const TEST = "Raise a test notification";

async function openChecks({ joined }) {
  const phone = await new Phone().open();
  if (joined) await phone.join((await createFriend(relay)).file);
  const screens = await openScreens(phone);
  await screens.press("Settings");
  await screens.press(/Can I be reached\?/);
  return { phone, screens };
}

test("before any group, the test asks for the permission and plays the default tone", async () => {
  const { phone, screens } = await openChecks({ joined: false });
  await screens.sees("Not yet");
  await screens.sees("Notifications are off");
  await screens.press(TEST);
  await phone.hasShown(1);
  await screens.sees("Notifications are allowed");

  expect(phone.system.heard).toEqual([DEFAULT_TONE]);
});

test("it names what is in the way until that is put right, and tests with a real sound", async () => {
  const { phone, screens } = await openChecks({ joined: true });
  function changeInSettings(changes) {
    phone.leaveApp();
    Object.assign(phone.system, changes);
    phone.returnToApp();
  }
  if (isAndroid) {
    await screens.sees("You may miss sounds");
    await screens.press("Open battery settings");
    expect(phone.system.settingsOpened).toEqual(["battery"]);
    changeInSettings({ batteryOptimised: false, doNotDisturb: true });
    await screens.sees("Do Not Disturb is on");
    changeInSettings({ doNotDisturb: false, ringerSilent: true });
    await screens.sees("The phone is on silent or vibrate");
    const [group] = phone.system.channelGroups.values();
    const dinner = [...phone.system.channels.values()].find(
      ({ name }) => name === "🍝 Dinner",
    );
    dinner.importance = 0;
    changeInSettings({ ringerSilent: false });
    await screens.sees("🏡 Family: 🍝 Dinner");
    dinner.importance = 3;
    group.blocked = true;
    changeInSettings({});
    await until(() => !screens.text("🏡 Family: 🍝 Dinner"));
    await screens.sees("Some sounds are off in the phone’s settings");
    group.blocked = false;
    changeInSettings({});
    await screens.sees("Notification cooldown can quieten repeats");
    await screens.sees("Sounds reach you even when the app is closed.");
  } else {
    await screens.sees("A closed iPhone cannot be woken");
    changeInSettings({ allowsSound: false });
    await screens.sees("Notifications may not make a sound");
    changeInSettings({ allowsSound: true });
    await screens.sees("Sounds reach you only while the app is open.");
  }
  await screens.press(TEST);
  await phone.hasShown(1);
  expect(heardSeconds(phone)).toEqual([1]);

  phone.changeNetwork({ isConnected: false, type: "none" });
  await until(() => screens.text("Not right now"));
});

test("a shared Board says what a closed app cannot do, until that is dismissed", async () => {
  const [advice, dismissal] = isAndroid
    ? ["Battery saving can stop the app", "Not now"]
    : ["Sounds reach this iPhone only while the app is open", "Got it"];
  const phone = await new Phone().open();
  await phone.join((await createFriend(relay)).file);
  const screens = await openScreens(phone);
  await screens.openGroup("Family");
  await screens.sees(advice);

  await screens.press(/^Notices:/);
  await screens.press(dismissal);
  await until(() => !screens.text(advice));
  await phone.open();
  expect(phone.app.getDevice().adviceDismissed).toBe(true);
});
