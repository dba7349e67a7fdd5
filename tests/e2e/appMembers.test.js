import assert from "node:assert/strict";
import { test } from "node:test";

import { appSuite } from "../support/appSuite.js";
import { makeFile } from "../support/boards.js";
import { startRelay } from "../sync/support.js";

const suite = appSuite();

const quickRelay = (t) => startRelay(t, { sendIntervalMs: 0 });
const row = (app, name) => app.page.getByRole("button", { name });

async function member(t, file) {
  const app = await suite.device(t);
  await app.join(file);
  await app.playSoundsHere();
  return app;
}

test("one of three is shut out, and the other two carry on in the same group with one press each", async (t) => {
  const { url: relay } = await quickRelay(t);
  const file = await makeFile(["Dinner", "Hurry"], { relay });
  const ana = await member(t, file);
  const mal = await member(t, file);
  const name = (await ana.text(/ joined$/).innerText()).replace(" joined", "");
  await ana.press("Group settings");
  await row(ana, name).click();
  await ana.role("textbox", "Your name for this device").fill("Mal");
  await ana.press("Done");
  const ben = await member(t, file);
  await ben.sees("3 members");
  await row(ana, /Last seen/)
    .nth(1)
    .waitFor();

  await row(ana, /^Mal/).click();
  await ana.press("Shut out");
  await ana.sees("Shut out Mal?");
  await ana.press("Shut out");
  await ana.sees("2 members");
  await ana.hold("Dinner");
  await mal.sees("moved the group without you");
  await ben.sees(/shut out/);
  await ben.press("Follow");
  await ben.hasPlayed(1);
  await ben.sees("2 members");

  await mal.sees("1 member");
  await mal.hold("Dinner");
  await mal.hasPlayed(1);
  await ben.countdownOver();
  await ben.hold("Hurry");
  await ana.sees("🔔 Hurry");
  await ana.hasPlayed(1);
  const counts = [ana, ben, mal].map(
    async (app) => (await app.played()).length,
  );
  assert.deepEqual(await Promise.all(counts), [1, 1, 1]);
  assert.deepEqual(await mal.notified(), []);
  await ana.press("Activity");
  await ana.sees("You shut out Mal");
  await ana.sees("Mal joined");
  await ben.home();
  assert.equal(await row(ben, /^Family/).count(), 1);
});

test("a relay's address is checked before it is saved, and a group moves there", async (t) => {
  const [first, second, dead] = await Promise.all(
    [1, 2, 3].map(() => quickRelay(t)),
  );
  await dead.stop();
  const file = await makeFile(["Dinner"], { relay: first.url });
  const [ana, ben] = [await member(t, file), await member(t, file)];
  await ana.sees("2 members");
  async function offer(app, label, address) {
    await app.role("textbox", label).fill(address);
    await app.press("Use this relay");
  }

  await ana.press("Group settings");
  await row(ana, "Move to another relay").click();
  await offer(ana, "Relay address", dead.url);
  await ana.sees("No relay answers at");
  await offer(ana, "Relay address", second.url);
  await ana.press("Move the group");
  await ben.sees(`moved the group to ${new URL(second.url).host}`);
  await ben.press("Follow");
  await ben.button("Follow").waitFor({ state: "detached" });
  await first.stop();
  await ana.hold("Dinner");
  await ben.hasPlayed(1);

  await ben.home();
  await ben.press("Settings");
  await offer(ben, "Default relay", `${suite.site.url}/editor`);
  await ben.sees("answers, but not as a relay");
  await ben.page.reload();
  assert.equal(await ben.role("textbox", "Default relay").inputValue(), "");
});

test("a backup, whatever its name, puts another browser in this one's place", async (t) => {
  const { url: relay } = await quickRelay(t);
  const old = await member(t, await makeFile(["Dinner"], { relay }));
  await old.home();
  await old.press("Settings");
  await old.press("Back up everything");
  await old.sees("This file holds your keys");
  const backup = await old.download("Save the backup");
  await old.openGroup("Family");

  const fresh = await suite.device(t);
  await fresh.pickFile(backup, "document.bin");
  await fresh.sees("takes the old one's place");
  await fresh.press("Restore");
  await fresh.sees("Restored 1 group");
  await old.sees("This group is on your other device now");
  await fresh.openGroup("Family");
  await fresh.sees("1 member");
  await fresh.tap("Dinner");
  await fresh.hasPlayed(1);
});
