/**
 * RelayDownNotice.js
 * Says that a relay cannot be reached, while that is so and the device is online.
 * Props:
 *  - relay
 */

import { relayHost } from "../../core/wire/relayAddress";
import { useAppStore } from "../store/appStore";
import { resumeConnections } from "../sync/connections";
import Notice from "./Notice";

export default function RelayDownNotice({ relay }) {
  const down = useAppStore(
    ({ online, relayStates }) => online && relayStates[relay] === "unreachable",
  );
  if (!down) return null;
  return (
    <Notice
      tone="problem"
      title="Can't connect to the relay"
      detail={`You can't receive sounds until ${relayHost(relay)} answers.`}
      action={{ label: "Reconnect", onPress: resumeConnections }}
    />
  );
}
