/**
 * useDiscardGuard.js
 * Asks before a screen with unsaved work is left.
 */

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { askBeforeClosing } from "../device/system/pageClosing";

/**
 * Gives `dialog`, props for a ConfirmDialog that the screen renders with its own
 * message, and `allowLeaving()`, to call after saving and before navigating.
 * `leave()` does that and goes back.
 */
export default function useDiscardGuard(unsaved) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState(null);

  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);

  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    allowLeaving: () => (allowed.current = true),
    leave() {
      allowed.current = true;
      // Back may have been pressed while the change was being stored.
      if (navigation.isFocused()) navigation.goBack();
    },
    dialog: {
      visible: held !== null,
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
      onCancel: () => setHeld(null),
      onConfirm() {
        setHeld(null);
        navigation.dispatch(held);
      },
    },
  };
}
