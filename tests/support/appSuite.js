/**
 * appSuite.js
 * One browser and one server for a file of the app's tests.
 */

import assert from "node:assert/strict";
import { randomBytes as nodeRandomBytes } from "node:crypto";
import { after, before } from "node:test";

import { memberCard, sealBing, sealCard } from "../../core/wire/messages.js";
import Device from "../relay/support/Device.js";
import { openApp } from "./app.js";
import { randomBytes } from "./boards.js";
import { launchLeanBrowser } from "./browser.js";
import { startSite } from "./site.js";

export function appSuite(browserArguments) {
  const suite = {
    /** A new device, closed after the test, which fails if its page threw. */
    async device(t, { url = suite.site.url, ...options } = {}) {
      const tab = await openApp(suite.browser, url, options);
      t.after(async () => {
        await tab.close();
        assert.deepEqual(tab.errors, []);
      });
      return tab;
    },

    /** A member with no screen, who speaks the protocol. */
    async friend(t, board, url = suite.site.url) {
      const device = new Device(url);
      const senderTag = `00${nodeRandomBytes(7).toString("hex")}`;
      const card = memberCard({ ...board, needsFile: false }, senderTag);
      await device.register(
        board.topicId,
        sealCard(card, board.keyB64, randomBytes),
      );
      const stream = await device.connect();
      t.after(() => stream.socket.terminate());
      async function send(soundId) {
        const bing = sealBing(
          board,
          { soundId, senderTag, now: Date.now() },
          randomBytes,
        );
        return device.send(board.topicId, bing);
      }
      return { device, stream, send };
    },
  };
  before(async () => {
    [suite.browser, suite.site] = await Promise.all([
      launchLeanBrowser(browserArguments),
      startSite(),
    ]);
  });
  after(() => Promise.all([suite.browser.close(), suite.site.stop()]));
  return suite;
}
