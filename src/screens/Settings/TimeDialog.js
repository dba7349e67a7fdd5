/**
 * TimeDialog.js
 * Picks a time of day, to the quarter hour.
 * Props:
 *  - title
 *  - minute: the time so far, in minutes after midnight
 *  - onPick(minute), onClose
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Dialog from "../../components/Dialog";
import Touchable from "../../components/Touchable";
import layout from "../../constants/layout";
import {
  formatHour,
  formatMinute,
  MINUTES_PER_HOUR,
} from "../../utils/formatMinute";
import { themedStyles } from "../../utils/theme";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const QUARTERS = [0, 15, 30, 45];

function Choices({ name, values, chosen, format, onChoose }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={name} style={styles.grid}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.cell, value === chosen && styles.chosen]}
        >
          <AppText centred tone={value === chosen ? "onAccent" : "text"}>
            {format(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export default function TimeDialog({ title, minute, onPick, onClose }) {
  const styles = useStyles();
  const [hour, setHour] = useState(Math.floor(minute / MINUTES_PER_HOUR));
  const [past, setPast] = useState(minute % MINUTES_PER_HOUR);
  const picked = hour * MINUTES_PER_HOUR + past;
  return (
    <Dialog title={`${title} ${formatMinute(picked)}`} onClose={onClose}>
      <Choices
        name="Hour"
        values={HOURS}
        chosen={hour}
        format={formatHour}
        onChoose={setHour}
      />
      <Choices
        name="Minutes"
        values={QUARTERS}
        chosen={past}
        format={(value) => `:${String(value).padStart(2, "0")}`}
        onChoose={setPast}
      />
      <View style={styles.actions}>
        <ActionButton
          kind="secondary"
          label="Cancel"
          onPress={onClose}
          style={styles.action}
        />
        <ActionButton
          label="Set"
          onPress={() => onPick(picked)}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    grid: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: 4,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    cell: {
      width: "25%",
      justifyContent: "center",
      borderRadius: layout.radius,
    },
    chosen: { backgroundColor: colors.accent },
    actions: { flexDirection: "row", gap: layout.gap },
    action: { flex: 1 },
  }),
);
