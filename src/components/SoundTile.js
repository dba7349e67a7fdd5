/**
 * SoundTile.js
 * The face of a sound button.
 * Props:
 *  - label, emoji, colour
 *  - muted, damaged, playing
 *  - news: a few words along the top
 *  - children: drawn behind the emoji and label
 */

import BellOff from "lucide-react-native/icons/bell-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Volume2 from "lucide-react-native/icons/volume-2";
import { StyleSheet, View } from "react-native";

import { labelColourOn } from "../../core/board/colours";
import layout from "../constants/layout";
import { useColors } from "../utils/theme";
import AppText from "./AppText";

export default function SoundTile({
  label,
  emoji,
  colour,
  muted,
  damaged,
  playing,
  news,
  style,
  children,
}) {
  const colors = useColors();
  const backgroundColor = muted ? colors.line : colour;
  const color = muted ? colors.secondary : labelColourOn(colour);
  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      {children}
      <AppText
        allowFontScaling={false}
        style={[styles.emoji, muted && styles.faded]}
      >
        {emoji}
      </AppText>
      <AppText variant="strong" centred style={[styles.label, { color }]}>
        {label}
      </AppText>
      {news && !playing && (
        <View style={[styles.news, { backgroundColor: color }]}>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            variant="strong"
            centred
            style={[styles.newsText, { color: backgroundColor }]}
          >
            {news}
          </AppText>
        </View>
      )}
      {(damaged || muted || playing) && (
        <View style={styles.marks}>
          {damaged && <TriangleAlert aria-hidden size={18} color={color} />}
          {muted && <BellOff aria-hidden size={18} color={color} />}
          {playing && <Volume2 aria-hidden size={18} color={color} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 116,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: layout.gap,
    overflow: "hidden",
    borderRadius: layout.radiusLarge,
  },
  emoji: { fontSize: 40 },
  faded: { opacity: 0.4 },
  label: { alignSelf: "stretch" },
  news: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 8,
    paddingVertical: 1,
  },
  newsText: { fontSize: 12 },
  marks: { position: "absolute", top: 8, left: 8, gap: 4 },
});
