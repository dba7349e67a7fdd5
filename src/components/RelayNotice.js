/**
 * RelayNotice.js
 * Says that a relay is not set or cannot be reached, while that is so.
 * Props:
 *  - relay
 */

import Notice from "./Notice";
import useRelayNotice from "./useRelayNotice";

export default function RelayNotice({ relay }) {
  const notice = useRelayNotice(relay);
  return notice && <Notice {...notice} />;
}
