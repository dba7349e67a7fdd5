/**
 * MembersSection.js
 * The devices of a group, by nickname.
 * Props:
 *  - group
 *  - onShutOut(deviceTag)
 */

import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import {
  activeMembers,
  findMember,
  hasListeners,
  hiddenMembers,
  memberName,
} from "../../../core/group/members";
import { counted } from "../../../core/text";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useAppStore } from "../../store/appStore";
import { formatMoment } from "../../utils/formatMoment";
import MemberDialog from "./MemberDialog";

function whereabouts(group, { card, awaitedUntil, lastSeenAt }) {
  if (card) return `Last seen ${formatMoment(lastSeenAt)}`;
  if (group.moves === 0) return "Listed in a group file, but not seen since";
  return awaitedUntil ? "Has not followed yet" : "Not seen since the move";
}

export default function MembersSection({ group, onShutOut }) {
  const { nickname, deviceTag } = useAppStore(({ device }) => device);
  const [openTag, setOpenTag] = useState(null);
  const [showsRemoved, setShowsRemoved] = useState(false);
  const removed = hiddenMembers(group);
  const members = [...activeMembers(group), ...(showsRemoved ? removed : [])];
  const open = findMember(group, openTag);
  return (
    <>
      <Section
        title="Members"
        note={
          hasListeners(group)
            ? null
            : "Nobody else is here. Share the group to invite friends."
        }
      >
        <Row
          icon={Smartphone}
          label={nickname ?? memberName(group, deviceTag)}
          detail="This device"
        />
        {members.map((member) => (
          <Row
            key={member.deviceTag}
            icon={member.muted ? BellOff : Smartphone}
            label={memberName(group, member.deviceTag)}
            detail={[
              member.hidden && "Removed",
              member.muted && "Muted",
              whereabouts(group, member),
            ]
              .filter(Boolean)
              .join(" · ")}
            onPress={() => setOpenTag(member.deviceTag)}
          />
        ))}
        {removed.length > 0 && !showsRemoved && (
          <Row
            icon={EyeOff}
            label={counted(removed.length, "removed device")}
            detail="Hidden here, and still able to listen"
            onPress={() => setShowsRemoved(true)}
          />
        )}
      </Section>
      {open && (
        <MemberDialog
          group={group}
          member={open}
          onClose={() => setOpenTag(null)}
          onShutOut={() => {
            setOpenTag(null);
            onShutOut(openTag);
          }}
        />
      )}
    </>
  );
}
