/**
 * useRelayNotice.js
 * The props of a Notice about a relay that is not set or cannot be reached, or null.
 */

import { useNavigation } from "@react-navigation/native";

import { relayHost } from "../../core/wire/relayAddress";
import { useAppStore } from "../store/appStore";
import { resumeConnections } from "../sync/connections";

export default function useRelayNotice(relay) {
  const navigation = useNavigation();
  const down = useAppStore(
    ({ online, relayStates }) => online && relayStates[relay] === "unreachable",
  );
  // A group made on a phone build that has no relay, before one was set.
  if (!relay) {
    return {
      tone: "warning",
      title: "No server is set",
      detail:
        "Files can be shared, but nothing is sent or received until you set one.",
      action: {
        label: "Settings",
        onPress: () => navigation.navigate("Settings"),
      },
    };
  }
  if (!down) return null;
  return {
    tone: "problem",
    title: "Can't connect to the server",
    detail: `You can't receive sounds until ${relayHost(relay)} answers.`,
    action: { label: "Reconnect", onPress: resumeConnections },
  };
}
