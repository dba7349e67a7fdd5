/**
 * visitor.js
 * A browser profile for the website, which notes what no page may do.
 */

import assert from "node:assert/strict";
import { PATIENCE_MS } from "../relay/support/until.js";
import { PHONE } from "../support/browser.js";

/**
 * Gives a check that the context's pages have thrown nothing, broken no content
 * security policy, and asked for nothing foreign or missing.
 */
export function watchFaults(context, origin) {
  const faults = [];
  context.on("weberror", (event) => faults.push(event.error().message));
  context.on("console", (message) => {
    if (/Content Security Policy/.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on("request", (request) => {
    if (new URL(request.url()).origin !== origin) faults.push(request.url());
  });
  context.on("response", (response) => {
    if (response.status() >= 400 && !response.request().isNavigationRequest()) {
      faults.push(`${response.status()} ${response.url()}`);
    }
  });
  return () => assert.deepEqual(faults, []);
}

/** Runs in the page: previews repeat, so a slow test cannot miss a short one. */
function watchPreviews() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = async function () {
    window.player = Object.assign(this, { loop: true });
    await play.call(this);
    window.started = this.currentSrc;
  };
}

/** Opens `url` in a new profile, which must be free of faults when test `t` ends. */
export async function visit(t, browser, url, viewport = PHONE) {
  const context = await browser.newContext({ viewport });
  context.setDefaultTimeout(PATIENCE_MS);
  const assertNoFaults = watchFaults(context, new URL(url).origin);
  t.after(() => context.close().then(assertNoFaults));
  await context.addInitScript(watchPreviews);
  const page = await context.newPage();
  await page.goto(url);
  return page;
}
