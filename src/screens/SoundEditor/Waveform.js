/**
 * Waveform.js
 * Audio as rounded bars, stronger in the chosen range. It is only a picture.
 * Props:
 *  - levels: {startMs, endMs, heights}, with heights from 0 to 1; null while loading
 *  - view, range: the part that is drawn, and the part that is chosen
 *  - width, height
 *  - tone: the chosen bars' colour, a role of constants/colors.js
 */

import Svg, { Path } from "react-native-svg";

import { lengthOf } from "../../../core/audio/trimRange";
import { useColors } from "../../utils/theme";

const BAR_SHARE = 0.6;
const MAX_BAR_WIDTH = 5;

export default function Waveform({
  levels,
  view,
  range,
  width,
  height,
  tone = "accent",
}) {
  const colors = useColors();
  if (!levels || width <= 0) return null;
  const { heights } = levels;
  const barMs = lengthOf(levels) / heights.length;
  const thickness = Math.min(
    MAX_BAR_WIDTH,
    (BAR_SHARE * width) / heights.length,
  );
  const bars = { chosen: "", other: "" };
  heights.forEach((share, bar) => {
    const ms = levels.startMs + (bar + 0.5) * barMs;
    const x = ((ms - view.startMs) / lengthOf(view)) * width;
    const length = Math.max(0.1, share * (height - thickness));
    const isChosen = ms >= range.startMs && ms <= range.endMs;
    bars[isChosen ? "chosen" : "other"] +=
      `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const stroke = { strokeWidth: thickness, strokeLinecap: "round" };

  return (
    <Svg aria-hidden testID="waveform" width={width} height={height}>
      <Path d={bars.other} stroke={colors.outline} opacity={0.6} {...stroke} />
      <Path d={bars.chosen} stroke={colors[tone]} {...stroke} />
    </Svg>
  );
}
