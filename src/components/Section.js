/**
 * Section.js
 * Rows grouped on one card, with lines between them.
 * Props:
 *  - title: above the card
 *  - note: below it
 *  - children: the rows
 */

import { Children } from "react";
import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { themedStyles } from "../utils/theme";
import AppText from "./AppText";

export default function Section({ title, note, children }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
      )}
      {rows.length > 0 && (
        <View style={styles.card}>
          {rows.map((row, index) => (
            <View key={row.key} style={index > 0 && styles.line}>
              {row}
            </View>
          ))}
        </View>
      )}
      {note && (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    section: { gap: 8 },
    card: {
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    line: { borderTopWidth: 1, borderColor: colors.line },
  }),
);
