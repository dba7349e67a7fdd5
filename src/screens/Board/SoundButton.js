/**
 * SoundButton.js
 * Tap to hear it, hold to send it. Keyboards and screen readers need no hold:
 * they get Shift+Enter, a Send action, and a Send button after the focused one.
 * Props:
 *  - sound
 *  - news: a few words for a button that has just come
 *  - offersSend, onOfferSend(soundId): for that Send button
 */

import Send from "lucide-react-native/icons/send";
import { memo, useEffect, useMemo, useRef } from "react";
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
import IconButton from "../../components/IconButton";
import SoundTile from "../../components/SoundTile";
import layout from "../../constants/layout";
import { useAppStore } from "../../store/appStore";
import { canHold, holdSound } from "../../store/holding";
import { playSound } from "../../store/playback";
import { themedStyles } from "../../utils/theme";
import { putFingerDown } from "./fingers";

// A finger that travels further than this is scrolling.
const SLOP = 10;
// The fill tells how long is left to let go, so it moves under any setting.
const FILLING = {
  duration: HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const ACTIONS = [{ name: "activate" }, { name: "send", label: "Send" }];

function SoundButton({ sound, news, offersSend, onOfferSend }) {
  const styles = useStyles();
  const { id, groupId, filePath, label, emoji, colour, muted } = sound;
  const playing = useAppStore(
    ({ playing }) => playing?.soundId === id && playing.groupId === groupId,
  );
  const damaged = useAppStore(
    ({ unplayable }) => !filePath || filePath in unplayable,
  );
  const fill = useSharedValue(0);
  const pressed = useSharedValue(false);

  const lift = useRef(null);
  useEffect(() => () => lift.current?.(), []);

  const gesture = useMemo(() => {
    const hold = Gesture.LongPress()
      .withTestId(`hold-${sound.id}`)
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onBegin(() => {
        lift.current?.();
        lift.current = putFingerDown();
        pressed.set(true);
        if (canHold(sound.groupId)) fill.set(withTiming(1, FILLING));
      })
      .onStart(() => holdSound(sound))
      .onFinalize(() => {
        lift.current?.();
        pressed.set(false);
        fill.set(withTiming(0, { duration: 120 }));
      });
    const tap = Gesture.Tap()
      .withTestId(`tap-${sound.id}`)
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(2 * HOLD_MS)
      .onStart(() => playSound(sound));
    return Gesture.Exclusive(hold, tap);
  }, [sound, fill, pressed]);

  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: pressed.get() ? 0.96 : 1 }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: fill.get() }],
  }));
  // Moves the ground away from the label's colour, so the label stays readable.
  const lightFill = !muted && isLight(colour);

  function sendOnShiftEnter(event) {
    if (event.key !== "Enter" || !event.shiftKey) return;
    event.preventDefault();
    if (!event.repeat) holdSound(sound);
  }

  return (
    <View style={styles.grow}>
      <View
        accessible
        focusable
        role="button"
        testID="sound"
        aria-label={[
          label,
          news,
          muted && "muted",
          damaged && "can't be played",
        ]
          .filter(Boolean)
          .join(", ")}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "send"
            ? holdSound(sound)
            : playSound(sound)
        }
        // A pointer clicks the face inside. Keys and screen readers click this.
        onClick={({ target, currentTarget }) => {
          if (target !== currentTarget) return;
          onOfferSend(id);
          playSound(sound);
        }}
        onKeyDown={sendOnShiftEnter}
        onFocus={({ target }) =>
          onOfferSend(target.matches?.(":focus-visible") ? id : null)
        }
        style={styles.button}
      >
        <GestureDetector gesture={gesture} touchAction="manipulation">
          <View collapsable={false} style={styles.grow}>
            <Animated.View style={[styles.grow, pressStyle]}>
              <SoundTile
                {...{ label, emoji, colour, muted, damaged, playing, news }}
              >
                <Animated.View
                  style={[
                    styles.fill,
                    lightFill && styles.lightFill,
                    fillStyle,
                  ]}
                />
              </SoundTile>
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      {offersSend && (
        <IconButton
          label="Send"
          icon={Send}
          onPress={() => holdSound(sound)}
          style={styles.send}
        />
      )}
    </View>
  );
}

export default memo(SoundButton);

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
    send: {
      position: "absolute",
      top: 0,
      right: 0,
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: layout.radiusLarge,
      backgroundColor: colors.background,
    },
  }),
);
