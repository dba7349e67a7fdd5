/**
 * listen.js
 * Opens a port, and explains why when it cannot.
 */

import { isIPv6 } from "node:net";

// Room for a crowd that reconnects at once. The system may allow less.
const BACKLOG = 8192;

/** Gives the URL that `app` now answers on. `setting` is the port's variable. */
export async function listen(app, { host, port }, setting) {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: BACKLOG });
  } catch (cause) {
    const reasons = {
      EADDRINUSE: `Port ${port} is already in use. Stop what uses it, or set ${setting} to another.`,
      EACCES: `This user may not open port ${port}. Set ${setting} to 1024 or more.`,
    };
    const reason =
      reasons[cause.code] ??
      `Cannot listen on "${host}" (${cause.code}). Set ${setting.replace("PORT", "HOST")} to an address of this machine.`;
    throw new Error(reason, { cause });
  }
  const name = isIPv6(host) ? `[${host}]` : host;
  return `http://${name}:${app.server.address().port}`;
}
