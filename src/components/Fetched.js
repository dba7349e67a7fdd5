/**
 * Fetched.js
 * Shows something that must be fetched first: a spinner, then it, or else the
 * failure with a way to try again.
 * Props:
 *  - label: what is being fetched
 *  - fetch(): async, and called once. Give a new `key` to fetch something else
 *  - children(value)
 */

import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { describeError } from "../utils/describeError";
import { useColors } from "../utils/theme";
import Notice from "./Notice";

export default function Fetched({ label, fetch, children }) {
  const colors = useColors();
  const [state, setState] = useState({ fetch });
  useEffect(() => {
    state.fetch?.().then(
      (value) => setState({ value }),
      (error) => setState({ error }),
    );
  }, [state]);

  if (state.fetch) {
    return (
      <ActivityIndicator
        aria-label={`Fetching ${label}`}
        size="large"
        color={colors.accent}
      />
    );
  }
  if (!state.error) return children(state.value);
  const { message, detail } = describeError(state.error);
  return (
    <Notice
      tone="problem"
      title={message}
      detail={detail}
      action={{ label: "Try again", onPress: () => setState({ fetch }) }}
    />
  );
}
