/**
 * Notice.js
 * A tinted strip with something that the user should know.
 * Props:
 *  - title, detail
 *  - tone: "news", "warning" or "problem"
 *  - icon: a lucide component, in place of the tone's own
 *  - action, otherAction: {label, onPress}
 *  - children: shown below the text
 */

import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { themedStyles, useColors } from "../utils/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";

const TONES = {
  news: { ink: "accent", icon: Info },
  warning: { ink: "warningText", icon: TriangleAlert },
  problem: { ink: "dangerText", icon: CircleAlert },
};

export default function Notice({
  title,
  detail,
  tone = "news",
  icon,
  action,
  otherAction,
  children,
}) {
  const colors = useColors();
  const styles = useStyles();
  const { ink } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View
      role={tone === "problem" ? "alert" : undefined}
      style={[styles.notice, styles[tone]]}
    >
      <View style={styles.line}>
        <View style={styles.message}>
          <Icon aria-hidden size={20} color={colors[ink]} />
          <View style={styles.text}>
            <AppText variant="strong" tone={ink}>
              {title}
            </AppText>
            {detail && (
              <AppText variant="caption" tone="secondary">
                {detail}
              </AppText>
            )}
          </View>
        </View>
        {otherAction && <ActionButton kind="plain" {...otherAction} />}
        {action && <ActionButton kind="plain" {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    notice: { paddingLeft: 12, paddingRight: 4, borderRadius: layout.radius },
    news: { backgroundColor: colors.accentTint },
    warning: { backgroundColor: colors.warningTint },
    problem: { backgroundColor: colors.dangerTint },
    // With large text the action drops to a line of its own.
    line: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "flex-end",
    },
    message: {
      flexDirection: "row",
      flexGrow: 1,
      flexBasis: 190,
      alignItems: "center",
      gap: layout.gap,
      paddingVertical: layout.gap,
      paddingRight: 8,
    },
    text: { flex: 1, gap: 2 },
  }),
);
