/**
 * ActivityRow.js
 * One sound that was sent, which a tap replays.
 * Props:
 *  - group, entry
 */

import Play from "lucide-react-native/icons/play";

import { findSound } from "../../core/board/board";
import { describeSound } from "../../core/group/group";
import { memberName } from "../../core/group/members";
import { getDevice } from "../storage/repository";
import { clearMissed } from "../store/groupActions";
import { playSound } from "../store/playback";
import { formatMoment } from "../utils/formatMoment";
import { useColors } from "../utils/theme";
import EmojiBadge from "./EmojiBadge";
import Row from "./Row";

export default function ActivityRow({
  group,
  entry: { soundId, senderTag, at },
}) {
  const colors = useColors();
  const sound = findSound(group, soundId);
  const sender =
    senderTag === getDevice().deviceTag ? "You" : memberName(group, senderTag);
  const detail = `${sender} · ${formatMoment(at)}`;
  if (!sound) {
    return (
      <Row
        leading={<EmojiBadge emoji="❔" />}
        label={describeSound(group, soundId)}
        detail={detail}
      />
    );
  }
  return (
    <Row
      leading={<EmojiBadge emoji={sound.emoji} colour={sound.colour} />}
      label={sound.label}
      detail={detail}
      name={`Replay ${sound.label}, ${detail}`}
      trailing={<Play aria-hidden size={20} color={colors.accent} />}
      onPress={async () => {
        if (await playSound(sound)) await clearMissed(group.id, soundId);
      }}
    />
  );
}
