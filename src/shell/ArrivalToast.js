/**
 * ArrivalToast.js
 * A friend's sound, on any screen but its own Board. Its props come from utils/toasts.js:
 *  - sound, above, title, below
 *  - action: {label, run}, for a press anywhere on it
 */

import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import ArrivalFace, { ArrivalClose } from "../components/ArrivalFace";
import Touchable from "../components/Touchable";
import { hideToast } from "../utils/toasts";

export default function ArrivalToast({ action, ...face }) {
  const spoken = `${face.above} ${face.title}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  function act() {
    hideToast();
    return action.run();
  }

  return (
    <View role="alert" style={styles.card}>
      {action ? (
        <Touchable onPress={act}>
          <ArrivalFace key={spoken} {...face} />
        </Touchable>
      ) : (
        <ArrivalFace key={spoken} {...face} />
      )}
      <ArrivalClose sound={face.sound} onPress={hideToast} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { width: "92%", maxWidth: 480 } });
