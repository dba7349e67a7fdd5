import { test } from "node:test";

import { openApp } from "../support/app.js";
import { makeFile } from "../support/boards.js";
import { createInternet, needsNamespaces, SERVER } from "../support/routers.js";
import { startSite } from "../support/site.js";

async function seesOfNetwork(app, finding) {
  await app.home();
  await app.press("Settings");
  await app.page.getByRole("button", { name: /Can I be reached/ }).click();
  await app.sees(finding);
}

test(
  "sounds cross two home routers, and behind a strict one the file is named as the way",
  needsNamespaces,
  async (t) => {
    const { under, browserAtHome } = createInternet(t);
    const site = await startSite({ under, env: { HOST: SERVER } });
    t.after(site.stop);
    const [ana, ben, cleo] = await Promise.all(
      [false, false, true].map(async (strict) => {
        const browser = await browserAtHome({ strict });
        t.after(() => browser.close());
        return openApp(browser, site.url, { permissions: [] });
      }),
    );
    await ana.join(await makeFile(["Dinner", "Hurry"]));
    const link = await ana.joinLink();

    await ben.joinByLink(link);
    await ben.hasSounds(["Dinner", "Hurry"]);
    await seesOfNetwork(ben, "It works from this network");

    await cleo.joinByLink(link);
    await cleo.sees("Ask a member for the group file");
    await ana.openNotices();
    await ana.sees("doesn't have 2 of your sounds");
    await seesOfNetwork(cleo, "It is unlikely to work from this network");
  },
);
