/**
 * ConfirmDialog.js
 * Asks before something that is hard to undo.
 * Props:
 *  - visible, title, message
 *  - confirmLabel, cancelLabel, onConfirm, onCancel
 *  - danger: colours the confirming button red
 */

import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Dialog from "./Dialog";

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  danger,
  onConfirm,
  onCancel,
}) {
  if (!visible) return null;
  return (
    <Dialog title={title} onClose={onCancel}>
      <AppText tone="secondary">{message}</AppText>
      <View style={styles.buttons}>
        <ActionButton
          kind="secondary"
          label={cancelLabel}
          onPress={onCancel}
          style={styles.button}
        />
        <ActionButton
          kind={danger ? "danger" : "primary"}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: layout.gap },
  button: { flexGrow: 1 },
});
