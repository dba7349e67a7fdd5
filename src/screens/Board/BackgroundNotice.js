/**
 * BackgroundNotice.js
 * For a shared Board: what keeps sounds from this phone while the app is closed.
 */

import { StyleSheet, View } from "react-native";

import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import { readAdvice } from "../../device/notifications/reachability";
import { updateDevice } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";
import useSystemReading from "../../utils/useSystemReading";

export default function BackgroundNotice() {
  // One request at a time: the permission comes first.
  const due = useAppStore(
    ({ device }) =>
      device.notificationPermission === "granted" && !device.adviceDismissed,
  );
  const advice = useSystemReading(readAdvice);
  if (!due || !advice) return null;
  const { title, detail, action } = advice;
  return (
    <Notice title={title} detail={detail}>
      <View style={styles.actions}>
        <ActionButton
          kind="plain"
          label={action ? "Not now" : "Got it"}
          onPress={() => updateDevice({ adviceDismissed: true })}
        />
        {action && <ActionButton kind="plain" {...action} />}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
  },
});
