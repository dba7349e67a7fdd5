/**
 * OfflineBanner.js
 * Slides down from under the header while there is no network.
 * Props:
 *  - inLine: fills the Board's line for notices instead
 */

import { useIsFocused } from "@react-navigation/native";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import layout from "../constants/layout";
import { useAppStore } from "../store/appStore";
import { themedStyles, useColors } from "../utils/theme";
import AppText from "./AppText";

export default function OfflineBanner({ inLine }) {
  const colors = useColors();
  const styles = useStyles();
  const online = useAppStore((state) => state.online);
  const focused = useIsFocused();
  if (online || !focused) return null;
  return (
    <View role="alert" style={[styles.slot, inLine && styles.line]}>
      <Animated.View
        entering={FadeInUp}
        style={[styles.banner, inLine && styles.filling]}
      >
        <WifiOff aria-hidden size={20} color={colors.onDanger} />
        <AppText
          variant={inLine ? "small" : "strong"}
          numberOfLines={inLine ? 1 : undefined}
          tone="onDanger"
          style={styles.text}
        >
          You're offline. Nothing is sent or received.
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    slot: { overflow: "hidden" },
    banner: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: layout.gap,
      paddingHorizontal: layout.margin,
      paddingVertical: layout.gap,
      backgroundColor: colors.danger,
    },
    line: { flex: 1, borderRadius: layout.radius },
    filling: { flex: 1, paddingHorizontal: layout.gap, paddingVertical: 0 },
    text: { flexShrink: 1 },
  }),
);
