/**
 * socketOwner.web.js
 * One tab at a time owns the sockets: the one last used, because a browser
 * lets only a tab that was touched play sound.
 */

const NAME = "group-soundboard-sockets";

/** A lock passes on even when its tab crashes, and keeps that tab from being frozen. */
function ownByLock(setOwner) {
  let queued = null;

  function hold() {
    setOwner(true);
    return new Promise(() => {});
  }

  function queue() {
    setOwner(false);
    const { signal } = (queued = new AbortController());
    navigator.locks
      .request(NAME, { signal }, hold)
      .catch(() => signal.aborted || queue());
  }

  queue();
  return () => {
    queued.abort();
    navigator.locks.request(NAME, { steal: true }, hold).catch(queue);
  };
}

/** Pages on plain HTTP, as on a home network, have no locks: the latest claim wins. */
function ownByClaim(setOwner) {
  const tabs = new BroadcastChannel(NAME);
  let claimedAt = 0;

  function claim() {
    claimedAt = Date.now() + Math.random();
    tabs.postMessage(claimedAt);
    setOwner(true);
  }

  tabs.onmessage = ({ data }) => {
    if (data === "closed") claim();
    else if (data > claimedAt) setOwner(false);
  };
  window.addEventListener("pagehide", () => tabs.postMessage("closed"));
  claim();
  return claim;
}

export function watchSocketOwnership(listener) {
  let owner = false;
  const take = (navigator.locks ? ownByLock : ownByClaim)((owns) =>
    listener((owner = owns)),
  );
  for (const type of ["pointerdown", "keydown", "click", "visibilitychange"]) {
    document.addEventListener(type, () => owner || document.hidden || take(), {
      capture: true,
    });
  }
}
