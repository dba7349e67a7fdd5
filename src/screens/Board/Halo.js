/**
 * Halo.js
 * A ring round the button that a friend has just sent, with ripples leaving it.
 * Under reduced motion the ripples end at once, and the ring stays.
 * Props:
 *  - colour
 */

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";

export default function Halo({ colour }) {
  const styles = useStyles();
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withRepeat(withTiming(1, { duration: 700 }), 3));
  }, [spread]);
  const ripple = useAnimatedStyle(() => ({
    opacity: 0.8 * (1 - spread.get()),
    transform: [{ scale: 1 + 0.22 * spread.get() }],
  }));
  return (
    <>
      <Animated.View
        style={[styles.round, { backgroundColor: colour }, ripple]}
      />
      <View style={[styles.round, styles.ring]} />
    </>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    round: {
      position: "absolute",
      inset: -6,
      borderRadius: layout.radiusLarge + 6,
      pointerEvents: "none",
    },
    ring: { borderWidth: 3, borderColor: colors.text },
  }),
);
