/**
 * Playhead.js
 * A line that crosses its parent once, as a preview plays.
 * Props:
 *  - width, durationMs
 */

import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { themedStyles } from "../../utils/theme";

const THICKNESS = 2;

export default function Playhead({ width, durationMs }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: durationMs,
      easing: Easing.linear,
      // It tells where the sound is; it is no decoration.
      reduceMotion: ReduceMotion.Never,
    });
  }, [progress, durationMs]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.value * (width - THICKNESS) }],
  }));
  return <Animated.View style={[styles.line, position]} />;
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    line: { flex: 1, width: THICKNESS, backgroundColor: colors.text },
  }),
);
