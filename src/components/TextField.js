/**
 * TextField.js
 * A labelled input with its error beside it. Other props go to TextInput.
 * Props:
 *  - label, value, onChangeText
 *  - error, hint: shown below it
 *  - limit: shows how many characters of it are used
 *  - bare: the label is only read out, as what is round the field explains it
 */

import { StyleSheet, TextInput, View } from "react-native";

import { countCharacters } from "../../core/text";
import layout from "../constants/layout";
import typography from "../constants/typography";
import { themedStyles, useColors } from "../utils/theme";
import AppText from "./AppText";

export default function TextField({
  label,
  value,
  error,
  hint,
  limit,
  bare,
  ...rest
}) {
  const colors = useColors();
  const styles = useStyles();
  const used = limit ? countCharacters(value.trim()) : 0;
  return (
    <View style={styles.field}>
      {!bare && (
        <View style={styles.top}>
          <AppText variant="strong">{label}</AppText>
          {limit && (
            <AppText
              variant="caption"
              tone={used > limit ? "dangerText" : "muted"}
            >
              {used}/{limit}
            </AppText>
          )}
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        placeholderTextColor={colors.muted}
        style={[styles.input, error && styles.invalid]}
        {...rest}
      />
      {error && (
        <AppText role="alert" variant="caption" tone="dangerText">
          {error}
        </AppText>
      )}
      {!error && hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    top: {
      flexDirection: "row",
      justifyContent: "space-between",
      alignItems: "baseline",
    },
    input: {
      ...typography.body,
      minHeight: 48,
      paddingHorizontal: 12,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: layout.radius,
      backgroundColor: colors.background,
      color: colors.text,
    },
    invalid: { borderColor: colors.dangerText },
  }),
);
