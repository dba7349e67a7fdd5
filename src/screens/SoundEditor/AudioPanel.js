/**
 * AudioPanel.js
 * The audio half of the Sound editor: record or import, then trim.
 * Props:
 *  - audio: from useSoundDraft
 *  - damaged: the stored audio cannot be played
 *  - onRecording(isRecording)
 */

import CircleStop from "lucide-react-native/icons/circle-stop";
import FileMusic from "lucide-react-native/icons/file-music";
import Mic from "lucide-react-native/icons/mic";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_SOUND_MS } from "../../../core/limits";
import { tidyText } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import layout from "../../constants/layout";
import { MAX_MP3_BYTES, openMp3 } from "../../device/audio/clips";
import { onFileDropped, pickFile } from "../../device/files/files";
import { openSystemSettings } from "../../device/notifications/notifications";
import { describeError } from "../../utils/describeError";
import RecordingMeter from "./RecordingMeter";
import Trimmer from "./Trimmer";
import useRecorder from "./useRecorder";

const LIMIT = { maxBytes: MAX_MP3_BYTES };
const LARGE_TEXT = 1.3;
const HINT = `Record up to ${MAX_SOUND_MS / 1000} seconds, or import an MP3 and choose a part of it.`;

export default function AudioPanel({ audio, damaged, onRecording }) {
  const { draft } = audio;
  const recorder = useRecorder();
  const [problem, setProblem] = useState(null);
  const beside = useWindowDimensions().fontScale < LARGE_TEXT;
  const recording = Boolean(recorder.progress);

  // A failure leaves the audio that was there.
  async function attempt(work) {
    setProblem(null);
    try {
      await work();
    } catch (error) {
      setProblem({ ...describeError(error), denied: error.denied });
    }
  }

  // Not awaited: the button must stay free, as it becomes Stop.
  const record = () =>
    void attempt(async () => {
      onRecording(true);
      const source = await recorder.record().finally(() => onRecording(false));
      if (source) audio.replace(source, "recorded", "Your recording");
    });

  const importFrom = (getFile) =>
    attempt(async () => {
      const file = await getFile();
      if (!file) return;
      audio.replace(openMp3(file.bytes), "imported", tidyText(file.name));
    });

  const drop = useRef(null);
  useEffect(() => {
    drop.current = ({ name, read }) =>
      recording || importFrom(async () => ({ name, bytes: await read(LIMIT) }));
  });
  useEffect(() => onFileDropped((file) => drop.current(file)), []);

  return (
    <View style={styles.panel}>
      <View style={[styles.buttons, beside && styles.sideBySide]}>
        <ActionButton
          kind={recording ? "danger" : draft ? "secondary" : "primary"}
          icon={recording ? CircleStop : Mic}
          label={recording ? "Stop" : "Record"}
          onPress={recording ? recorder.stop : record}
          style={beside && styles.button}
        />
        <ActionButton
          kind="secondary"
          icon={FileMusic}
          label="Import MP3"
          disabled={recording}
          onPress={() => importFrom(() => pickFile({ ...LIMIT, kind: "mp3" }))}
          style={beside && [styles.button, styles.wide]}
        />
      </View>
      {problem && (
        <Notice
          tone="problem"
          title={problem.message}
          detail={problem.detail}
          action={
            problem.denied && openSystemSettings
              ? { label: "Open settings", onPress: openSystemSettings }
              : undefined
          }
        />
      )}
      {draft && !recording ? (
        <Trimmer
          key={draft.key}
          name={draft.name ?? "Saved sound"}
          source={draft.source}
          range={draft.range}
          onChange={audio.trim}
        />
      ) : (
        <RecordingMeter
          progress={recorder.progress}
          title={damaged ? "Can't play this sound" : "No audio yet"}
          hint={HINT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: layout.gap },
  buttons: { gap: layout.gap },
  sideBySide: { flexDirection: "row" },
  button: { flex: 1 },
  wide: { minWidth: 156 },
});
