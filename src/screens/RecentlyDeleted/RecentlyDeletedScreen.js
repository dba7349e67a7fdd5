/**
 * RecentlyDeletedScreen.js
 * Deleted sounds and earlier takes, to hear and to restore.
 */

import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { unexpired } from "../../../core/board/recentlyDeleted";
import { DELETED_LIFETIME_DAYS } from "../../../core/limits";
import ConfirmDialog from "../../components/ConfirmDialog";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useGroup } from "../../store/appStore";
import { emptyRecentlyDeleted } from "../../store/soundActions";
import DeletedRow from "./DeletedRow";

const KEPT = `Deleted sounds and earlier takes stay on this device for ${DELETED_LIFETIME_DAYS} days.`;

export default function RecentlyDeletedScreen({ route }) {
  const group = useGroup(route.params.groupId);
  const entries = unexpired(group.recentlyDeleted, Date.now());
  // Rows keep their places, so that a second tap does not land on another sound.
  const [rows, setRows] = useState(entries);
  const [emptying, setEmptying] = useState(false);
  const isAmong = (list, { key }) => list.some((one) => one.key === key);
  const arrived = entries.filter((entry) => !isAmong(rows, entry));
  if (arrived.length > 0) setRows([...rows, ...arrived]);

  async function empty() {
    await emptyRecentlyDeleted(group.id).finally(() => setEmptying(false));
    setRows([]);
  }

  if (rows.length === 0) {
    return (
      <Page>
        <EmptyState emoji="🧺" title="Nothing here" message={KEPT} />
      </Page>
    );
  }
  return (
    <Page>
      <Section note={`${KEPT} What you restore comes back for everyone.`}>
        {rows.map((entry) => (
          <DeletedRow
            key={entry.key}
            group={group}
            entry={entry}
            restorable={isAmong(entries, entry)}
          />
        ))}
      </Section>
      {entries.length > 0 && (
        <Section>
          <Row
            danger
            icon={Trash}
            label="Delete all for good"
            onPress={() => setEmptying(true)}
          />
        </Section>
      )}
      <ConfirmDialog
        visible={emptying}
        title="Delete all for good?"
        message="They can't be restored on this device afterwards."
        confirmLabel="Delete"
        danger
        onConfirm={empty}
        onCancel={() => setEmptying(false)}
      />
    </Page>
  );
}
