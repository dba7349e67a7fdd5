/**
 * OfflineBanner.js
 * Slides down from under the header while there is no network.
 */

import { useIsFocused } from "@react-navigation/native";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import AppText from "../components/AppText";
import layout from "../constants/layout";
import { useAppStore } from "../store/appStore";
import { themedStyles, useColors } from "../utils/theme";

export default function OfflineBanner() {
  const colors = useColors();
  const styles = useStyles();
  const online = useAppStore((state) => state.online);
  const focused = useIsFocused();
  if (online || !focused) return null;
  return (
    <View role="alert" style={styles.slot}>
      <Animated.View entering={FadeInUp} style={styles.banner}>
        <WifiOff aria-hidden size={20} color={colors.onDanger} />
        <AppText variant="strong" tone="onDanger" style={styles.text}>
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
    text: { flexShrink: 1 },
  }),
);
