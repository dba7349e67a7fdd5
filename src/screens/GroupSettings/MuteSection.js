/**
 * MuteSection.js
 * Mutes a whole group, for a while or until turned on.
 * Props:
 *  - group
 */

import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";

import Row from "../../components/Row";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import { muteGroup, unmuteGroup } from "../../store/groupActions";
import { describeMute } from "../../utils/formatMoment";
import useGroupMuted from "../../utils/useGroupMuted";

const HOUR_MS = 60 * 60 * 1000;
const TIMED = [
  { label: "Mute for 1 hour", durationMs: HOUR_MS },
  { label: "Mute for 8 hours", durationMs: 8 * HOUR_MS },
];

export default function MuteSection({ group }) {
  const muted = useGroupMuted(group);
  return (
    <Section title="Notifications">
      <SwitchRow
        icon={BellOff}
        label="Mute group"
        detail={muted ? describeMute(group) : "Nothing is shown or played"}
        value={muted}
        onChange={(on) =>
          on ? muteGroup(group.id, null) : unmuteGroup(group.id)
        }
      />
      {TIMED.map(({ label, durationMs }) => (
        <Row
          key={label}
          icon={Clock}
          label={label}

          trailing={null}
          onPress={() => muteGroup(group.id, durationMs)}
        />
      ))}
    </Section>
  );
}
