/**
 * support.js
 * A real relay in this process, and a listener that keeps what it is told.
 */

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { WebSocket } from "ws";

import { createRelay } from "../../relay/createRelay.js";
import { readSettings } from "../../relay/settings.js";

// Node 20 has none of its own.
globalThis.WebSocket = WebSocket;

export async function startRelay(t, overrides) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "soundboard-"));
  const app = await createRelay(readSettings({ DATA_DIR }), overrides);
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  t.after(async () => {
    await app.close();
    rmSync(DATA_DIR, { recursive: true });
  });
  return { url, stop: () => app.close() };
}

export function listenTo(t, transport, cursors = {}) {
  const heard = { states: [], cards: {}, readies: [], bings: [] };
  const stream = transport.listen({
    getCursors: () => cursors,
    onState: (state) => heard.states.push(state),
    onCards: (topicId, cards) => (heard.cards[topicId] = cards),
    onReady: (ready) => heard.readies.push(ready),
    onBing: (frame) => heard.bings.push(frame),
  });
  t.after(stream.close);
  return Object.assign(heard, { stream });
}
