/**
 * IconButton.js
 * A button with only an icon.
 * Props:
 *  - label: its accessible name
 *  - icon: a lucide component
 *  - tone: a role of constants/colors.js
 *  - onPress, disabled, style
 */

import { StyleSheet } from "react-native";

import { useColors } from "../utils/theme";
import Touchable from "./Touchable";

export default function IconButton({
  label,
  icon: Icon,
  tone = "accent",
  style,
  ...rest
}) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon aria-hidden size={22} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
