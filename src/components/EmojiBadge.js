/**
 * EmojiBadge.js
 * An emoji on a small square, to lead a row.
 * Props:
 *  - emoji
 *  - colour: a sound's colour; plain without it
 *  - large
 */

import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { themedStyles } from "../utils/theme";
import AppText from "./AppText";

export default function EmojiBadge({ emoji, colour, large }) {
  const styles = useStyles();
  const ground = colour ? { backgroundColor: colour } : styles.plain;
  return (
    <View aria-hidden style={[styles.badge, large && styles.large, ground]}>
      <AppText
        allowFontScaling={false}
        style={large ? styles.largeEmoji : styles.emoji}
      >
        {emoji}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    badge: {
      width: 36,
      height: 36,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: layout.radius,
    },
    large: { width: 52, height: 52 },
    plain: {
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.background,
    },
    emoji: { fontSize: 20 },
    largeEmoji: { fontSize: 28 },
  }),
);
