import { boardDigest } from "../../core/board/board";
import { readGroupFile } from "../../core/file/groupFile";
import {
  appRecords,
  describeFile,
  restoreSubscriptions,
  seedPhone,
  sha256,
} from "../support/release";
import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { relayForTests } from "./support/relay";
import { openScreens } from "./support/screens";
import { isAndroid } from "./support/system";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
const TAP_MS = 100;
let records, send, phone;

// A phone on which today's app has replaced 0.1.0, and has not yet run.
beforeEach(async () => {
  await relay.stop();
  await relay.startAgain();
  records = appRecords("phone", relay.url);
  send = await restoreSubscriptions(records);
  const { now } = Date;
  const shift = records.reopenedAt - now();
  jest.spyOn(Date, "now").mockImplementation(() => now() + shift);

  const blank = new Phone();
  const { DOCUMENTS } = blank.launch().storage;
  blank.kill();
  phone = new Phone(blank.parts);
  seedPhone(phone.parts, records, DOCUMENTS);
  phone.system.permission = "granted";
  if (isAndroid) {
    phone.system.channels = new Map(records.android.channels);
    phone.system.channelGroups = new Map(records.android.channelGroups);
  }
});

afterEach(() => Date.now.mockRestore());

const LATEST_SOUND = /(?<=members?), .*\d:\d\d[^,]*/;

const namesOf = (elements) =>
  elements.map(({ props }) =>
    props.accessibilityLabel.replace(LATEST_SOUND, ""),
  );

test("0.1.0's groups, mutes, names, Activity and settings are all shown", async () => {
  const screens = await openScreens(phone);
  const { view } = screens;
  await until(() => screens.button(/^Family/));
  expect(namesOf(view.getAllByRole("button", { name: /sounds? · / }))).toEqual([
    `${records.groups[0].file.name}, 6 sounds · 1 member`,
    "Family, 6 sounds · 5 members, unread",
    "Work, 1 sound · 1 member, muted",
    "Old flat, 1 sound · 1 member",
    "Street, 0 sounds · 1 member",
  ]);

  await screens.press("Settings");
  await until(() => view.queryByDisplayValue("Zoë"));
  view.getByDisplayValue(relay.url);
  view.getByRole("button", { name: /^From (0?1|13)\D30/ });
  view.getByRole("button", { name: /^Until (0?3|15)\D00/ });
  await screens.press("Back");

  await screens.openGroup("^Family");
  await screens.sees("You missed 1 sound");
  await until(() => screens.button("Bed, muted"));
  await screens.press("Activity");
  await screens.sees(/The last 100/);
  const rows = view.getAllByText(/^(Hurry|Bravo|Removed sound|Supper)$| · /);
  expect(rows.map(({ children }) => children.join("").split(" · ")[0])).toEqual(
    ["Hurry", "Mia", "Bravo", "You", "Removed sound", "Dad", "Supper", "Mia"],
  );
  await screens.press("Back");
  await screens.press("Group settings");
  for (const text of ["Mia", "Dad", "Cleo", /^Muted · /, "Gran"])
    await screens.sees(text);
  await screens.press("Back");
  await screens.press("Back");

  await screens.openGroup("^Work");
  await screens.sees(/Muted until .*\d/);
  await screens.press("Back");
  await screens.openGroup("^Street");
  await screens.sees("Ask a member for the group file");
});

test("each of 0.1.0's sounds plays, and each group shares the file that it did", async () => {
  const screens = await openScreens(phone);
  for (const [index, { file, digest }] of records.groups.entries()) {
    await screens.openGroup(`^${file.name},`);
    for (const { id, label, audio } of file.sounds) {
      const { played } = phone.parts.get("audio");
      const before = played.length;
      await until(() => screens.text(label));
      await screens.touch(id, TAP_MS);
      expect(sha256((await until(() => played[before])).bytes)).toBe(audio);
    }
    await screens.press("Share");
    await screens.press("Share file");
    const { bytes } = await until(() => phone.parts.get("shared files")[index]);
    expect(await describeFile(bytes)).toEqual(file);
    expect(boardDigest((await readGroupFile(bytes)).board)).toBe(digest);
    await screens.press("Back");
    await screens.press("Back");
  }
});

test("a sound sent during the update rings with its own audio, with no screen mounted", async () => {
  // Only the last is news, and not muted.
  for (const bing of Object.values(records.bings)) await send(bing);
  await phone.open();
  await phone.hasShown(1);

  expect(phone.system.posted.map(({ request }) => request.content)).toEqual([
    expect.objectContaining({
      title: "🏠 Family",
      body: "😘 Kiss",
      subtitle: "Dad",
    }),
  ]);
  expect(heardSeconds(phone)).toEqual([2]);
  await until(() =>
    phone.requests.some(
      ({ method, url }) =>
        method === "DELETE" && url.includes(records.departedTopicId),
    ),
  );
});
