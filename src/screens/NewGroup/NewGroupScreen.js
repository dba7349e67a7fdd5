/**
 * NewGroupScreen.js
 * Starts a group, empty or from a pack, then opens its Board.
 */

import { useState } from "react";

import GroupForm from "../../components/GroupForm";
import { addEmptyGroup } from "../../store/groupActions";
import { addGroupFromPack } from "../../store/packs";
import StartingPack from "./StartingPack";

export default function NewGroupScreen({ navigation }) {
  const [pack, setPack] = useState(null);
  return (
    <GroupForm
      initial={{ name: "", emoji: "🎉" }}
      onSave={(names) =>
        pack ? addGroupFromPack(names, pack) : addEmptyGroup(names)
      }
      onSaved={(groupId) => navigation.replace("Board", { groupId })}
    >
      <StartingPack value={pack} onChange={setPack} />
    </GroupForm>
  );
}
