/**
 * RenameGroupScreen.js
 * Changes a group's name or emoji.
 */

import { useState } from "react";

import GroupForm from "../../components/GroupForm";
import { getGroup } from "../../storage/repository";
import { renameGroup } from "../../store/groupActions";

export default function RenameGroupScreen({ navigation, route }) {
  const [group] = useState(() => getGroup(route.params.groupId));
  // Only what changed here, as another tab or a merge may have changed the rest.
  const save = ({ name, emoji }) =>
    renameGroup(group.id, {
      ...(name.trim() !== group.name && { name }),
      ...(emoji !== group.emoji && { emoji }),
    });
  return (
    <GroupForm
      initial={group}
      onSave={save}
      onSaved={() => navigation.goBack()}
    />
  );
}
