/**
 * SwitchRow.js
 * A Row that is a switch as a whole. Other props go to Row.
 * Props:
 *  - label, value, onChange
 */

import { StyleSheet, View } from "react-native";

import { themedStyles } from "../utils/theme";
import Row from "./Row";

export function SwitchTrack({ value, small }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.track, small && styles.smallTrack, value && styles.on]}
    >
      <View style={[styles.thumb, small && styles.smallThumb]} />
    </View>
  );
}

export default function SwitchRow({
  label,
  name = label,
  value,
  onChange,
  ...rest
}) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      accessibilityHint={rest.detail}
      label={label}
      name={name}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    track: {
      width: 46,
      padding: 3,
      borderRadius: 14,
      backgroundColor: colors.outline,
    },
    on: { alignItems: "flex-end", backgroundColor: colors.accentSoft },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: 11,
      backgroundColor: colors.glow,
    },
    smallTrack: { width: 36 },
    smallThumb: { width: 16, height: 16 },
  }),
);
