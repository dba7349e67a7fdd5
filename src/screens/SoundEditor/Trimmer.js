/**
 * Trimmer.js
 * Chooses the part of some audio that becomes the sound.
 * Props:
 *  - name: what the audio is called
 *  - source, range, onChange(range)
 */

import CircleStop from "lucide-react-native/icons/circle-stop";
import Play from "lucide-react-native/icons/play";
import Scissors from "lucide-react-native/icons/scissors";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  fitToLimit,
  formatTime,
  isTooLong,
  lengthOf,
  viewOf,
} from "../../../core/audio/trimRange";
import { MAX_SOUND_MS } from "../../../core/limits";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import useHearing from "../../components/useHearing";
import layout from "../../constants/layout";
import { cutClip } from "../../device/audio/clips";
import AudioCard from "./AudioCard";
import SongOverview from "./SongOverview";
import TrimTrack from "./TrimTrack";

const LIMIT = `${MAX_SOUND_MS / 1000} s`;

export default function Trimmer({ name, source, range, onChange }) {
  const { durationMs } = source;
  // The very clip that Save would store.
  const { playing, toggle } = useHearing(range, () => cutClip(source, range));
  const [dragging, setDragging] = useState(false);
  const [view, setView] = useState(() => viewOf(range, durationMs));
  // The view stands still under a finger, and follows the range otherwise.
  const next = dragging ? view : viewOf(range, durationMs, view);
  if (next.startMs !== view.startMs || next.endMs !== view.endMs) setView(next);
  const tooLong = isTooLong(range);

  const time = (title, ms, tone = "text") => (
    <View accessible>
      <AppText variant="caption" tone="muted">
        {title}
      </AppText>
      <AppText testID={title} variant="strong" tone={tone} style={styles.time}>
        {formatTime(ms)}
      </AppText>
    </View>
  );

  return (
    <AudioCard title={name} aside={formatTime(durationMs)}>
      {(width) => (
        <>
          <TrimTrack
            source={source}
            range={range}
            view={view}
            onChange={onChange}
            onDragging={setDragging}
            width={width}
            playing={playing}
          />
          {lengthOf(view) < durationMs && (
            <SongOverview
              source={source}
              range={range}
              onChange={onChange}
              width={width}
            />
          )}
          <View style={styles.row}>
            <View style={[styles.row, styles.times]}>
              {time("Start", range.startMs)}
              {time("End", range.endMs)}
              {time(
                "Length",
                lengthOf(range),
                tooLong ? "warningText" : "text",
              )}
            </View>
            {!tooLong && (
              <ActionButton
                kind="plain"
                icon={playing ? CircleStop : Play}
                label={playing ? "Stop" : "Preview"}
                name={playing ? "Stop preview" : "Preview"}
                onPress={toggle}
              />
            )}
          </View>
          {tooLong && (
            <Notice
              tone="warning"
              icon={Scissors}
              title="Too long to save"
              detail={`A sound is at most ${LIMIT}.`}
              action={{
                label: `Trim to ${LIMIT}`,
                onPress: () => onChange(fitToLimit(range)),
              }}
            />
          )}
        </>
      )}
    </AudioCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: layout.touchTarget,
  },
  times: {
    flexShrink: 1,
    justifyContent: "flex-start",
    columnGap: layout.margin,
  },
  time: { fontVariant: ["tabular-nums"] },
});
