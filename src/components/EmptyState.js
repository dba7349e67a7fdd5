/**
 * EmptyState.js
 * Says why there is nothing here, and what to do next.
 * Props:
 *  - emoji, title, message
 *  - children: the actions
 */

import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import AppText from "./AppText";

export default function EmptyState({ emoji, title, message, children }) {
  return (
    <View style={styles.empty}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        centred
        style={styles.emoji}
      >
        {emoji}
      </AppText>
      <AppText role="heading" aria-level={2} variant="title" centred>
        {title}
      </AppText>
      {message && (
        <AppText tone="secondary" centred>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    gap: 8,
    paddingVertical: 24,
  },
  emoji: { fontSize: 52 },
  actions: { gap: layout.gap, marginTop: 12 },
});
