/**
 * GroupsScreen.js
 * Home: the groups on this device, and the ways to add one.
 */

import { useIsFocused } from "@react-navigation/native";
import FileDown from "lucide-react-native/icons/file-down";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useDeferredValue, useState } from "react";

import { sharedRelays } from "../../../core/group/group";
import { counted } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import EmptyState from "../../components/EmptyState";
import NicknamePrompt from "../../components/NicknamePrompt";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import RelayNotice from "../../components/RelayNotice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { updateDevice } from "../../storage/repository";
import { useAppStore, useSortedGroups } from "../../store/appStore";
import { addDemoGroup } from "../../store/importActions";
import { pickGroupFile } from "../../store/incoming";
import GroupRow from "./GroupRow";

// Enough to fill the tallest phone. The rest follow after the first frame.
const FIRST_ROWS = 14;

export default function GroupsScreen({ navigation }) {
  const groups = useSortedGroups();
  const focused = useIsFocused();
  const rows = useDeferredValue(Infinity, FIRST_ROWS);
  const unreadableKeys = useAppStore((state) => state.unreadableKeys);
  const dismissed = useAppStore(({ device }) => device.dismissedKeys);
  const unreadable = unreadableKeys.filter(
    (key) => !dismissed.includes(key),
  ).length;
  const [addingDemo, setAddingDemo] = useState(false);
  const open = (groupId) => navigation.navigate("Board", { groupId });

  function addDemo() {
    setAddingDemo(true);
    return addDemoGroup()
      .then(open)
      .finally(() => setAddingDemo(false));
  }

  const actions = [
    {
      label: "Create group",
      icon: Plus,
      onPress: () => navigation.navigate("New group"),
    },
    { label: "Import file", icon: FileDown, onPress: pickGroupFile },
    {
      label: "Add demo group",
      icon: Sparkles,
      onPress: addDemo,
      disabled: addingDemo,
    },
  ];

  return (
    <Page>
      {unreadable > 0 && (
        <Notice
          tone="problem"
          title={`${counted(unreadable, "group")} could not be read`}
          detail="The saved data is damaged or from a newer app, and has been left as it is. Update the app, or import the group's file."
          action={{
            label: "Dismiss",
            onPress: () => updateDevice({ dismissedKeys: unreadableKeys }),
          }}
        />
      )}
      {focused &&
        sharedRelays(groups).map((relay) => (
          <RelayNotice key={relay} relay={relay} />
        ))}
      {groups.length === 0 ? (
        <EmptyState
          emoji="🔔"
          title="No groups yet"
          message="A group has its own sound buttons. Tap one to hear it. Hold it, and it plays on everyone else's phone."
        >
          {actions.map((action, index) => (
            <ActionButton
              key={action.label}
              kind={index === 0 ? "primary" : "secondary"}
              {...action}
            />
          ))}
        </EmptyState>
      ) : (
        <>
          <Section title="Groups">
            {groups.slice(0, rows).map((group) => (
              <GroupRow
                key={group.id}
                group={group}
                onPress={() => open(group.id)}
              />
            ))}
          </Section>
          <Section>
            {actions.map((action) => (
              <Row key={action.label} {...action} />
            ))}
          </Section>
        </>
      )}
      <NicknamePrompt />
    </Page>
  );
}
