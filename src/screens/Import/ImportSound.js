/**
 * ImportSound.js
 * The Import screen for an MP3: the group to make a button in.
 * Props:
 *  - mp3: `{name, read}`
 */

import { useNavigation } from "@react-navigation/native";

import { roomLeft } from "../../../core/board/board";
import { groupName } from "../../../core/group/group";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useSortedGroups } from "../../store/appStore";
import { handToSoundEditor } from "../../store/handedFile";

export default function ImportSound({ mp3 }) {
  const navigation = useNavigation();
  const groups = useSortedGroups().filter((group) => roomLeft(group) > 0);

  function open(groupId) {
    handToSoundEditor(mp3);
    // What was open stays, as it may hold unsaved work.
    const below = navigation.getState().routes.slice(0, -1);
    const names = below.length > 1 ? [] : ["Board"];
    const routes = [
      ...below,
      ...[...names, "Sound editor"].map((name) => ({
        name,
        params: { groupId },
      })),
    ];
    navigation.reset({ index: routes.length - 1, routes });
  }

  return (
    <Page>
      {groups.length === 0 ? (
        <Notice
          title="A sound needs a group with room for it"
          detail="Create a group, then share the file again."
        />
      ) : (
        <Section title="Add this sound to" note="You can trim it next.">
          {groups.map((group) => (
            <Row
              key={group.id}
              leading={<EmojiBadge emoji={group.emoji} />}
              label={groupName(group)}
              onPress={() => open(group.id)}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
