/**
 * SongOverview.js
 * The whole of a long file in small, for taking the chosen part anywhere in it.
 * Props:
 *  - source, range, onChange(range)
 *  - width
 */

import { StyleSheet, View } from "react-native";

import {
  formatRange,
  lengthOf,
  slideTo,
  wholeRange,
} from "../../../core/audio/trimRange";
import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";
import TimeSlider from "./TimeSlider";
import useLevels from "./useLevels";
import Waveform from "./Waveform";

const MIN_MARK_WIDTH = 12;
const WAVE_HEIGHT = 22;
// About this many key presses cross the file, in whole seconds.
const STEPS = 100;

export default function SongOverview({ source, range, onChange, width }) {
  const styles = useStyles();
  const { durationMs } = source;
  const whole = wholeRange(durationMs);
  const levels = useLevels(source, whole);
  const latest = durationMs - lengthOf(range);
  const markWidth = Math.max(
    MIN_MARK_WIDTH,
    (width * lengthOf(range)) / durationMs,
  );
  const msPerPoint = latest / (width - markWidth);
  const left = range.startMs / msPerPoint;
  const slide = (ms) => onChange(slideTo(range, ms, durationMs));

  function grab(x) {
    const offset = x - left - markWidth / 2;
    const onMark =
      Math.abs(offset) <= Math.max(markWidth, layout.touchTarget) / 2;
    const from = range.startMs + (onMark ? 0 : offset * msPerPoint);
    return (distance) => slide(from + distance * msPerPoint);
  }

  return (
    <TimeSlider
      label="Place in the file"
      value={range.startMs}
      valueText={formatRange(range)}
      max={latest}
      step={1000 * Math.ceil(durationMs / STEPS / 1000)}
      onChange={slide}
      onGrab={grab}
      onTap={(x) => grab(x)(0)}
      style={styles.overview}
    >
      <Waveform
        levels={levels}
        view={whole}
        range={range}
        width={width}
        height={WAVE_HEIGHT}
      />
      <View style={[styles.mark, { left, width: markWidth }]} />
    </TimeSlider>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    overview: { height: layout.touchTarget, justifyContent: "center" },
    mark: {
      position: "absolute",
      height: WAVE_HEIGHT + 12,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: 6,
    },
  }),
);
