/**
 * BackupSection.js
 * Saves everything on this device to one file, or opens such a file.
 */

import FileDown from "lucide-react-native/icons/file-down";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { useState } from "react";

import ConfirmDialog from "../../components/ConfirmDialog";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { backUpEverything } from "../../store/backupActions";
import { pickGroupFile } from "../../store/incoming";

export default function BackupSection() {
  const [confirming, setConfirming] = useState(false);
  const close = () => setConfirming(false);
  return (
    <>
      <Section
        title="Backup"
        note="One file with all your groups, sounds, mutes, names and settings, for a new phone or a browser."
      >
        <Row
          icon={HardDriveDownload}
          label="Back up everything"
          onPress={() => setConfirming(true)}
        />
        <Row icon={FileDown} label="Open a backup" onPress={pickGroupFile} />
      </Section>
      <ConfirmDialog
        visible={confirming}
        title="This file holds your keys"
        message="Whoever has it can hear your groups and take your place in them. It has no password, so keep it to yourself."
        confirmLabel="Save the backup"
        onConfirm={() => backUpEverything().finally(close)}
        onCancel={close}
      />
    </>
  );
}
