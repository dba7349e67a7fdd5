/**
 * QrCode.js
 * Draws a text as a QR code, with its quiet zone.
 * Props:
 *  - text, label
 */

import { create } from "qrcode/lib/core/qrcode";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import layout from "../../constants/layout";
import { themedStyles, useColors } from "../../utils/theme";

const QUIET_ZONE = 4;

function trace(text) {
  // A screen has no dirt to correct for, and a lower level gives larger squares.
  const { size, data } = create(text, { errorCorrectionLevel: "L" }).modules;
  let path = "";
  data.forEach((dark, index) => {
    const [x, y] = [index % size, Math.floor(index / size)];
    if (dark) path += `M${x + QUIET_ZONE} ${y + QUIET_ZONE}h1v1h-1z`;
  });
  return { path, side: size + 2 * QUIET_ZONE };
}

export default function QrCode({ text, label }) {
  const colors = useColors();
  const styles = useStyles();
  const { path, side } = useMemo(() => trace(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={colors.qrCode} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    code: {
      width: "100%",
      maxWidth: 280,
      aspectRatio: 1,
      alignSelf: "center",
      borderRadius: layout.radius,
      backgroundColor: colors.qrGround,
    },
  }),
);
