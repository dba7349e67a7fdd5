/**
 * SoundTile.js
 * The face of a sound button.
 * Props:
 *  - label, emoji, colour
 *  - muted, damaged, playing
 *  - news: a few words along the top
 *  - height: its least height, which the emoji and label follow
 *  - lit: swells the emoji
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
  height = 116,
  lit,
  style,
  children,
}) {
  const colors = useColors();
  const backgroundColor = muted ? colors.line : colour;
  const color = muted ? colors.secondary : labelColourOn(colour);
  const isSmall = height < 112;
  const fontSize = Math.round(height * 0.35);
  return (
    <View
      style={[
        styles.tile,
        isSmall && styles.small,
        news && styles.withNews,
        { backgroundColor, minHeight: height },
        style,
      ]}
    >
      {children}
      <AppText
        allowFontScaling={false}
        style={[{ fontSize }, muted && styles.faded, lit && styles.swollen]}
      >
        {emoji}
      </AppText>
      <AppText
        variant={isSmall ? "small" : "strong"}
        centred
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {news && (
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
        <View style={[styles.marks, news && styles.belowNews]}>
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
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: layout.gap,
    overflow: "hidden",
    borderRadius: layout.radiusLarge,
  },
  small: { gap: 0, paddingHorizontal: 4, paddingVertical: 4 },
  withNews: { gap: 0, paddingTop: 16, paddingBottom: 2 },
  swollen: { transform: [{ scale: 1.2 }] },
  faded: { opacity: 0.4 },
  label: { alignSelf: "stretch" },
  news: {
    position: "absolute",
    top: 3,
    maxWidth: "94%",
    paddingHorizontal: 6,
    borderRadius: layout.radius,
  },
  newsText: { fontSize: 12 },
  belowNews: { top: 22 },
  marks: { position: "absolute", top: 8, left: 8, gap: 4 },
});
