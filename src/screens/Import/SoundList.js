/**
 * SoundList.js
 * Names some sounds under a title. Shows nothing if there are none.
 * Props:
 *  - title, sounds
 */

import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import EmojiBadge from "../../components/EmojiBadge";
import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";

export default function SoundList({ title, sounds }) {
  const styles = useStyles();
  if (sounds.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <View style={styles.chips}>
        {sounds.map(({ id, emoji, colour, label }) => (
          <View key={id} style={styles.chip}>
            <EmojiBadge emoji={emoji} colour={colour} />
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    list: { gap: 8 },
    chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
    chip: {
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingRight: 12,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    label: { flexShrink: 1 },
  }),
);
