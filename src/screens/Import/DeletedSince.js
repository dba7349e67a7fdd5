/**
 * DeletedSince.js
 * Offers the sounds that a file still has and the group has deleted.
 * Props:
 *  - sounds, audio: the file's
 *  - chosen, onChange: the IDs of those to bring back
 */

import { counted } from "../../../core/text";
import SoundChecklist from "../../components/SoundChecklist";

export default function DeletedSince(props) {
  const { length } = props.sounds;
  if (length === 0) return null;
  return (
    <SoundChecklist
      title={`Bring back ${counted(length, "deleted sound")}?`}
      note="What you tick comes back for everyone. The rest stays deleted."
      {...props}
    />
  );
}
