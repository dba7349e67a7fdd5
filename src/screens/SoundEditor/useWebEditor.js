/**
 * useWebEditor.js
 * The way from the Sound editor to the web editor, for a new sound or a remix.
 */

import { useState } from "react";

import { fileStem } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Dialog from "../../components/Dialog";
import { readAudio } from "../../device/files/audioFiles";
import { shareFile } from "../../device/files/files";
import {
  editorSharesGroups,
  openWebEditor,
} from "../../device/system/webEditor";
import { siteOf } from "../../store/packs";
import { showError } from "../../utils/toasts";

const STEPS = [
  "In the editor, press Add audio and choose the file.",
  "Cut or mix it, then press Export MP3.",
  "Come back here, and press Import MP3.",
];
const SAVE_FIRST = "Save this sound to your phone's files.";

async function saveCopy({ label, filePath }) {
  const name = `${fileStem(label)}.${filePath.split(".").pop()}`;
  // Not awaited: on iOS the share sheet may never say that it has closed.
  shareFile(name, await readAudio(filePath)).catch(showError);
}

/** Gives `open()`, and a `dialog` to render. `onHandedOver` follows a direct opening. */
export default function useWebEditor(group, sound, onHandedOver) {
  const [site, setSite] = useState(null);
  const close = () => setSite(null);

  async function open() {
    if (!editorSharesGroups) return setSite(siteOf(group));
    openWebEditor(siteOf(group), { groupId: group.id, soundId: sound?.id });
    onHandedOver();
  }

  const remixing = Boolean(sound?.filePath);
  const dialog = site && (
    <Dialog title="The editor opens in your browser" onClose={close}>
      {(remixing ? [SAVE_FIRST, ...STEPS] : STEPS).map((step, index) => (
        <AppText key={step} tone="secondary">
          {index + 1}. {step}
        </AppText>
      ))}
      {remixing && (
        <ActionButton
          kind="secondary"
          label="Save this sound"
          onPress={() => saveCopy(sound)}
        />
      )}
      <ActionButton
        label="Go to the editor"
        onPress={() => openWebEditor(site).then(close)}
      />
      <ActionButton kind="plain" label="Cancel" onPress={close} />
    </Dialog>
  );
  return { open, dialog };
}
