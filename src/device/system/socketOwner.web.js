/**
 * socketOwner.web.js
 * One tab at a time owns the sockets: the one last used, because a browser
 * lets only a tab that was touched play sound.
 */

const NAME = "group-soundboard-sockets";

/** A lock passes on even when its tab crashes, and keeps that tab from being frozen. */
function ownByLock(setOwner) {
  let latest = null;
  let queued = null;

  function request(options) {
    const own = (latest = {});
    function hold() {
      setOwner(true);
      return new Promise(() => {});
    }
    // A request that this tab's own next one ended has lost nothing.
    navigator.locks
      .request(NAME, options, hold)
      .catch(() => own === latest && queue());
  }

  function queue() {
    setOwner(false);
    queued = new AbortController();
    request({ signal: queued.signal });
  }

  queue();
  return () => {
    queued.abort();
    request({ steal: true });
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
