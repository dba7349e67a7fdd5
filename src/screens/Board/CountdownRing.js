/**
 * CountdownRing.js
 * The seconds until the next send, in a ring that runs down.
 * Props:
 *  - until: when it ends
 *  - seconds: the whole seconds left
 */

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { SEND_INTERVAL_MS } from "../../../core/limits";
import { counted } from "../../../core/text";
import AppText from "../../components/AppText";
import { useColors } from "../../utils/theme";

const SIZE = 44;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 19,
  strokeWidth: 4,
  fill: "none",
};
const LENGTH = 2 * Math.PI * RING.r;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function CountdownRing({ until, seconds }) {
  const colors = useColors();
  const stepwise = useReducedMotion();
  const left = useSharedValue(1);

  useEffect(() => {
    const duration = Math.max(0, until - Date.now());
    left.set(duration / SEND_INTERVAL_MS);
    if (!stepwise) left.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [until, seconds, stepwise, left]);

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - left.get()),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={`${counted(seconds, "second")} left`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.line} />
        <AnimatedCircle
          {...RING}
          stroke={colors.accentSoft}
          strokeDasharray={LENGTH}
          animatedProps={arc}
        />
      </Svg>
      <AppText variant="title" tone="accent" allowFontScaling={false}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
