/**
 * HoldTarget.js
 * Tap to hear a sound, hold to send it. Keyboards and screen readers need no
 * hold: they get Shift+Enter and a Send action. Other props go to the View.
 * Props:
 *  - sound
 *  - id: tells its gestures from others'
 *  - onKeyboardPress
 *  - children(fill): the face, with `fill` to draw behind its text
 */

import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { isLight } from "../../../core/board/colours";
import { HOLD_MS } from "../../../core/limits";
import layout from "../../constants/layout";
import { canHold, holdSound } from "../../store/holding";
import { playSound } from "../../store/playback";
import { themedStyles } from "../../utils/theme";
import { useFinger } from "./fingers";

// A holding finger wobbles. One that travels further than this is swiping.
const SLOP = 18;
// The fill tells how long is left to let go, so it moves under any setting.
const FILLING = {
  duration: HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const ACTIONS = [{ name: "activate" }, { name: "send", label: "Send" }];

export default function HoldTarget({
  sound,
  id = sound.id,
  onKeyboardPress,
  children,
  ...rest
}) {
  const styles = useStyles();
  const fill = useSharedValue(0);
  const pressed = useSharedValue(false);

  const finger = useFinger();

  const gesture = useMemo(() => {
    const hold = Gesture.LongPress()
      .withTestId(`hold-${id}`)
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onBegin(() => {
        finger.down();
        pressed.set(true);
        if (canHold(sound.groupId)) fill.set(withTiming(1, FILLING));
      })
      .onStart(() => holdSound(sound))
      .onFinalize(() => {
        finger.up();
        pressed.set(false);
        fill.set(withTiming(0, { duration: 120 }));
      });
    const tap = Gesture.Tap()
      .withTestId(`tap-${id}`)
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(2 * HOLD_MS)
      .onStart(() => playSound(sound));
    return Gesture.Exclusive(hold, tap);
  }, [sound, id, finger, fill, pressed]);

  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: pressed.get() ? 0.96 : 1 }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: fill.get() }],
  }));
  // Moves the ground away from the label's colour, so the label stays readable.
  const lightFill = !sound.muted && isLight(sound.colour);

  function sendOnShiftEnter(event) {
    if (event.key !== "Enter" || !event.shiftKey) return;
    event.preventDefault();
    if (!event.repeat) holdSound(sound);
  }

  return (
    <View
      accessible
      focusable
      role="button"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "send" ? holdSound(sound) : playSound(sound)
      }
      // A pointer clicks the face inside. Keys and screen readers click this.
      onClick={({ target, currentTarget }) => {
        if (target !== currentTarget) return;
        onKeyboardPress?.();
        playSound(sound);
      }}
      onKeyDown={sendOnShiftEnter}
      style={styles.button}
      {...rest}
    >
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.grow}>
          <Animated.View style={[styles.grow, pressStyle]}>
            {children(
              <Animated.View
                style={[styles.fill, lightFill && styles.lightFill, fillStyle]}
              />,
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    button: {
      flexGrow: 1,
      borderRadius: layout.radiusLarge,
      cursor: "pointer",
    },
    fill: {
      ...StyleSheet.absoluteFill,
      transformOrigin: "bottom",
      opacity: 0.35,
      backgroundColor: colors.shade,
    },
    lightFill: { opacity: 0.55, backgroundColor: colors.glow },
  }),
);
