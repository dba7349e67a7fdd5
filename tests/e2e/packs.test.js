import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { PACK_IDENTITY } from "../../core/board/board.js";
import { readGroupFile } from "../../core/file/groupFile.js";
import { visit, watchFaults } from "../site/visitor.js";
import { openApp } from "../support/app.js";
import {
  DESKTOP,
  assertAccessible,
  launchLeanBrowser,
} from "../support/browser.js";
import { startSite } from "../support/site.js";

const [site, browser] = await Promise.all([startSite(), launchLeanBrowser()]);
after(() => Promise.all([site.stop(), browser.close()]));

const PACKS_PAGE = `${site.url}/packs/`;
const packs = await (await fetch(`${PACKS_PAGE}index.json`)).json();

const section = (page, { name }) =>
  page.getByRole("region", { name, exact: true });
const link = (page, pack, name) =>
  section(page, pack).getByRole("link", { name });
const tile = (page, pack, { label }) =>
  section(page, pack).getByRole("button", { name: label, exact: true });

/** Someone who has used the app before, now on the packs page. */
async function openPacksPage(t) {
  const app = await openApp(browser, site.url);
  const assertNoFaults = watchFaults(app.context, site.url);
  t.after(() => app.close().then(assertNoFaults));
  await app.page.goto(PACKS_PAGE);
  return app;
}

for (const slug of ["funny", "relationship", "family", "group-chats"]) {
  test(`the ${slug} pack downloads, imports, and plays every sound`, async (t) => {
    const pack = packs.find((one) => one.slug === slug);
    const app = await openPacksPage(t);
    const downloading = app.page.waitForEvent("download");
    await link(app.page, pack, "Download").click();
    const download = await downloading;
    assert.equal(download.suggestedFilename(), `${slug}.bingbong`);

    await app.home();
    await app.join(await readFile(await download.path()));
    const labels = pack.sounds.map(({ label }) => label);
    assert.ok(labels.length >= 12);
    assert.deepEqual(await app.soundNames(), labels);
    for (const [index, label] of labels.entries()) {
      await app.tap(label);
      await app.hasPlayed(index + 1);
    }
    const heard = (await app.played()).map(({ sound }) => sound);
    assert.equal(new Set(heard).size, labels.length);
    for (const sound of heard) assert.doesNotMatch(sound, /:0\.000$/);
  });
}

test("two people who add the same pack to the app never share a topic or key", async (t) => {
  const boards = [PACK_IDENTITY];
  for (let person = 0; person < 2; person++) {
    const app = await openPacksPage(t);
    await link(app.page, packs[0], "Add to the app").click();
    await app.press("Join as new group");
    await app.onBoard();
    const { board } = await readGroupFile(await app.shareFile());
    assert.equal(board.sounds.length, packs[0].sounds.length);
    boards.push(board);
  }
  for (const field of ["topicId", "keyB64"]) {
    assert.equal(new Set(boards.map((board) => board[field])).size, 3);
  }
});

test("the packs page previews every sound, each until its end or a second tap", async (t) => {
  const page = await visit(t, browser, PACKS_PAGE);
  for (const pack of packs) {
    for (const sound of pack.sounds) {
      await tile(page, pack, sound).click();
      await page.waitForFunction(
        (file) => window.started === file,
        PACKS_PAGE + sound.file,
      );
    }
  }

  await tile(page, packs[0], packs[0].sounds[0]).click();
  const playing = page.getByRole("button", { pressed: true });
  await playing.filter({ hasText: packs[0].sounds[0].label }).click();
  assert.equal(await playing.count(), 0);
  assert.equal(await page.evaluate(() => window.player.paused), true);

  await tile(page, packs[0], packs[0].sounds[0]).click();
  await playing.waitFor();
  await page.evaluate(() => (window.player.loop = false));
  await playing.waitFor({ state: "detached" });
});

test("the packs page says when it cannot load, and can try again", async (t) => {
  const page = await visit(t, browser, `${site.url}/licences/`);
  await page.route("**/index.json", (route) => route.abort(), { times: 1 });
  await page.goto(PACKS_PAGE);
  await page.getByRole("button", { name: "Try again" }).click();

  const [sound] = packs[0].sounds;
  await page.route("**/*.mp3", (route) => route.abort(), { times: 1 });
  await tile(page, packs[0], sound).click();
  await page.getByText(`Can't play “${sound.label}”`).waitFor();
  await tile(page, packs[0], sound).click();
  await page.getByRole("button", { pressed: true }).waitFor();
  assert.equal(await page.getByText("Can't play").count(), 0);
});

test("Remix in the editor opens that pack's sounds", async (t) => {
  const pack = packs.at(-1);
  const page = await visit(t, browser, PACKS_PAGE, DESKTOP);
  await link(page, pack, "Remix in the editor").click();
  await page.waitForURL("**/editor/**");
  await page.getByText(pack.sounds.at(-1).label).first().waitFor();
  await assertAccessible(page);
});
