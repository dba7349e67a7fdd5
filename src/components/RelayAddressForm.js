/**
 * RelayAddressForm.js
 * Takes a relay's address, and passes it on only once a relay has answered there.
 * Props:
 *  - label, hint, placeholder, submitLabel
 *  - saved: the address in use, or null
 *  - optional: an empty field gives null
 *  - onSubmit(relay)
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { normaliseRelay } from "../../core/wire/relayAddress";
import layout from "../constants/layout";
import { checkRelay } from "../sync/checkRelay";
import { describeError } from "../utils/describeError";
import ActionButton from "./ActionButton";
import TextField from "./TextField";

const EXAMPLE = "https://sounds.example.org";

export default function RelayAddressForm({
  saved,
  optional,
  placeholder,
  submitLabel,
  onSubmit,
  ...field
}) {
  const [text, setText] = useState(saved ?? "");
  const [error, setError] = useState(null);
  const relay = normaliseRelay(text);
  const isEmpty = optional && !text.trim();
  const unchanged = relay ? relay === saved : text === (saved ?? "");

  async function submit() {
    if (unchanged) return;
    if (!relay && !isEmpty) {
      return setError(`That is not a web address like ${EXAMPLE}.`);
    }
    try {
      if (relay) await checkRelay(relay);
      await onSubmit(relay);
      setText(relay ?? "");
    } catch (failure) {
      setError(describeError(failure).message);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        {...field}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
        placeholder={placeholder ?? EXAMPLE}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ActionButton
        label={submitLabel}
        disabled={unchanged}
        onPress={submit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: layout.gap },
  button: { alignSelf: "flex-end" },
});
