/**
 * RelayStates.js
 * The connection to each relay that a shared group uses.
 */

import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Server from "lucide-react-native/icons/server";

import { sharedRelays } from "../../core/group/group";
import { relayHost } from "../../core/wire/relayAddress";
import { useAppStore, useSortedGroups } from "../store/appStore";
import Row from "./Row";
import Section from "./Section";

const STATES = {
  connected: { icon: CircleCheck, detail: "Connected" },
  connecting: { icon: Server, detail: "Connecting…" },
  unreachable: { icon: CircleAlert, detail: "Can't connect", danger: true },
  offline: {
    icon: CircleAlert,
    detail: "This device is offline",
    danger: true,
  },
  idle: { icon: Server, detail: "Not listening in this window" },
};

export default function RelayStates() {
  const states = useAppStore((state) => state.relayStates);
  const online = useAppStore((state) => state.online);
  const relays = sharedRelays(useSortedGroups());
  return (
    <Section
      title="Connection"
      note={
        relays.length === 0
          ? "None is needed until you share or join a group."
          : null
      }
    >
      {relays.map((relay) => (
        <Row
          key={relay}
          label={relayHost(relay)}
          {...STATES[online ? (states[relay] ?? "idle") : "offline"]}
        />
      ))}
    </Section>
  );
}
