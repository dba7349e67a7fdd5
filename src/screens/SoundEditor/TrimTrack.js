/**
 * TrimTrack.js
 * The waveform in a frame whose two ends and middle can be dragged.
 * Props:
 *  - source, range, onChange(range)
 *  - view: the part of the source that is shown
 *  - onDragging(isDragging)
 *  - width
 *  - playing: runs a line across the range
 */

import { StyleSheet, View } from "react-native";

import {
  formatRange,
  formatTime,
  isTooLong,
  lengthOf,
  moveEnd,
  moveStart,
  slideTo,
  stepFor,
} from "../../../core/audio/trimRange";
import layout from "../../constants/layout";
import { themedStyles, useColors } from "../../utils/theme";
import Playhead from "./Playhead";
import TimeSlider from "./TimeSlider";
import useLevels from "./useLevels";
import Waveform from "./Waveform";

export const TRACK_HEIGHT = 92;
export const GRIP_WIDTH = 16;
const FRAME_WIDTH = 3;

export default function TrimTrack({
  source,
  range,
  view,
  onChange,
  onDragging,
  width,
  playing,
}) {
  const colors = useColors();
  const styles = useStyles();
  const { durationMs } = source;
  const levels = useLevels(source, view);
  const waveWidth = width - 2 * GRIP_WIDTH;
  const msPerPoint = lengthOf(view) / waveWidth;
  const left = GRIP_WIDTH + (range.startMs - view.startMs) / msPerPoint;
  const length = lengthOf(range) / msPerPoint;
  const tone = isTooLong(range) ? "warningText" : "accent";
  // The grips lie outside the range. Their targets reach into it, but never meet.
  const reach = Math.min(layout.touchTarget - GRIP_WIDTH, length / 3);
  const outside = layout.touchTarget - reach;

  /** The props of a slider for `value`, which a drag keeps within the view. */
  function sliderFor(value, move, span = 0) {
    const inView = (ms) =>
      Math.min(view.endMs - span, Math.max(view.startMs, ms));
    return {
      value,
      valueText: formatTime(value),
      max: durationMs - span,
      step: stepFor(view),
      onChange: (ms) => onChange(move(range, ms, durationMs)),
      onGrab() {
        onDragging(true);
        return (distance) =>
          onChange(
            move(range, inView(value + distance * msPerPoint), durationMs),
          );
      },
      onRelease: () => onDragging(false),
    };
  }

  const grip = (side, offset) => (
    <View
      style={[
        styles.grip,
        side,
        { left: offset, backgroundColor: colors[tone] },
      ]}
    >
      <View style={styles.ridge} />
    </View>
  );

  return (
    <View testID="track" style={styles.track}>
      <View style={styles.wave}>
        <Waveform
          levels={levels}
          view={view}
          range={range}
          tone={tone}
          width={waveWidth}
          height={TRACK_HEIGHT - 2 * layout.gap}
        />
      </View>
      <TimeSlider
        label="Trim start"
        {...sliderFor(range.startMs, moveStart)}
        style={[styles.handle, { left: left - outside }]}
      >
        {grip(styles.startGrip, outside - GRIP_WIDTH)}
      </TimeSlider>
      <TimeSlider
        label="Chosen part"
        {...sliderFor(range.startMs, slideTo, lengthOf(range))}
        valueText={formatRange(range)}
        style={[
          styles.frame,
          { left, width: length, borderColor: colors[tone] },
        ]}
      >
        {playing && <Playhead width={length} durationMs={lengthOf(range)} />}
      </TimeSlider>
      <TimeSlider
        label="Trim end"
        {...sliderFor(range.endMs, moveEnd)}
        style={[styles.handle, { left: left + length - reach }]}
      >
        {grip(styles.endGrip, reach)}
      </TimeSlider>
    </View>
  );
}

const fullHeight = { position: "absolute", top: 0, bottom: 0 };

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    track: { height: TRACK_HEIGHT },
    wave: { position: "absolute", top: layout.gap, left: GRIP_WIDTH },
    frame: {
      ...fullHeight,
      borderTopWidth: FRAME_WIDTH,
      borderBottomWidth: FRAME_WIDTH,
    },
    handle: { ...fullHeight, width: layout.touchTarget, zIndex: 1 },
    grip: {
      ...fullHeight,
      width: GRIP_WIDTH,
      alignItems: "center",
      justifyContent: "center",
    },
    startGrip: { borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
    endGrip: { borderTopRightRadius: 8, borderBottomRightRadius: 8 },
    ridge: {
      width: 3,
      height: 24,
      borderRadius: 2,
      backgroundColor: colors.onAccent,
    },
  }),
);
