import { execFileSync } from "node:child_process";
import { decode, ffmpeg, toneSeconds } from "../support/ffmpeg";
import { LIBRARY } from "./support/disk";
import { heardSeconds } from "./support/hearing";
import Phone from "./support/Phone";
import { clip, createFriend, relayForTests } from "./support/relay";
import { until } from "./support/until";

const relay = relayForTests({ quick: true });
const SOUNDS = `${LIBRARY}/Sounds`;
let mia, phone, groupId;

beforeEach(async () => {
  mia = await createFriend(relay);
  phone = await new Phone().open();
  groupId = await phone.join(mia.file);
});

const copies = () => phone.app.storage.filesUnder(SOUNDS);
const bytesOf = (path) => phone.app.storage.readBytes(path);

async function editHello(changes) {
  const [hello] = phone.app.getGroup(groupId).sounds;
  await phone.app.saveSound(groupId, { ...hello, ...changes });
  await phone.settled();
}

describe("Library/Sounds", () => {
  test.each([
    ["an MP3", "Hello", 1],
    ["an m4a", "Dinner", 2],
  ])(
    "%s becomes PCM WAV of its length, under the name that its notification gives",
    async (_, label, seconds) => {
      expect(copies()).toHaveLength(2);
      await mia.send(label);
      await phone.hasShown(1);
      const [{ request }] = phone.system.posted;
      const wav = bytesOf(`${SOUNDS}/${request.content.sound}`);

      const probe = execFileSync(
        "ffprobe",
        ["-v", "error", "-of", "json", "-show_streams", "-show_format", "-"],
        { input: wav },
      );
      expect(JSON.parse(probe)).toMatchObject({
        format: { format_name: "wav" },
        streams: [{ codec_name: "pcm_s16le", channels: 1 }],
      });
      const audio = decode(wav);
      expect(Math.abs(audio.durationMs - seconds * 1000)).toBeLessThan(50);
      expect(toneSeconds(audio, 0.5)).toBeCloseTo(0.5, 1);
    },
  );

  test("a loud stereo sound keeps both sides, and its peaks do not wrap round", async () => {
    const source = "aevalsrc=1.3*sin(600*t)|lt(t\\,1)*1.3*sin(600*t):d=2";
    const bytes = ffmpeg(`-f lavfi -i ${source} out.mp3`);
    await editHello({ clip: { bytes, format: "mp3", durationMs: 2000 } });
    const [samples] = decode(bytesOf(copies().at(-1))).channels;
    const largest = (values) =>
      values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

    expect(largest(samples)).toBeCloseTo(1, 2);
    expect(largest(samples.subarray(50000, 80000))).toBeCloseTo(0.63, 1);
    expect(
      largest(samples.map((value, i) => value - (samples[i - 1] ?? value))),
    ).toBeLessThan(0.7);
  });

  test("copies follow edits and deletions, and one that a second group needs stays", async () => {
    const [hello, dinner] = copies();
    await editHello({ clip: clip(3) });
    expect(copies()).toHaveLength(2);
    expect(copies()).not.toContain(hello);

    const copyId = await phone.app.copyGroupPrivately(groupId);
    await phone.app.deleteGroup(groupId);
    await phone.app.deleteSound(
      copyId,
      phone.app.getGroup(copyId).sounds[0].id,
    );
    await phone.settled();
    expect(copies()).toEqual([dinner]);
  });

  test("a full disk leaves no stump, and the next start makes the copy", async () => {
    phone.disk.freeBytes = 100000;
    await editHello({ clip: clip(9) });
    expect(copies()).toHaveLength(1);

    phone.disk.freeBytes = Infinity;
    await phone.open();
    expect(decode(bytesOf(copies()[1])).durationMs).toBeCloseTo(9000, -2);
  });

  test("iCloud backs up no audio", () => {
    const files = [...phone.disk.files.keys()];
    expect(files).toHaveLength(4);
    expect(files.filter(phone.app.storage.isBackedUp)).toEqual([]);
  });
});

describe("out of the foreground", () => {
  /** Asks the relay, with sends that the phone cannot read and so never shows. */
  const untilAway = () =>
    until(async () => {
      const unreadable = mia.seal(mia.idOf("Hello"), `${"B".repeat(42)}A=`);
      return (await mia.post(unreadable)).online === 0;
    });

  test("the socket is closed, so a sender hears the truth, and opening catches up", async () => {
    phone.leaveApp();
    await untilAway();
    expect(await mia.send("Hello")).toMatchObject({ recipients: 1, online: 0 });
    await mia.send("Dinner");
    expect(phone.shown).toEqual([]);

    phone.returnToApp();
    await phone.hasShown(1);
    expect(phone.shown).toEqual(["🍝 Dinner +1 more"]);
    expect(heardSeconds(phone)).toEqual([2]);
  });

  test("pulling down Control Centre does not close it", async () => {
    phone.process.setAppState("inactive");
    await mia.send("Hello");
    await phone.hasShown(1);

    expect(heardSeconds(phone)).toEqual([1]);
  });

  test("time that iOS grants shows what was missed and closes the socket again", async () => {
    phone.leaveApp();
    await untilAway();
    await mia.send("Hello");
    await phone.grantTime();

    expect(heardSeconds(phone)).toEqual([1]);
    await untilAway();
  });

  test("granted time ends when the relay cannot be reached", async () => {
    phone.leaveApp();
    await untilAway();
    await relay.stop();
    await phone.grantTime();
    await relay.startAgain();

    expect(phone.shown).toEqual([]);
  });

  test("it asks for time only while some group is shared", async () => {
    expect(phone.system.backgroundTasks.size).toBe(1);
    await phone.app.deleteGroup(groupId);
    await until(() => phone.system.backgroundTasks.size === 0);
  });
});
