/**
 * GroupForm.js
 * A whole screen for a group's name and emoji.
 * Props:
 *  - initial: {name, emoji}
 *  - onSave({name, emoji}): async; what it gives goes to onSaved
 *  - onSaved: leaves the screen
 *  - children: more fields, below these
 */

import { useRef, useState } from "react";

import { MAX_GROUP_NAME_LENGTH } from "../../core/limits";
import { groupNameProblem } from "../../core/text";
import { showError } from "../utils/toasts";
import ActionButton from "./ActionButton";
import ConfirmDialog from "./ConfirmDialog";
import EmojiPicker from "./EmojiPicker";
import Page from "./Page";
import TextField from "./TextField";
import useDiscardGuard from "./useDiscardGuard";

export default function GroupForm({ initial, onSave, onSaved, children }) {
  const [name, setName] = useState(initial.name);
  const [emoji, setEmoji] = useState(initial.emoji);
  const [tried, setTried] = useState(false);
  const saving = useRef(false);
  const guard = useDiscardGuard(
    name.trim() !== initial.name || (name !== "" && emoji !== initial.emoji),
  );
  const problem = groupNameProblem(name);

  async function save() {
    setTried(true);
    if (problem || saving.current) return;
    saving.current = true;
    try {
      const saved = await onSave({ name, emoji });
      guard.allowLeaving();
      onSaved(saved);
    } catch (error) {
      saving.current = false;
      showError(error);
    }
  }

  return (
    <Page footer={<ActionButton label="Save" onPress={save} />}>
      <TextField
        label="Group name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        limit={MAX_GROUP_NAME_LENGTH}
        error={tried || name.trim() ? problem : null}
        autoFocus={initial.name === ""}
        returnKeyType="done"
      />
      <EmojiPicker value={emoji} onChange={setEmoji} />
      {children}
      <ConfirmDialog {...guard.dialog} message="They have not been saved." />
    </Page>
  );
}
