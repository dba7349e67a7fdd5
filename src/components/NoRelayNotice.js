/**
 * NoRelayNotice.js
 * For a group made on a phone build that has no relay, before one was set.
 */

import { useNavigation } from "@react-navigation/native";

import Notice from "./Notice";

export default function NoRelayNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title="No relay is set"
      detail="Files can be shared, but nothing is sent or received until you set one."
      action={{
        label: "Settings",
        onPress: () => navigation.navigate("Settings"),
      }}
    />
  );
}
