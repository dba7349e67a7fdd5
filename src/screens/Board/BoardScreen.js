/**
 * BoardScreen.js
 * A group's sound buttons, and edit mode for arranging them.
 */

import Check from "lucide-react-native/icons/check";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Pointer from "lucide-react-native/icons/pointer";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import { useLayoutEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BOARD_FULL, roomLeft, visibleSounds } from "../../../core/board/board";
import { groupTitle } from "../../../core/group/group";
import { describeMembership } from "../../../core/group/members";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Notice from "../../components/Notice";
import layout from "../../constants/layout";
import { getDevice } from "../../storage/repository";
import { useGroup } from "../../store/appStore";
import { showProblem } from "../../utils/toasts";
import ArrangeGrid from "./ArrangeGrid";
import BoardDock from "./BoardDock";
import { useSteady } from "./fingers";
import MemberNotice from "./MemberNotice";
import MissedSounds from "./MissedSounds";
import PlayHereSection from "./PlayHereSection";
import ReceivingNotices from "./ReceivingNotices";
import SoundGrid from "./SoundGrid";
import SoundIdeas from "./SoundIdeas";
import useBoardPresence from "./useBoardPresence";
import useFileNotice from "./useFileNotice";

const editInstruction = (lifted) =>
  lifted
    ? [`Moving ${lifted.label}`, "Tap the place where it should go"]
    : ["Tap a sound to edit it", "Drag or tap its handle to move it"];

export default function BoardScreen({ navigation, route }) {
  const { groupId } = route.params;
  const group = useSteady(useGroup(groupId));
  // Both as on opening, so that nothing moves under a finger.
  const [isNewcomer] = useState(() => !getDevice().hasHeld);
  const [playHereSettled] = useState(group.playHere);
  const [editMode, setEditMode] = useState(false);
  const [lifted, setLifted] = useState(null);
  const sounds = visibleSounds(group);
  const editing = editMode && sounds.length > 0;
  const title = groupTitle(group);
  const open = (screen, params) =>
    navigation.navigate(screen, { groupId, ...params });
  const fileNotice = useFileNotice(group, () => open("Share group"));
  useBoardPresence(group);

  useLayoutEffect(() => {
    const button = (label, icon, screen) => (
      <IconButton
        label={label}
        icon={icon}
        tone="onHeader"
        onPress={() => navigation.navigate(screen, { groupId })}
      />
    );
    navigation.setOptions({
      title,
      headerRight: () => (
        <View style={styles.row}>
          {button("Share", Share2, "Share group")}
          {button("Group settings", Settings, "Group settings")}
        </View>
      ),
    });
  }, [navigation, groupId, title]);

  function addSound() {
    if (roomLeft(group) > 0) open("Sound editor");
    else showProblem(BOARD_FULL, { detail: "Delete one to make room." });
  }

  function toggleEditing() {
    setEditMode(!editing);
    setLifted(null);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <MemberNotice group={group} onOpen={open} />
        <ReceivingNotices group={group} />
        {!playHereSettled && <PlayHereSection group={group} />}
        {fileNotice && <Notice {...fileNotice} />}
        <MissedSounds group={group} onSeeAll={() => open("Activity")} />
        {isNewcomer && sounds.length > 0 && (
          <Notice icon={Pointer} title="Tap to hear. Hold to send." />
        )}
        <View style={[styles.row, styles.tools]}>
          <AppText tone="muted" style={styles.members}>
            {describeMembership(group)}
          </AppText>
          {(group.shared || group.activity.length > 0) && (
            <ActionButton
              kind="plain"
              icon={History}
              label="Activity"
              onPress={() => open("Activity")}
            />
          )}
          {sounds.length > 0 && (
            <ActionButton
              kind="plain"
              icon={editing ? Check : Pencil}
              label={editing ? "Done" : "Edit"}
              onPress={toggleEditing}
            />
          )}
        </View>
        {sounds.length === 0 && !group.needsFile && (
          <EmptyState
            emoji="🎙️"
            title="No sounds yet"
            message="Say something, or cut the best bit from an MP3."
          >
            <ActionButton label="Make the first sound" onPress={addSound} />
            <SoundIdeas groupId={groupId} />
          </EmptyState>
        )}
        {editing ? (
          <ArrangeGrid
            sounds={sounds}
            lifted={lifted}
            onLift={setLifted}
            onEdit={({ id }) => open("Sound editor", { soundId: id })}
          />
        ) : (
          <SoundGrid group={group} sounds={sounds} />
        )}
        {playHereSettled && <PlayHereSection group={group} />}
      </ScrollView>
      <BoardDock
        group={group}
        instruction={editing ? editInstruction(lifted) : null}
        onAdd={addSound}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: layout.boardWidth,
    alignSelf: "center",
    gap: layout.gap,
    padding: layout.margin,
  },
  row: { flexDirection: "row", alignItems: "center" },
  tools: {
    minHeight: layout.touchTarget,
    flexWrap: "wrap",
    alignContent: "center",
    marginVertical: -6,
    marginRight: -layout.gap,
  },
  members: { flexGrow: 1 },
});
