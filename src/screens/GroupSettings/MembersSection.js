/**
 * MembersSection.js
 * The devices of a group, by nickname.
 * Props:
 *  - group
 */

import BellOff from "lucide-react-native/icons/bell-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import {
  activeMembers,
  animalName,
  findMember,
  memberName,
} from "../../../core/group/members";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useAppStore } from "../../store/appStore";
import { formatMoment } from "../../utils/formatMoment";
import MemberDialog from "./MemberDialog";

const lastSeen = ({ heardFrom, lastSeenAt }) =>
  heardFrom
    ? `Last seen ${formatMoment(lastSeenAt)}`
    : "Listed in a group file, but not seen since";

export default function MembersSection({ group }) {
  const { nickname, deviceTag } = useAppStore(({ device }) => device);
  const [openTag, setOpenTag] = useState(null);
  const members = activeMembers(group);
  const open = findMember(group, openTag);
  return (
    <>
      <Section
        title="Members"
        note={
          members.length === 0
            ? "Nobody else is here. Share the group to invite friends."
            : null
        }
      >
        <Row
          icon={Smartphone}
          label={nickname ?? animalName(deviceTag)}
          detail="This device"
        />
        {members.map((member) => (
          <Row
            key={member.deviceTag}
            icon={member.muted ? BellOff : Smartphone}
            label={memberName(group, member.deviceTag)}
            detail={`${member.muted ? "Muted · " : ""}${lastSeen(member)}`}
            onPress={() => setOpenTag(member.deviceTag)}
          />
        ))}
      </Section>
      {open && (
        <MemberDialog
          group={group}
          member={open}
          onClose={() => setOpenTag(null)}
        />
      )}
    </>
  );
}
