/**
 * TimeSlider.js
 * A point in time that moves by dragging, by keys and by a screen reader.
 * Props:
 *  - label, valueText: what a screen reader says
 *  - value, max, step: in ms
 *  - onChange(ms): from a key or a screen reader
 *  - onGrab(x): a drag starts at x; gives the function that hears each distance moved
 *  - onRelease, onTap(x)
 *  - style, children
 */

import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const BIG_STEP = 10;
// A swipe takes longer than a key press, so it goes further.
const SWIPE_STEP = 2;
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -BIG_STEP,
  PageUp: BIG_STEP,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
// Sideways movement drags; movement up or down scrolls the page.
const DRAG_POINTS = 5;
const SCROLL_POINTS = 10;

export default function TimeSlider({
  label,
  valueText,
  value,
  max,
  step,
  onChange,
  onGrab,
  onRelease,
  onTap,
  style,
  children,
}) {
  const drag = useRef(null);
  const moveBy = (steps) =>
    onChange(Math.min(max, Math.max(0, value + steps * step)));

  function pressKey(event) {
    const steps = KEY_STEPS[event.key];
    if (!steps || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    moveBy(event.shiftKey ? steps * BIG_STEP : steps);
  }

  // The slider moves under the finger, so distances are taken on the screen.
  const follow = ({ absoluteX }) =>
    drag.current.move(absoluteX - drag.current.from);
  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-DRAG_POINTS, DRAG_POINTS])
    .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS])
    .onBegin(({ x, absoluteX }) => {
      drag.current = { from: absoluteX, move: onGrab(x) };
    })
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => onRelease?.());
  const tap = Gesture.Tap()
    .enabled(Boolean(onTap))
    .runOnJS(true)
    .maxDistance(SCROLL_POINTS)
    .onStart(({ x }) => onTap(x));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveBy(actionName === "increment" ? SWIPE_STEP : -SWIPE_STEP)
        }
        onKeyDown={pressKey}
        style={[styles.slider, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ slider: { cursor: "pointer" } });
