/**
 * AppText.js
 * Text in the app's font. Other props go to Text.
 * Props:
 *  - variant: a key of constants/typography.js
 *  - tone: a key of constants/colors.js
 *  - centred
 */

import { StyleSheet, Text } from "react-native";

import colors from "../constants/colors";
import typography from "../constants/typography";

export default function AppText({
  variant = "body",
  tone = "text",
  centred,
  style,
  ...rest
}) {
  return (
    <Text
      style={[variants[variant], tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({ ...typography });
const tones = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });
