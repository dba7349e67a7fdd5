/**
 * QuietHoursSection.js
 * The hours of each day in which sounds arrive silently.
 */

import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import { useState } from "react";

import AppText from "../../components/AppText";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import { updateDevice } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";
import { formatMinute } from "../../utils/formatMinute";
import TimeDialog from "./TimeDialog";

const ENDS = [
  { key: "from", label: "From", icon: Sunset },
  { key: "to", label: "Until", icon: Sunrise },
];

const change = (changes) =>
  updateDevice(({ quietHours }) => ({
    quietHours: { ...quietHours, ...changes },
  }));

export default function QuietHoursSection() {
  const hours = useAppStore(({ device }) => device.quietHours);
  const [editing, setEditing] = useState(null);
  const isEmpty = hours.enabled && hours.from === hours.to;
  return (
    <>
      <Section
        note={
          isEmpty
            ? "These start and end at the same time, so no hour is quiet."
            : null
        }
      >
        <SwitchRow
          icon={Moon}
          label="Quiet hours"
          detail="Sounds arrive silently, and wait on the board"
          value={hours.enabled}
          onChange={(enabled) => change({ enabled })}
        />
        {hours.enabled &&
          ENDS.map((end) => (
            <Row
              key={end.key}
              icon={end.icon}
              label={end.label}
              name={`${end.label} ${formatMinute(hours[end.key])}`}
              trailing={
                <AppText variant="strong" tone="accent">
                  {formatMinute(hours[end.key])}
                </AppText>
              }
              onPress={() => setEditing(end)}
            />
          ))}
      </Section>
      {editing && (
        <TimeDialog
          title={editing.label}
          minute={hours[editing.key]}
          onPick={(minute) =>
            change({ [editing.key]: minute }).then(() => setEditing(null))
          }
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
