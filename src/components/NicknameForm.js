/**
 * NicknameForm.js
 * Sets the name that friends see. An empty one goes back to the animal.
 * Props:
 *  - label
 *  - children: more buttons, beside the form's own
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_NICKNAME_LENGTH } from "../../core/limits";
import { animalName } from "../../core/members";
import { optionalNickname } from "../../core/text";
import layout from "../constants/layout";
import { useAppStore } from "../store/appStore";
import { updateDevice } from "../store/records";
import { showError } from "../utils/toasts";
import ActionButton from "./ActionButton";
import TextField from "./TextField";

export default function NicknameForm({ label, children }) {
  const device = useAppStore((state) => state.device);
  const [text, setText] = useState(device.nickname ?? "");
  const { nickname, problem } = optionalNickname(text);
  const ready = !problem && nickname !== device.nickname;
  const save = () =>
    updateDevice({ nickname, nicknameAsked: true }).catch(showError);
  return (
    <View style={styles.form}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => ready && save()}
        limit={MAX_NICKNAME_LENGTH}
        error={problem}
        hint={`It travels only in group files that you share. Without one you are ${animalName(device.deviceTag)}.`}
        autoComplete="nickname"
        returnKeyType="done"
      />
      <View style={styles.buttons}>
        {children}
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
