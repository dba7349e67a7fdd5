/** NetInfo: throws if it would test the connection against its default host. */

import app from "../../support/appProcess";
import phoneState from "../../support/phoneState";

const network = phoneState("network", () => ({
  isConnected: true,
  type: "wifi",
  isInternetReachable: true,
  // No address: that takes ACCESS_WIFI_STATE.
  details: {},
}));

let callsOut = true;

export default {
  configure({ reachabilityShouldRun }) {
    callsOut = reachabilityShouldRun?.() ?? true;
  },
  addEventListener(listener) {
    if (callsOut) throw new Error("NetInfo would contact another host");
    Promise.resolve().then(() => listener(network));
    return app.listen("network", () => listener(network)).remove;
  },
};
