/**
 * ArrivalFace.js
 * A friend's sound, in its own colour, with its emoji ringing like a bell.
 * Props:
 *  - sound: null if this device lacks it
 *  - above, title, below: its three lines
 *  - children: drawn behind the text
 */

import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  Easing,
} from "react-native-reanimated";

import layout from "../constants/layout";
import { themedStyles, toneOn, useColors } from "../utils/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

const toneFor = (sound) => (sound ? toneOn(sound.colour) : "onToast");

/** Apart from the face, since that may itself be a button. */
export function ArrivalClose({ sound, onPress }) {
  const styles = useStyles();
  return (
    <IconButton
      label="Close message"
      icon={X}
      tone={toneFor(sound)}
      onPress={onPress}
      style={styles.close}
    />
  );
}

export default function ArrivalFace({ sound, above, title, below, children }) {
  const colors = useColors();
  const styles = useStyles();
  // Under reduced motion it is at rest at once.
  const swing = useSharedValue(1);
  useEffect(() => {
    swing.set(withTiming(0, { duration: 1200, easing: Easing.linear }));
  }, [swing]);
  const ringing = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + 0.3 * swing.get() },
      {
        rotate: `${22 * swing.get() * Math.sin(swing.get() * 8 * Math.PI)}deg`,
      },
    ],
  }));
  const text = { tone: toneFor(sound), maxFontSizeMultiplier: 1.5 };
  return (
    <View
      style={[styles.face, { backgroundColor: sound?.colour ?? colors.toast }]}
    >
      {children}
      <Animated.View aria-hidden style={ringing}>
        <AppText allowFontScaling={false} style={styles.emoji}>
          {sound?.emoji ?? "🎁"}
        </AppText>
      </Animated.View>
      <View style={styles.text}>
        <AppText variant="caption" numberOfLines={2} {...text}>
          {above}
        </AppText>
        <AppText variant="title" numberOfLines={3} {...text}>
          {title}
        </AppText>
        {below && (
          <AppText variant="small" {...text}>
            {below}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    face: {
      minHeight: 84,
      flexDirection: "row",
      alignItems: "center",
      gap: layout.margin,
      paddingVertical: 4,
      paddingLeft: layout.margin,
      paddingRight: layout.touchTarget,
      overflow: "hidden",
      // Sets it apart from buttons of the same colour behind it.
      borderWidth: 3,
      borderColor: colors.text,
      outlineWidth: 5,
      outlineStyle: "solid",
      outlineColor: colors.background,
      borderRadius: layout.radiusLarge + 6,
    },
    emoji: { fontSize: 56 },
    text: { flex: 1 },
    close: { position: "absolute", top: 2, right: 2 },
  }),
);
