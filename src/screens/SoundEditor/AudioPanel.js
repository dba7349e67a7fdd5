/**
 * AudioPanel.js
 * The audio half of the Sound editor: record or import, then trim.
 * Props:
 *  - audio: from useSoundDraft
 *  - damaged: the stored audio cannot be played
 *  - onRecording(isRecording), onRecorded
 *  - onMany(files): without it, one file is taken at a time
 *  - onWebEditor
 *  - children: other ways to a sound, below the two buttons
 */

import CircleStop from "lucide-react-native/icons/circle-stop";
import FileMusic from "lucide-react-native/icons/file-music";
import Mic from "lucide-react-native/icons/mic";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_SOUND_MS } from "../../../core/limits";
import { tidyText } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import ConfirmDialog from "../../components/ConfirmDialog";
import Notice from "../../components/Notice";
import layout from "../../constants/layout";
import { MAX_MP3_BYTES, openMp3 } from "../../device/audio/clips";
import { openSystemSettings } from "../../device/notifications/notifications";
import { describeError } from "../../utils/describeError";
import RecordingMeter from "./RecordingMeter";
import Trimmer from "./Trimmer";
import useMp3Files from "./useMp3Files";
import useRecorder from "./useRecorder";

const LARGE_TEXT = 1.3;
const HINT = `Record up to ${MAX_SOUND_MS / 1000} seconds, or import an MP3 and choose a part of it.`;
const MANY_HINT = "You can pick several at once.";
const EDITOR_HINT = "The web editor takes videos, voice notes and other audio.";

export default function AudioPanel({
  audio,
  damaged,
  onRecording,
  onRecorded,
  onMany,
  onWebEditor,
  children,
}) {
  const { draft } = audio;
  const recorder = useRecorder();
  const [problem, setProblem] = useState(null);
  const [replacing, setReplacing] = useState(null);
  const beside = useWindowDimensions().fontScale < LARGE_TEXT;
  const recording = Boolean(recorder.progress);

  // A file can be picked again, but a take is gone for good.
  const replaceBy = (run) =>
    draft?.origin === "recorded" ? setReplacing({ run }) : void run();

  // A failure leaves the audio that was there.
  async function record() {
    setProblem(null);
    onRecording(true);
    try {
      const take = await recorder.record().finally(() => onRecording(false));
      if (!take) return;
      audio.replace({ ...take, origin: "recorded", name: "Your recording" });
      onRecorded();
    } catch (error) {
      const settings = { label: "Open settings", onPress: openSystemSettings };
      const action = error.denied && openSystemSettings ? settings : undefined;
      setProblem({ ...describeError(error), action });
    }
  }

  async function importFiles(files) {
    if (recording) return;
    if (files.length > 1) return replaceBy(() => onMany(files));
    setProblem(null);
    try {
      const [file] = files;
      const source = openMp3(await file.read({ maxBytes: MAX_MP3_BYTES }));
      const name = tidyText(file.name);
      replaceBy(() => audio.replace({ source, origin: "imported", name }));
    } catch (error) {
      const { message, detail = EDITOR_HINT } = describeError(error);
      const action = { label: "Open the editor", onPress: onWebEditor };
      setProblem({ message, detail, action });
    }
  }
  const pick = useMp3Files(importFiles, { multiple: Boolean(onMany) });

  return (
    <View style={styles.panel}>
      <View>
        <View style={[styles.buttons, beside && styles.sideBySide]}>
          <ActionButton
            kind={recording ? "danger" : draft ? "secondary" : "primary"}
            icon={recording ? CircleStop : Mic}
            label={recording ? "Stop" : "Record"}
            // Not awaited: the button must stay free, as it becomes Stop.
            onPress={recording ? recorder.stop : () => replaceBy(record)}
            style={beside && styles.button}
          />
          <ActionButton
            kind="secondary"
            icon={FileMusic}
            label="Import MP3"
            disabled={recording}
            onPress={pick}
            style={beside && [styles.button, styles.wide]}
          />
        </View>
        <View style={styles.others}>{children}</View>
      </View>
      {problem && (
        <Notice
          tone="problem"
          title={problem.message}
          detail={problem.detail}
          action={problem.action}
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
          hint={onMany ? `${HINT} ${MANY_HINT}` : HINT}
        />
      )}
      <ConfirmDialog
        visible={Boolean(replacing)}
        title="Replace your recording?"
        message="It has not been saved."
        confirmLabel="Replace"
        cancelLabel="Keep it"
        onConfirm={() => {
          setReplacing(null);
          replacing.run();
        }}
        onCancel={() => setReplacing(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: layout.gap },
  buttons: { gap: layout.gap },
  sideBySide: { flexDirection: "row" },
  button: { flex: 1 },
  wide: { minWidth: 156 },
  others: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    marginTop: 4,
    marginBottom: -6,
  },
});
