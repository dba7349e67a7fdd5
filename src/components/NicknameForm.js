/**
 * NicknameForm.js
 * Sets the name that friends see. An empty one goes back to the animal.
 * Props:
 *  - label
 *  - skippable: adds a Skip button
 */

import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { animalName } from "../../core/group/members";
import { MAX_NICKNAME_LENGTH } from "../../core/limits";
import { optionalNickname } from "../../core/text";
import layout from "../constants/layout";
import { updateDevice } from "../storage/repository";
import { useAppStore } from "../store/appStore";
import { setNickname } from "../store/sharing";
import { showError } from "../utils/toasts";
import ActionButton from "./ActionButton";
import TextField from "./TextField";

export default function NicknameForm({ label, skippable }) {
  const device = useAppStore((state) => state.device);
  const [text, setText] = useState(device.nickname ?? "");
  const { nickname, problem } = optionalNickname(text);
  const ready = !problem && nickname !== device.nickname;
  const save = () => setNickname(nickname).catch(showError);

  // A name that was typed is meant, even if another button is pressed next.
  const saveOnLeaving = useRef(null);
  useEffect(() => {
    saveOnLeaving.current = ready ? save : null;
  });
  useEffect(() => () => void saveOnLeaving.current?.(), []);

  function skip() {
    setText("");
    return updateDevice({ nicknameAsked: true });
  }

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => ready && save()}
        limit={MAX_NICKNAME_LENGTH}
        error={problem}
        hint={`It goes only to your groups and to those you invite. Without one you are ${animalName(device.deviceTag)}.`}
        autoComplete="nickname"
        returnKeyType="done"
      />
      <View style={styles.buttons}>
        {skippable && <ActionButton kind="plain" label="Skip" onPress={skip} />}
        <ActionButton label="Use this name" disabled={!ready} onPress={save} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: layout.gap },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: layout.gap,
  },
});
