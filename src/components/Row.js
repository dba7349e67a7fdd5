/**
 * Row.js
 * One row of a Section. Other props go to Touchable.
 * Props:
 *  - label, detail
 *  - icon (a lucide component) or leading (any element)
 *  - trailing: replaces the chevron; null shows nothing
 *  - name: the accessible name, where it is not the label and detail
 *  - children: more lines, below the detail
 *  - danger
 *  - onPress: without it the row is plain text
 */

import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { useColors } from "../utils/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function Row({
  label,
  detail,
  name,
  icon: Icon,
  leading,
  trailing,
  danger,
  onPress,
  children,
  ...rest
}) {
  const colors = useColors();
  const chevron = onPress && (
    <ChevronRight aria-hidden size={20} color={colors.muted} />
  );
  const content = (
    <>
      {Icon && (
        <Icon
          aria-hidden
          size={20}
          color={danger ? colors.dangerText : colors.accent}
        />
      )}
      {leading}
      <View style={styles.text}>
        <AppText tone={danger ? "dangerText" : "text"}>{label}</AppText>
        {detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: layout.gap,
  },
  text: { flex: 1, gap: 2 },
});
