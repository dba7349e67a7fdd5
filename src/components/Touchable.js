/**
 * Touchable.js
 * The base of every control: a role, room for a thumb, and dimming when pressed.
 * A failure of an async `onPress` is shown. Other props go to Pressable.
 */

import { Pressable, StyleSheet } from "react-native";

import layout from "../constants/layout";
import { showError } from "../utils/toasts";

export default function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  ...rest
}) {
  const press = () => onPress()?.catch?.(showError);
  // Browsers press only buttons with Space, though people expect it of toggles.
  function pressOnSpace(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
