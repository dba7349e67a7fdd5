/**
 * quickRelay.mjs
 * The real relay without the 5 s between sends, which tests of receiving would only wait out.
 */

import { createRelay } from "../../../relay/createRelay.js";
import { readSettings } from "../../../relay/settings.js";

const settings = readSettings(process.env);
const relay = await createRelay(settings, { sendIntervalMs: 1 });
console.log(await relay.listen({ host: "127.0.0.1", port: settings.port }));
