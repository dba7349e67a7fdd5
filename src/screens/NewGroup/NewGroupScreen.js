/**
 * NewGroupScreen.js
 * Starts a group, then opens its Board.
 */

import GroupForm from "../../components/GroupForm";
import { addEmptyGroup } from "../../store/groupActions";

export default function NewGroupScreen({ navigation }) {
  return (
    <GroupForm
      initial={{ name: "", emoji: "🎉" }}
      onSave={addEmptyGroup}
      onSaved={(groupId) => navigation.replace("Board", { groupId })}
    />
  );
}
