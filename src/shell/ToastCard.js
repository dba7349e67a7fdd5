/**
 * ToastCard.js
 * One toast. Its props come from utils/toasts.js:
 *  - tone: "news" or "problem"
 *  - title, detail
 *  - action: {label, run}
 */

import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import AppText from "../components/AppText";
import IconButton from "../components/IconButton";
import Touchable from "../components/Touchable";
import layout from "../constants/layout";
import { themedStyles } from "../utils/theme";
import { hideToast } from "../utils/toasts";

export default function ToastCard({ tone, title, detail, action }) {
  const styles = useStyles();
  const spoken = [title, detail].filter(Boolean).join(". ");
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const text = (
    <View style={styles.text}>
      <AppText variant="strong" tone="onToast">
        {title}
      </AppText>
      {detail && <AppText tone="onToast">{detail}</AppText>}
    </View>
  );

  function act() {
    hideToast();
    return action.run();
  }

  // VoiceOver sees a toast as one element and presses its middle, so the action
  // takes the whole width.
  return (
    <View role="alert" style={[styles.card, styles[tone]]}>
      {action ? (
        <Touchable aria-label={action.label} onPress={act} style={styles.body}>
          {text}
          <AppText variant="strong" tone="onToast" style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.body}>{text}</View>
      )}
      <IconButton
        label="Close message"
        icon={X}
        tone="onToast"
        onPress={hideToast}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    card: {
      width: "92%",
      maxWidth: 480,
      flexDirection: "row",
      alignItems: "center",
      borderRadius: layout.radiusLarge,
    },
    news: { backgroundColor: colors.toast },
    problem: { backgroundColor: colors.dangerStrong },
    body: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: layout.gap,
      paddingVertical: 12,
      paddingLeft: layout.margin,
    },
    text: { flex: 1, gap: 2 },
    action: {
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderWidth: 1,
      borderColor: colors.onToast,
      borderRadius: layout.radius,
    },
  }),
);
