/**
 * RelayForm.js
 * Sets the relay that new groups take. An empty address goes back to the built-in one.
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { normaliseRelay } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import TextField from "../../components/TextField";
import layout from "../../constants/layout";
import { builtInRelay } from "../../device/system/links";
import { useAppStore } from "../../store/appStore";
import { setDefaultRelay } from "../../store/groupActions";
import { showError, showNews } from "../../utils/toasts";

export default function RelayForm() {
  const saved = useAppStore(({ device }) => device.defaultRelay);
  const [text, setText] = useState(saved ?? "");
  const [error, setError] = useState(null);

  async function save() {
    const relay = normaliseRelay(text);
    if (text.trim() && !relay) {
      return setError(
        "That is not a web address like https://sounds.example.org.",
      );
    }
    await setDefaultRelay(relay);
    setText(relay ?? "");
    showNews("Default relay saved");
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Default relay"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={() => save().catch(showError)}
        placeholder={builtInRelay ?? "https://sounds.example.org"}
        error={error}
        hint="The server that passes on sounds for new groups. Each group keeps the one it started with."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ActionButton
        label="Use this relay"
        disabled={text === (saved ?? "")}
        onPress={save}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: layout.gap },
  button: { alignSelf: "flex-end" },
});
