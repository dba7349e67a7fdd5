/**
 * RecordingMeter.js
 * The ten seconds of a take, filling with its levels as it is recorded.
 * Props:
 *  - progress: from useRecorder, or null before a take
 *  - title, hint: what it says before a take
 */

import Mic from "lucide-react-native/icons/mic";
import { StyleSheet, View } from "react-native";

import { formatTime, wholeRange } from "../../../core/audio/trimRange";
import { MAX_SOUND_MS } from "../../../core/limits";
import AppText from "../../components/AppText";
import layout from "../../constants/layout";
import { themedStyles, useColors } from "../../utils/theme";
import AudioCard from "./AudioCard";
import { TRACK_HEIGHT } from "./TrimTrack";
import { METER_BARS } from "./useRecorder";
import Waveform from "./Waveform";

const WHOLE = wholeRange(MAX_SOUND_MS);
// The meter spans this many decibels below full scale.
const METER_DECIBELS = 50;

const toShare = (level = 0) =>
  Math.min(1, Math.max(0, 1 + (20 * Math.log10(level)) / METER_DECIBELS));

export default function RecordingMeter({ progress, title, hint }) {
  const colors = useColors();
  const styles = useStyles();
  const { elapsedMs = 0, level, levels = [] } = progress ?? {};
  const heights = Array.from({ length: METER_BARS }, (_, bar) =>
    toShare(levels[bar]),
  );
  const percent = Math.round(100 * toShare(level));
  const state = elapsedMs > 0 ? "Recording" : "Starting the microphone";

  return (
    <AudioCard
      title={progress ? state : title}
      aside={progress && `${formatTime(elapsedMs)} of ${MAX_SOUND_MS / 1000} s`}
    >
      {(width) => (
        <>
          <View style={styles.wave}>
            <Waveform
              levels={{ ...WHOLE, heights }}
              view={WHOLE}
              range={wholeRange(elapsedMs)}
              tone="danger"
              width={width}
              height={TRACK_HEIGHT}
            />
          </View>
          <View style={styles.foot}>
            {progress ? (
              <>
                <Mic aria-hidden size={20} color={colors.dangerText} />
                <View
                  accessible
                  role="meter"
                  aria-label="Microphone level"
                  aria-valuemin={0}
                  aria-valuemax={100}
                  aria-valuenow={percent}
                  style={styles.meter}
                >
                  <View style={[styles.level, { width: `${percent}%` }]} />
                </View>
              </>
            ) : (
              <AppText variant="caption" tone="muted" style={styles.hint}>
                {hint}
              </AppText>
            )}
          </View>
        </>
      )}
    </AudioCard>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    wave: { height: TRACK_HEIGHT },
    foot: {
      flexDirection: "row",
      alignItems: "center",
      gap: layout.gap,
      minHeight: layout.touchTarget,
    },
    hint: { flex: 1 },
    meter: {
      flex: 1,
      height: 8,
      overflow: "hidden",
      borderRadius: 4,
      backgroundColor: colors.line,
    },
    level: { flex: 1, backgroundColor: colors.danger },
  }),
);
