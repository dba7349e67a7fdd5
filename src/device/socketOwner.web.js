/**
 * socketOwner.web.js
 * One tab at a time owns the sockets: the one last used, because a browser
 * lets only a tab that was touched play sound.
 */

const LOCK = "group-soundboard-sockets";

export function watchSocketOwnership(listener) {
  // Plain HTTP has no locks. Each tab then listens, and the stored nonces
  // still keep a bing from playing twice.
  if (!navigator.locks) return listener(true);

  let queued = null;
  let claimed = false;

  function hold() {
    claimed = true;
    listener(true);
    return new Promise(() => {});
  }

  function onTaken() {
    claimed = false;
    listener(false);
    queue();
  }

  function queue() {
    const { signal } = (queued = new AbortController());
    navigator.locks
      .request(LOCK, { signal }, hold)
      .catch(() => signal.aborted || onTaken());
  }

  function take() {
    if (claimed || document.hidden) return;
    claimed = true;
    queued.abort();
    navigator.locks.request(LOCK, { steal: true }, hold).catch(onTaken);
  }

  for (const type of ["pointerdown", "keydown", "visibilitychange"]) {
    document.addEventListener(type, take, { capture: true });
  }
  queue();
}
