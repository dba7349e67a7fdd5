/**
 * RenameGroupScreen.js
 * Changes a group's name or emoji.
 */

import GroupForm from "../../components/GroupForm";
import { useGroup } from "../../store/appStore";
import { renameGroup } from "../../store/groupActions";

export default function RenameGroupScreen({ navigation, route }) {
  const group = useGroup(route.params.groupId);
  return (
    <GroupForm
      initial={group}
      onSave={(names) => renameGroup(group.id, names)}
      onSaved={() => navigation.goBack()}
    />
  );
}
