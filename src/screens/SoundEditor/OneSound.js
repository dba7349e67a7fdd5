/**
 * OneSound.js
 * The Sound editor for one sound, new or stored.
 * Props:
 *  - navigation, groupId, soundId
 *  - idea: {label, emoji} to start from
 *  - onMany(files): several files were given for a new sound
 */

import Clapperboard from "lucide-react-native/icons/clapperboard";
import Package from "lucide-react-native/icons/package";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import Trash from "lucide-react-native/icons/trash";
import { useLayoutEffect, useRef, useState } from "react";

import { isTooLong } from "../../../core/audio/trimRange";
import { findSound } from "../../../core/board/board";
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
import useSuggestions from "./useSuggestions";
import useWebEditor from "./useWebEditor";

const setRecording = (recording) => useAppStore.setState({ recording });

export default function OneSound({
  navigation,
  groupId,
  soundId,
  idea,
  onMany,
}) {
  // The form starts from the group as it is on opening, whatever is merged later.
  const [group] = useState(() => getGroup(groupId));
  const sound = findSound(group, soundId);
  const audio = useSoundDraft(sound);
  const [chosen, setChosen] = useState({});
  const initial = { ...idea, ...sound };
  const look = useSuggestions()(
    { ...initial, ...chosen },
    {
      fileName: audio.draft?.origin === "imported" ? audio.draft.name : "",
      position: group.sounds.length,
    },
  );
  const recording = useAppStore((state) => state.recording);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const labelRef = useRef(null);

  const changes = Object.entries(chosen).filter(
    ([key, value]) => value !== (initial[key] ?? ""),
  );
  const unsaved = changes.length > 0 || audio.changed || recording;
  const guard = useDiscardGuard(unsaved);
  // The result lands on the Board, so that is what to come back to.
  const webEditor = useWebEditor(group, sound, () => unsaved || guard.leave());
  const problem = labelProblem(look.label);
  // A stored sound whose audio is damaged can still be renamed.
  const hasAudio = audio.draft ? !isTooLong(audio.draft.range) : Boolean(sound);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: sound ? "Edit sound" : "New sound",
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

  async function save() {
    setTried(true);
    if (problem) return labelRef.current.focus();
    if (unsaved) {
      const clip = await audio.makeClip();
      // Only what changed here, as another tab or a merge may have changed the rest.
      const fields = sound ? Object.fromEntries(changes) : look;
      await saveSound(groupId, { id: sound?.id, ...fields, clip });
    }
    guard.leave();
  }

  async function remove() {
    await deleteSound(groupId, sound.id).finally(() => setDeleting(false));
    guard.leave();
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
        onRecorded={() => problem && labelRef.current?.focus()}
        onMany={sound ? undefined : onMany}
        onWebEditor={webEditor.open}
      >
        {!sound && (
          <ActionButton
            kind="plain"
            icon={Package}
            label="From a pack"
            disabled={recording}
            onPress={() => navigation.replace("Packs", { groupId })}
          />
        )}
        <ActionButton
          kind="plain"
          icon={sound ? WandSparkles : Clapperboard}
          label={sound ? "Remix in the editor" : "From a video"}
          name={sound ? undefined : "From a video or voice note"}
          disabled={recording}
          onPress={webEditor.open}
        />
      </AudioPanel>
      <SoundLookForm
        {...look}
        onChange={setChosen}
        labelError={tried || look.label.trim() ? problem : null}
        labelRef={labelRef}
      />
      {webEditor.dialog}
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
