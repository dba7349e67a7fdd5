/**
 * Notice.js
 * A tinted strip with something that the user should know.
 * Props:
 *  - title, detail
 *  - tone: "news", "warning" or "problem"
 *  - icon: a lucide component, in place of the tone's own
 *  - action: {label, onPress}
 *  - choices: more actions, for those who have read the detail
 *  - children: shown below the text
 */

import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { useColors } from "../utils/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";

export const NOTICE_TONES = {
  news: { ink: "accent", ground: "accentTint", icon: Info },
  warning: { ink: "warningText", ground: "warningTint", icon: TriangleAlert },
  problem: { ink: "dangerText", ground: "dangerTint", icon: CircleAlert },
};

export default function Notice({
  title,
  detail,
  tone = "news",
  icon,
  action,
  choices = [],
  children,
}) {
  const colors = useColors();
  const { ink, ground } = NOTICE_TONES[tone];
  const Icon = icon ?? NOTICE_TONES[tone].icon;
  return (
    <View
      role={tone === "problem" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.line}>
        <View style={[styles.message, choices.length > 0 && styles.whole]}>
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
        {choices.map((choice) => (
          <ActionButton key={choice.label} kind="plain" {...choice} />
        ))}
        {action && <ActionButton kind="plain" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 12, paddingRight: 4, borderRadius: layout.radius },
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
    flexShrink: 1,
    flexBasis: 190,
    alignItems: "center",
    gap: layout.gap,
    paddingVertical: layout.gap,
    paddingRight: 8,
  },
  whole: { flexBasis: "100%", paddingBottom: 0 },
  text: { flex: 1, gap: 2 },
});
