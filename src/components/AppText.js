/**
 * AppText.js
 * Text in the app's font. Other props go to Text.
 * Props:
 *  - variant: a key of constants/typography.js
 *  - tone: a role of constants/colors.js
 *  - centred
 */

import { StyleSheet, Text } from "react-native";

import typography from "../constants/typography";
import { withEmoji } from "../device/system/fontFamily";
import { themedStyles } from "../utils/theme";

export default function AppText({
  variant = "body",
  tone = "text",
  centred,
  style,
  ...rest
}) {
  const tones = useTones();
  return (
    <Text
      style={[variants[variant], tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, type]) => [
      name,
      { ...type, fontFamily: withEmoji(type.fontFamily) },
    ]),
  ),
);
const useTones = themedStyles((colors) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ),
  ),
);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });
