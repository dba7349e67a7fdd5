/**
 * NoticeLine.js
 * The most urgent notice, on one line that opens to all of them. The line keeps
 * its height with or without one, so that nothing moves the buttons below it.
 * Props:
 *  - notices: from useNotices
 *  - idle: the text to show when there is none
 */

import { useFocusEffect } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import ActionButton from "../../../components/ActionButton";
import AppText from "../../../components/AppText";
import Dialog from "../../../components/Dialog";
import Notice, { NOTICE_TONES } from "../../../components/Notice";
import OfflineBanner from "../../../components/OfflineBanner";
import Touchable from "../../../components/Touchable";
import layout from "../../../constants/layout";
import { useAppStore } from "../../../store/appStore";
import { useColors } from "../../../utils/theme";

// In a narrower line, at normal text size, an action would crowd out the title.
const ROOM_FOR_ACTION = 300;

function Line({ notice, more, onOpen }) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { title, detail, tone = "news", action, choices, children } = notice;
  const { ink, ground, icon } = NOTICE_TONES[tone];
  const Icon = notice.icon ?? icon;
  const opens = Boolean(more || detail || choices || children);
  return (
    <View
      role={tone === "problem" ? "alert" : undefined}
      testID="notice"
      style={[styles.line, { backgroundColor: colors[ground] }]}
    >
      <Touchable
        aria-label={`Notices: ${title}${more ? ` +${more} more` : ""}`}
        onPress={onOpen}
        style={styles.opener}
      >
        <Icon aria-hidden size={18} color={colors[ink]} style={styles.icon} />
        <AppText
          variant="small"
          tone={ink}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {more > 0 && (
          <AppText variant="caption" tone="secondary">
            +{more}
          </AppText>
        )}
        {opens && (
          <ChevronDown
            aria-hidden
            size={18}
            color={colors[ink]}
            style={styles.icon}
          />
        )}
      </Touchable>
      {action && width / fontScale >= ROOM_FOR_ACTION && (
        <ActionButton kind="plain" small {...action} />
      )}
    </View>
  );
}

export default function NoticeLine({ notices, idle, style }) {
  const { fontScale } = useWindowDimensions();
  const online = useAppStore((state) => state.online);
  const [opened, setOpened] = useState(false);
  const close = useCallback(() => setOpened(false), []);
  // A notice's action may lead to another screen, or leave nothing to say.
  useFocusEffect(useCallback(() => close, [close]));
  const [first, ...others] = notices;
  if (opened && !first) close();
  const height = Math.max(layout.touchTarget, 26 * fontScale);

  return (
    <View style={[styles.slot, { height }, style]}>
      {!online && <OfflineBanner inLine />}
      {online && first && (
        <Line
          notice={first}
          more={others.length}
          onOpen={() => setOpened(true)}
        />
      )}
      {online && !first && (
        <AppText tone="muted" numberOfLines={1}>
          {idle}
        </AppText>
      )}
      {opened && (
        <Dialog title="Notices" onClose={close}>
          {notices.map((notice) => (
            <Notice key={notice.title} {...notice} />
          ))}
          <ActionButton kind="secondary" label="Close" onPress={close} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: "center" },
  line: {
    flex: 1,
    flexDirection: "row",
    paddingRight: 4,
    borderRadius: layout.radius,
  },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
  },
  icon: { flexShrink: 0 },
  title: { flexShrink: 1 },
});
