/**
 * ArrangeTile.js
 * A sound in edit mode. Its handle can be dragged, or pressed to pick it up.
 * Props:
 *  - sound, height, lifted
 *  - name, onPress: of the tile itself
 *  - onLift, onDragStart, onDrop(dx, dy)
 */

import Move from "lucide-react-native/icons/move";
import Pencil from "lucide-react-native/icons/pencil";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { labelColourOn } from "../../../core/board/colours";
import SoundTile from "../../components/SoundTile";
import Touchable from "../../components/Touchable";
import { themedStyles, useColors } from "../../utils/theme";
import { useFinger } from "./fingers";

const AT_REST = { x: 0, y: 0 };

export default function ArrangeTile({
  sound,
  height,
  lifted,
  name,
  onPress,
  onLift,
  onDragStart,
  onDrop,
}) {
  const colors = useColors();
  const styles = useStyles();
  const offset = useSharedValue(AT_REST);
  // A browser also clicks the handle at the end of a drag.
  const dragged = useRef(false);
  const finger = useFinger();

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(5)
    .onBegin(finger.down)
    .onFinalize(finger.upAtOnce)
    .onStart(() => {
      dragged.current = true;
      onDragStart();
    })
    .onUpdate(({ translationX: x, translationY: y }) => offset.set({ x, y }))
    .onEnd(async ({ translationX, translationY }, finished) => {
      await (finished ? onDrop(translationX, translationY) : onDrop(0, 0));
      offset.set(AT_REST);
      setTimeout(() => (dragged.current = false));
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  return (
    <Animated.View style={[styles.grow, dragStyle]}>
      <Touchable
        aria-label={name}
        onPress={onPress}
        onPressIn={finger.down}
        onPressOut={finger.upAtOnce}
        style={styles.grow}
      >
        <SoundTile
          label={sound.label}
          emoji={sound.emoji}
          colour={sound.colour}
          height={height}
          style={[styles.tile, lifted && styles.lifted]}
        >
          <View style={styles.pencil}>
            <Pencil aria-hidden size={18} color={labelColourOn(sound.colour)} />
          </View>
        </SoundTile>
      </Touchable>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.corner}>
          <Touchable
            aria-label={`Move ${sound.label}`}
            onPress={() => dragged.current || onLift()}
            style={styles.handle}
          >
            <View style={styles.knob}>
              <Move aria-hidden size={18} color={colors.accent} />
            </View>
          </Touchable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    tile: { paddingTop: 34 },
    lifted: {
      outlineWidth: 3,
      outlineStyle: "solid",
      outlineColor: colors.text,
    },
    pencil: { position: "absolute", top: 12, left: 12 },
    corner: { position: "absolute", top: 0, right: 0 },
    handle: { alignItems: "center", justifyContent: "center" },
    knob: { padding: 6, borderRadius: 15, backgroundColor: colors.background },
  }),
);
