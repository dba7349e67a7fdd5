import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer, request } from "node:http";
import { after, test } from "node:test";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { joinLink, writeJoinFragment } from "../../core/wire/joinLink.js";
import { fingerprint, listFiles } from "../../scripts/build/files.js";
import { distDir } from "../../server/paths.js";
import { scratchFolder } from "../site/scratch.js";
import { visit } from "../site/visitor.js";
import {
  DESKTOP,
  assertAccessible,
  launchLeanBrowser,
} from "../support/browser.js";
import { startSite } from "../support/site.js";

const [site, browser] = await Promise.all([startSite(), launchLeanBrowser()]);
after(() => Promise.all([site.stop(), browser.close()]));

const SMALL_PHONE = { width: 320, height: 568 };
const GROUP = {
  topicId: "0123456789abcdef0123456789abcdef",
  keyB64: Buffer.alloc(32, 251).toString("base64"),
  relay: site.url,
  name: "Sunday dinner",
  emoji: "🍝",
};
const beAndroid = (page) =>
  page.addInitScript(() =>
    Object.defineProperty(navigator, "userAgent", {
      value: `${navigator.userAgent} Android`,
    }),
  );
const invitation = (changes) => joinLink(site.url, { ...GROUP, ...changes });

const link = (page, name) => page.getByRole("link", { name }).first();
const heading = (page, name) => page.getByRole("heading", { name }).first();

// Each with something that is there only once the page has filled in.
const PAGES = {
  home: [`${site.url}/`, ".tile"],
  packs: [`${site.url}/packs/`, ".tile"],
  join: [invitation({ name: "W".repeat(40) }), "h2"],
  "damaged link": [`${site.url}/join#1.abc`, "#problem-title"],
  licences: [`${site.url}/licences/`, "h1"],
  404: [`${site.url}/no/such/page`, "h1"],
};

for (const [name, [url, selector]] of Object.entries(PAGES)) {
  test(`the ${name} page is accessible, fits the screen, and has no dead link`, async (t) => {
    const page = await visit(t, browser, url);
    await page.locator(selector).first().waitFor();
    for (const [viewport, colorScheme] of [
      [SMALL_PHONE, "dark"],
      [DESKTOP, "light"],
    ]) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await assertAccessible(page);
      const width = await page.evaluate(() => document.body.scrollWidth);
      assert.equal(width, viewport.width);
    }
    const addresses = await page
      .locator("a[href], img")
      .evaluateAll((all) => all.map((one) => one.href ?? one.src));
    for (const address of addresses.filter((one) => one.startsWith(site.url))) {
      const { status } = await fetch(address, { method: "HEAD" });
      assert.equal(status, 200, address);
    }
  });
}

test("every button on the home page's board plays a sound of its own", async (t) => {
  const page = await visit(t, browser, site.url);
  const buttons = page
    .getByRole("group", { name: "A board to try" })
    .getByRole("button");
  await buttons.nth(8).waitFor();
  const heard = new Set();
  for (const button of await buttons.all()) {
    await button.click();
    await button.and(page.getByRole("button", { pressed: true })).waitFor();
    heard.add(await page.evaluate(() => window.started));
  }
  assert.equal(heard.size, 9);
});

test("the home page and an invitation offer the Android app only where the site has one", async (t) => {
  const without = await visit(t, browser, site.url);
  await without.waitForLoadState("networkidle");
  assert.equal(
    await without.getByText("Get the Android app").isVisible(),
    false,
  );

  const DATA_DIR = scratchFolder({ "group-soundboard.apk": "PK" });
  const own = await startSite({ env: { DATA_DIR } });
  t.after(own.stop);
  const page = await visit(t, browser, own.url);
  const download = page.waitForEvent("download");
  await link(page, "Get the Android app").click();
  assert.equal((await download).suggestedFilename(), "group-soundboard.apk");

  async function waysIn({ url }, page) {
    await page.goto(joinLink(url, { ...GROUP, relay: url }));
    await page.getByRole("button", { name: "Join as new group" }).waitFor();
    await page.waitForLoadState("networkidle");
    return page.getByText(/(Android|phone) app$/).allTextContents();
  }
  assert.deepEqual(await waysIn(own, page), []);
  await Promise.all([page, without].map(beAndroid));
  assert.deepEqual(await waysIn(site, without), ["Open in the phone app"]);
  await waysIn(own, page);
  assert.equal(
    await link(page, "Get the Android app").getAttribute("href"),
    `${own.url}/group-soundboard.apk`,
  );
});

test("the home page leads to the app, which keeps to its own origin", async (t) => {
  const page = await visit(t, browser, site.url);
  await link(page, "Open the app").click();
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("button", { name: "Add demo group" }).click();
  await page.getByRole("button", { name: "Add sound" }).waitFor();
});

test("a join link offers the phone app and the browser, and its key reaches no server", async (t) => {
  const page = await visit(t, browser, `${site.url}/licences/`);
  await beAndroid(page);
  const sent = [];
  page.on("request", (request) =>
    sent.push([request.url().split("#")[0], request.headers()]),
  );
  await page.goto(invitation());
  await heading(page, "Sunday dinner").waitFor();
  assert.equal(await page.getByText("uses the server").isVisible(), false);
  const fragment = writeJoinFragment(GROUP);
  assert.equal(
    await link(page, "Open in the phone app").getAttribute("href"),
    `groupsoundboard://join#${fragment}`,
  );

  await page.getByRole("button", { name: "Join as new group" }).waitFor();
  assert.ok(await page.getByText("Sunday dinner").first().isVisible());
  assert.ok(!JSON.stringify(sent).includes(fragment.split(".")[2]));
});

test("a link's name stays text, and another relay is named but not contacted", async (t) => {
  const name = "<img src=x> & <b>co</b>";
  const relay = "http://127.0.0.1:9";
  const page = await visit(t, browser, invitation({ name, relay }));
  await heading(page, name).waitFor();
  await page.getByText("This group uses the server at 127.0.0.1:9").waitFor();
});

test("a damaged link says so, and a good one in the same tab replaces it", async (t) => {
  const good = invitation();
  const page = await visit(t, browser, site.url);
  for (const [url, message] of [
    [good.slice(0, -12), "This join link is damaged."],
    [good.replace("#1.0", "#1.1"), "This join link is damaged."],
    [good.split("#")[0], "This join link is damaged."],
    [good.replace("#1.", "#2."), "needs a newer version"],
  ]) {
    await page.goto(url.replace("/join", "/join/"));
    await heading(page, message).waitFor();
    assert.ok(page.url().includes("/join/"));
    await page.goto(`${good.replace("/join", "/join/")}).`);
    await heading(page, "Sunday dinner").waitFor();
    assert.equal(await heading(page, message).count(), 0);
  }
});

test("the pages work in a folder of a plain static host", async (t) => {
  const host = Fastify({ forceCloseConnections: true });
  host.register(fastifyStatic, { root: distDir(process.env), prefix: "/x/y/" });
  const url = `${await host.listen({ host: "127.0.0.1", port: 0 })}/x/y/`;
  t.after(() => host.close());

  const page = await visit(t, browser, url);
  await link(page, "Browse sound packs").click();
  await page.getByRole("region").getByRole("button").first().click();
  await page.getByRole("button", { pressed: true }).waitFor();
  await page.goto(`${url}join/#${writeJoinFragment(GROUP)}`);
  await heading(page, "Sunday dinner").waitFor();
});

test("behind a proxy's path, a rewritten link opens, nothing leaves the path, and no key is logged", async (t) => {
  const proxy = createServer((incoming, outgoing) => {
    const { url, method, headers } = incoming;
    if (!url.startsWith("/sounds/")) return outgoing.writeHead(404).end();
    const passed = request(
      site.url + url.slice("/sounds".length),
      { method, headers },
      (answer) =>
        answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(passed);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  t.after(() => proxy.close().closeAllConnections());
  const url = `http://127.0.0.1:${proxy.address().port}/sounds`;

  const page = await visit(t, browser, `${url}/editor`);
  await page.getByRole("button", { name: "Try an example" }).waitFor();
  await page.goto(`${url}/no/such/page`);
  await link(page, "Open the app").click();
  await page.getByRole("button", { name: "Add demo group" }).click();
  await page.getByRole("button", { name: "Add sound" }).waitFor();

  const fragment = writeJoinFragment({ ...GROUP, relay: url });
  await page.goto(`${url}/join%23${fragment}%3E`);
  await heading(page, "Sunday dinner").waitFor();
  assert.ok(page.url().startsWith(`${url}/`));
  assert.equal(await page.getByText("uses the server").isVisible(), false);
  assert.ok(!site.output().includes(fragment.split(".")[2]));
});

test("the app's script has a new address whenever any of its chunks changes", async () => {
  const page = await (await fetch(`${site.url}/app/`)).text();
  const app = `${distDir(process.env)}/app`;
  const chunks = listFiles(app, "_expo").filter(
    (file) => !/\.(br|gz)$/.test(file),
  );
  assert.ok(page.includes(`.js?v=${fingerprint(app, chunks)}"`));
});

test("each bundle ships the licences of what is in it", async () => {
  for (const [path, packages] of Object.entries({
    "licences.txt": ["@fontsource-variable/figtree", "lucide-react", "crc-32"],
    "app/licences.txt": ["@expo-google-fonts/figtree", "react-native-web"],
    "editor/licences.txt": ["react-dom", "wasm-media-encoders"],
  })) {
    const text = await (await fetch(`${site.url}/${path}`)).text();
    for (const name of packages) assert.ok(text.includes(`\n${name} `), name);
    assert.ok(text.includes("SIL OPEN FONT LICENSE"), path);
  }
});
