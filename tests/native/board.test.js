import { fireEvent } from "@testing-library/react-native/pure";
import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { clip, createFriend, relayForTests } from "./support/relay";
import { openScreens } from "./support/screens";
import { testOnce } from "./support/testOnce";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
const [TAP_MS, HOLD_MS] = [399, 400];

afterEach(() => Date.now.mockRestore?.());

const sendsOf = (phone) =>
  phone.requests.filter(({ url }) => url.endsWith("/v1/send"));
const playedOn = (phone) => phone.parts.get("audio").played;
const ticksOn = (phone) => phone.parts.get("haptics");

/** A has made a board and shared its file; B has joined, and has no screen mounted. */
async function twoPhones({ share = true } = {}) {
  const a = await new Phone().open();
  await a.app.setDefaultRelay(relay.url);
  await a.app.updateDevice({ nickname: "Ana", nicknameAsked: true });
  const groupId = await a.app.addEmptyGroup({ name: "Us", emoji: "💚" });
  const add = (label, emoji, seconds) =>
    a.app.saveSound(groupId, {
      label,
      emoji,
      colour: "#D92B1C",
      clip: clip(seconds),
    });
  await add("Hello", "👋", 1);
  const kiss = await add("Kiss", "😘", 2);
  const screens = await openScreens(a);
  await screens.openGroup("Us");
  if (!share) return { a, screens, kiss, groupId };

  await a.app.markShared(groupId);
  await a.app.sharePart((await a.app.prepareParts(groupId))[0]);
  const b = await new Phone().open();
  await b.join(a.parts.get("shared files")[0].bytes);
  await screens.sees("Hold to send");
  return { a, b, screens, kiss, groupId };
}

test("acceptance 4: a hold on A raises one notification with its sound on B, and A hears nothing", async () => {
  const { a, b, screens, kiss } = await twoPhones();
  await screens.touch(kiss, HOLD_MS);
  await b.hasShown(1);
  await screens.sees("1 reached now");

  expect(b.system.posted.map(({ request }) => request.content)).toEqual([
    expect.objectContaining({
      title: "💚 Us",
      body: "😘 Kiss",
      subtitle: "Ana",
    }),
  ]);
  expect(heardSeconds(b)).toEqual([2]);
  expect(playedOn(b)).toEqual([]);
  expect(sendsOf(a)).toHaveLength(1);
  expect(ticksOn(a)).toHaveLength(1);
  expect([playedOn(a), a.shown, a.system.heard]).toEqual([[], [], []]);
});

testOnce(
  "a press of under 400 ms plays the sound here and never sends",
  async () => {
    const { a, screens, kiss } = await twoPhones();
    await screens.touch(kiss, TAP_MS);
    await until(() => playedOn(a).length);
    await a.settled();

    expect(playedOn(a).map(({ bytes }) => bytes.length)).toEqual([
      clip(2).bytes.length,
    ]);
    expect([sendsOf(a), ticksOn(a)]).toEqual([[], []]);
  },
);

testOnce(
  "acceptance 5: a hold during the countdown makes no request, and one after it sends",
  async () => {
    const { a, b, screens, kiss } = await twoPhones();
    const countdown = () => screens.view.queryByRole("timer");
    const start = Date.now();
    const clock = jest.spyOn(Date, "now").mockReturnValue(start);
    await screens.touch(kiss, HOLD_MS);
    await until(countdown);
    await b.hasShown(1);
    clock.mockReturnValue(start + 2000);
    await screens.touch(kiss, HOLD_MS);
    await screens.sees(/wait for the countdown/);
    await until(() => countdown().props["aria-label"] === "3 seconds left");
    expect([sendsOf(a).length, ticksOn(a).length]).toEqual([1, 1]);

    clock.mockReturnValue(start + 5000);
    await until(() => !countdown());
    await screens.touch(kiss, HOLD_MS);
    await b.hasShown(2);
    expect(playedOn(a)).toEqual([]);
  },
);

testOnce(
  "a screen reader's Send action sends with no hold, and its double tap only plays",
  async () => {
    const { a, b, screens } = await twoPhones();
    const perform = (actionName) =>
      fireEvent(screens.button("Kiss"), "accessibilityAction", {
        nativeEvent: { actionName },
      });
    expect(screens.button("Kiss").props.accessibilityActions).toContainEqual({
      name: "send",
      label: "Send",
    });
    perform("activate");
    await until(() => playedOn(a).length);
    expect(sendsOf(a)).toEqual([]);

    perform("send");
    await b.hasShown(1);
    expect([b.shown, playedOn(a).length]).toEqual([["😘 Kiss"], 1]);
  },
);

testOnce(
  "on a solo board a hold plays here, with no send and no prompt",
  async () => {
    const { a, screens, kiss } = await twoPhones({ share: false });
    await screens.touch(kiss, HOLD_MS);
    await until(() => playedOn(a).length);

    expect(sendsOf(a)).toEqual([]);
    expect(a.system.prompts).toBe(0);
  },
);

testOnce(
  "acceptance 10: offline, the banner shows and a hold sends nothing, while a tap plays",
  async () => {
    const { a, screens, kiss } = await twoPhones();
    a.changeNetwork({ isConnected: false, type: "none" });
    await screens.sees(/You're offline/);
    await screens.touch(kiss, HOLD_MS);
    await screens.touch(kiss, TAP_MS);
    await until(() => playedOn(a).length);

    expect([sendsOf(a), playedOn(a).length]).toEqual([[], 1]);
  },
);

test("with notifications refused the Board says so, still sends, and clears on return from the settings", async () => {
  const mia = await createFriend(relay);
  const phone = await new Phone().open();
  expect(phone.system.prompts).toBe(0);
  phone.system.allowsPrompt = false;
  await phone.join(mia.file);
  expect(phone.system.prompts).toBe(1);

  const screens = await openScreens(phone);
  await screens.openGroup("Family");
  await screens.sees("You won't hear friends' sounds");
  expect(phone.app.getDevice().notificationPermission).toBe("denied");
  await screens.touch(mia.idOf("Hello"), HOLD_MS);
  await screens.sees("Sent 👋 Hello");

  // Android prompts a second time, and after that only its settings can help.
  await until(async () => {
    await screens.press("Turn on");
    return phone.system.settingsOpened.length > 0;
  });
  phone.leaveApp();
  phone.system.permission = "granted";
  phone.returnToApp();
  await until(() => !screens.text("You won't hear friends' sounds"));
});
