/**
 * GroupSettingsScreen.js
 * A group's name, mutes and members, and the ways out of it.
 */

import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Server from "lucide-react-native/icons/server";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { relayHost } from "../../../core/wire/relayAddress";
import ConfirmDialog from "../../components/ConfirmDialog";
import EmojiBadge from "../../components/EmojiBadge";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwapSwitch from "../../components/SwapSwitch";
import SwitchRow from "../../components/SwitchRow";
import { useGroup } from "../../store/appStore";
import {
  copyGroupPrivately,
  deleteGroup,
  leaveGroup,
} from "../../store/groupActions";
import { setSwapping } from "../../store/sharing";
import { muteSound } from "../../store/soundActions";
import { showBoard, showGroups } from "../../utils/navigation";
import MembersSection from "./MembersSection";
import MuteSection from "./MuteSection";

const EXITS = [
  {
    label: "Make a private copy",
    icon: Copy,
    confirmLabel: "Make the copy",
    message:
      "The copy has the same sounds and a new key. Only people you share it with can join. This group stays as it is.",
    run: (groupId) => copyGroupPrivately(groupId).then(showBoard),
  },
  {
    label: "Leave group",
    icon: LogOut,
    danger: true,
    onlyShared: true,
    confirmLabel: "Leave",
    message:
      "You stop receiving this group's sounds, and keep its buttons and Activity as a board of your own.",
    run: (groupId) => leaveGroup(groupId).then(() => showBoard(groupId)),
  },
  {
    label: "Delete group",
    icon: Trash,
    danger: true,
    confirmLabel: "Delete",
    message:
      "The group, its sounds and its Activity are removed from this device. Other members keep their copies.",
    run: (groupId) => deleteGroup(groupId).then(showGroups),
  },
];

export default function GroupSettingsScreen({ navigation, route }) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const [exit, setExit] = useState(null);
  const move = (how) => navigation.navigate("Move group", { groupId, ...how });
  return (
    <Page>
      <Section>
        <Row
          leading={<EmojiBadge emoji={group.emoji} large />}
          label={group.name}
          detail="Rename or change emoji"
          onPress={() => navigation.navigate("Rename group", { groupId })}
        />
        <Row
          icon={ArchiveRestore}
          label="Recently deleted"
          onPress={() => navigation.navigate("Recently deleted", { groupId })}
        />
      </Section>
      <MuteSection group={group} />
      {group.shared && (
        <Section>
          <SwapSwitch
            value={group.swapDirectly}
            onChange={(value) => setSwapping(groupId, value)}
          />
        </Section>
      )}
      <MembersSection group={group} onShutOut={(outTag) => move({ outTag })} />
      {group.sounds.length > 0 && (
        <Section
          title="Mute single sounds"
          note="Mutes stay on this device, and nobody is told."
        >
          {group.sounds.map(({ id, emoji, colour, label, muted }) => (
            <SwitchRow
              key={id}
              leading={<EmojiBadge emoji={emoji} colour={colour} />}
              label={label}
              name={`Mute ${label}`}
              value={muted}
              onChange={(value) => muteSound(groupId, id, value)}
            />
          ))}
        </Section>
      )}
      <Section>
        {group.shared && group.relay && (
          <Row
            icon={KeyRound}
            label="Change the key"
            detail="After a leaked link or a lost phone"
            onPress={() => move()}
          />
        )}
        <Row
          icon={Server}
          label="Move to another relay"
          detail={group.relay && `Relay: ${relayHost(group.relay)}`}
          onPress={() => move({ asksRelay: true })}
        />
      </Section>
      <Section>
        {EXITS.filter(({ onlyShared }) => group.shared || !onlyShared).map(
          (one) => (
            <Row
              key={one.label}
              label={one.label}
              icon={one.icon}
              danger={one.danger}
              onPress={() => setExit(one)}
            />
          ),
        )}
      </Section>
      {exit && (
        <ConfirmDialog
          visible
          title={`${exit.label}?`}
          message={exit.message}
          confirmLabel={exit.confirmLabel}
          danger={exit.danger}
          onConfirm={() => exit.run(groupId).finally(() => setExit(null))}
          onCancel={() => setExit(null)}
        />
      )}
    </Page>
  );
}
