/**
 * ImportBackup.js
 * The Import screen for a backup of a whole device.
 * Props:
 *  - backup
 */

import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import { visibleSounds } from "../../../core/board/board";
import { counted } from "../../../core/text";
import { relayHost } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { isDeviceInUse } from "../../storage/backup";
import { getDevice, groupWithIdentity } from "../../storage/repository";
import { restoreBackup } from "../../store/backupActions";
import { formatMoment } from "../../utils/formatMoment";
import { showGroups } from "../../utils/navigation";
import { showNews } from "../../utils/toasts";

function describe(group) {
  const facts = [
    counted(visibleSounds(group).length, "sound"),
    group.shared && group.relay && relayHost(group.relay),
    groupWithIdentity(group) && "Merges with your copy",
  ];
  return facts.filter(Boolean).join(" · ");
}

export default function ImportBackup({ backup }) {
  // As on opening, or restoring would change the screen as it closes.
  const [{ rows, inUse }] = useState(() => ({
    rows: backup.groups.map(({ group }) => [group, describe(group)]),
    inUse: isDeviceInUse(),
  }));
  const takesOver =
    backup.device.deviceTag !== getDevice().deviceTag &&
    rows.some(([{ shared }]) => shared);

  async function restore() {
    await restoreBackup(backup);
    showGroups();
    showNews(`Restored ${counted(rows.length, "group")}`);
  }

  return (
    <Page footer={<ActionButton label="Restore" onPress={restore} />}>
      <Section>
        <Row
          icon={ArchiveRestore}
          label={`Backup of ${backup.device.nickname ?? "a device"}`}
          detail={`${counted(rows.length, "group")} · Made ${formatMoment(backup.madeAt)}`}
        />
      </Section>
      {takesOver && (
        <Notice
          icon={Smartphone}
          title="This device takes the old one's place"
          detail="The old one keeps its boards, but stops sending and receiving."
        />
      )}
      <Section
        title="Groups"
        note={
          inUse
            ? "Your groups here stay, and so do the settings that you have chosen."
            : "Mutes, names and settings come with them."
        }
      >
        {rows.map(([{ id, emoji, name }, detail]) => (
          <Row
            key={id}
            leading={<EmojiBadge emoji={emoji} />}
            label={name}
            detail={detail}
          />
        ))}
      </Section>
    </Page>
  );
}
