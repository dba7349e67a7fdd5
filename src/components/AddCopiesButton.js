/**
 * AddCopiesButton.js
 * Adds ticked sounds to a group, or says how many too many they are.
 * Props:
 *  - group, count, onPress
 */

import { BOARD_FULL, roomLeft } from "../../core/board/board";
import { groupName } from "../../core/group/group";
import { counted } from "../../core/text";
import ActionButton from "./ActionButton";
import AppText from "./AppText";

export default function AddCopiesButton({ group, count, onPress }) {
  const excess = count - roomLeft(group);
  return (
    <>
      {excess > 0 && (
        <AppText role="alert" tone="dangerText" centred>
          {BOARD_FULL} Untick {counted(excess, "sound")}.
        </AppText>
      )}
      <ActionButton
        label={`Add ${counted(count, "sound")} to ${groupName(group)}`}
        disabled={count === 0 || excess > 0}
        onPress={onPress}
      />
    </>
  );
}
