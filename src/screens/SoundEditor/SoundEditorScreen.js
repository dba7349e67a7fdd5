/**
 * SoundEditorScreen.js
 * Makes a sound or, with a `soundId`, changes or deletes one.
 */

import Trash from "lucide-react-native/icons/trash";
import { useLayoutEffect, useRef, useState } from "react";

import { isTooLong } from "../../../core/audio/trimRange";
import { findSound } from "../../../core/board/board";
import { SWATCHES } from "../../../core/board/colours";
import { DELETED_LIFETIME_DAYS } from "../../../core/limits";
import { labelProblem } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import ConfirmDialog from "../../components/ConfirmDialog";
import IconButton from "../../components/IconButton";
import Page from "../../components/Page";
import useDiscardGuard from "../../components/useDiscardGuard";
import { getGroup } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";
import { deleteSound, saveSound } from "../../store/soundActions";
import AudioPanel from "./AudioPanel";
import SoundLookForm from "./SoundLookForm";
import useSoundDraft from "./useSoundDraft";

// Steps through all twelve swatches so that neighbours differ clearly.
const SWATCH_STRIDE = 7;

const setRecording = (recording) => useAppStore.setState({ recording });

function firstLook(group, sound) {
  const swatch =
    SWATCHES[(group.sounds.length * SWATCH_STRIDE) % SWATCHES.length];
  const { label = "", emoji = "🔔", colour = swatch.hex } = sound ?? {};
  return { label, emoji, colour };
}

export default function SoundEditorScreen({ navigation, route }) {
  const { groupId, soundId } = route.params;
  // The form starts from the group as it is on opening, whatever is merged later.
  const [group] = useState(() => getGroup(groupId));
  const sound = findSound(group, soundId);
  const initial = firstLook(group, sound);
  const [look, setLook] = useState(initial);
  const audio = useSoundDraft(sound);
  const recording = useAppStore((state) => state.recording);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const labelRef = useRef(null);

  const changes = Object.entries(look).filter(
    ([key, value]) => value !== initial[key],
  );
  const unsaved = changes.length > 0 || audio.changed || recording;
  const guard = useDiscardGuard(unsaved);
  const problem = labelProblem(look.label);
  // A stored sound whose audio is damaged can still be renamed.
  const hasAudio = audio.draft ? !isTooLong(audio.draft.range) : Boolean(sound);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: sound ? "Edit sound" : "New sound",
      // On an iPhone, dragging the start handle would swipe the screen away.
      gestureEnabled: false,
      headerRight: () =>
        sound && (
          <IconButton
            label="Delete sound"
            icon={Trash}
            tone="onHeader"
            onPress={() => setDeleting(true)}
          />
        ),
    });
  }, [navigation, sound]);

  function leave() {
    guard.allowLeaving();
    // Back may have been pressed while the change was being stored.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function save() {
    setTried(true);
    if (problem) return labelRef.current.focus();
    if (unsaved) {
      const clip = await audio.makeClip();
      // Only what changed here, as another tab or a merge may have changed the rest.
      const fields = sound ? Object.fromEntries(changes) : look;
      await saveSound(groupId, { id: sound?.id, ...fields, clip });
    }
    leave();
  }

  async function remove() {
    await deleteSound(groupId, sound.id).finally(() => setDeleting(false));
    leave();
  }

  return (
    <Page
      footer={
        <ActionButton
          label="Save"
          disabled={recording || !hasAudio}
          onPress={save}
        />
      }
    >
      <AudioPanel
        audio={audio}
        damaged={Boolean(sound) && !audio.loading}
        onRecording={setRecording}
      />
      <SoundLookForm
        look={look}
        onChange={setLook}
        labelError={tried || look.label.trim() ? problem : null}
        labelRef={labelRef}
      />
      <ConfirmDialog
        {...guard.dialog}
        message="This sound has not been saved."
      />
      <ConfirmDialog
        visible={deleting}
        title={`Delete "${initial.label}"?`}
        message={`${group.shared ? "Other members lose it too. " : ""}For ${DELETED_LIFETIME_DAYS} days you can restore it from Recently deleted, in Group settings.`}
        confirmLabel="Delete"
        danger
        onConfirm={remove}
        onCancel={() => setDeleting(false)}
      />
    </Page>
  );
}
