/**
 * ScreenFrame.js
 * What every screen has round it: the offline banner, and a check that its group exists.
 * Props:
 *  - route, navigation, children
 */

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import ActionButton from "../components/ActionButton";
import EmptyState from "../components/EmptyState";
import OfflineBanner from "../components/OfflineBanner";
import Page from "../components/Page";
import { focusScreen } from "../device/system/focus";
import { useAppStore } from "../store/appStore";

export default function ScreenFrame({ route, navigation, children }) {
  const groupId = route.params?.groupId;
  const gone = useAppStore(
    ({ groups }) => groupId && !Object.hasOwn(groups, groupId),
  );
  const frame = useRef(null);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) focusScreen(frame.current);
  }, [focused]);

  return (
    <View ref={frame} role="main" style={styles.frame}>
      {/* The Board has a place for it that moves no button. */}
      {route.name !== "Board" && <OfflineBanner />}
      {gone ? (
        <Page>
          <EmptyState emoji="🫥" title="This group is not on this device">
            <ActionButton
              label="Back to your groups"
              onPress={() => navigation.popToTop()}
            />
          </EmptyState>
        </Page>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
