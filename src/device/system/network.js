/**
 * network.js
 * Whether the phone has a network, and when it moves to another.
 */

import NetInfo from "@react-native-community/netinfo";

/** Calls `listener({online, changed})` now and on each change of network. */
export function watchNetwork(listener) {
  // Left on, NetInfo tests the connection against a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last = null;
  NetInfo.addEventListener(({ isConnected, type, isInternetReachable }) => {
    // Android hides the address from us. A move between two networks of one
    // type shows as its own verdict on the internet going and coming back.
    const network = `${isConnected} ${type} ${Boolean(isInternetReachable)}`;
    if (network === last) return;
    listener({ online: isConnected !== false, changed: last !== null });
    last = network;
  });
}
