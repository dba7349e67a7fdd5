/**
 * ActionButton.js
 * A button with a text. While an async `onPress` runs it ignores more presses.
 * Props:
 *  - label, onPress, disabled
 *  - icon: a lucide component
 *  - kind: "primary", "secondary", "danger" or "plain"
 *  - small: with smaller text
 *  - name: the accessible name, where the label alone is not enough
 */

import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import layout from "../constants/layout";
import { themedStyles, useColors } from "../utils/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TONES = {
  primary: "onAccent",
  secondary: "accent",
  danger: "onDanger",
  plain: "accent",
};

export default function ActionButton({
  label,
  name = label,
  icon: Icon,
  kind = "primary",
  small,
  onPress,
  disabled,
  style,
}) {
  const colors = useColors();
  const styles = useStyles();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const tone = TONES[kind];

  async function press() {
    if (running.current) return;
    const work = onPress();
    if (!work?.then) return;
    running.current = true;
    setBusy(true);
    try {
      await work;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && Icon && <Icon aria-hidden size={20} color={colors[tone]} />}
      <AppText
        variant={small ? "small" : "strong"}
        tone={tone}
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      minHeight: 48,
      paddingHorizontal: layout.margin,
      paddingVertical: 8,
      borderRadius: layout.radius,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { borderWidth: 1, borderColor: colors.accent },
    danger: { backgroundColor: colors.dangerStrong },
    plain: {
      minHeight: layout.touchTarget,
      paddingVertical: 0,
      paddingHorizontal: layout.gap,
    },
    label: { flexShrink: 1 },
  }),
);
