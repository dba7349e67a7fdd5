/**
 * AudioCard.js
 * The Sound editor's card, in which audio is recorded and trimmed.
 * Props:
 *  - title, aside: its top line
 *  - children(width): its body, for the width that it has
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";

export default function AudioCard({ title, aside, children }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.card}>
      <View
        testID="audio-card"
        style={styles.top}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <AppText variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText testID="duration" tone="muted" style={styles.aside}>
          {aside}
        </AppText>
      </View>
      {width > 0 && children(width)}
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    card: {
      // As tall as a trimmer, so that the form below stays where it is.
      minHeight: 202,
      gap: layout.gap,
      padding: 12,
      overflow: "hidden",
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    top: { flexDirection: "row", gap: layout.gap },
    title: { flex: 1 },
    aside: { fontVariant: ["tabular-nums"] },
  }),
);
