/**
 * ArrivalCard.js
 * The sound that has just come. It is that sound's button, under the thumb
 * wherever the Board is scrolled to, so one hold answers.
 * Props:
 *  - group, arrival, onClose, style
 */

import { View } from "react-native";

import { findSound } from "../../../core/board/board";
import { describeSound } from "../../../core/group/group";
import { memberName } from "../../../core/group/members";
import ArrivalFace, { ArrivalClose } from "../../components/ArrivalFace";
import { useAppStore } from "../../store/appStore";
import { selectBlockedUntil } from "../../store/holding";
import useNow from "../../utils/useNow";
import HoldTarget from "./HoldTarget";

export default function ArrivalCard({ group, arrival, onClose, style }) {
  const sound = findSound(group, arrival.soundId);
  const above = `${memberName(group, arrival.senderTag)} sent`;
  const until = useAppStore((state) => selectBlockedUntil(state, group));
  const mayAnswer = useNow((now) => until > now && until) >= until;
  const below = mayAnswer ? "Hold to send it back" : "Tap to hear it again";
  return (
    <View role="alert" style={style}>
      {sound ? (
        <HoldTarget
          sound={sound}
          id="answer"
          aria-label={`Answer: ${above} ${sound.label}. ${below}`}
        >
          {(fill) => (
            <ArrivalFace {...{ sound, above, below }} title={sound.label}>
              {fill}
            </ArrivalFace>
          )}
        </HoldTarget>
      ) : (
        <ArrivalFace
          above={above}
          title={describeSound(group, arrival.soundId)}
        />
      )}
      <ArrivalClose sound={sound} onPress={onClose} />
    </View>
  );
}
