/**
 * ActivityScreen.js
 * The last sounds of a group, and who joined or was shut out, newest first.
 */

import { describeEvent } from "../../../core/group/describeMoves";
import { ACTIVITY_LENGTH } from "../../../core/limits";
import ActivityRow from "../../components/ActivityRow";
import EmojiBadge from "../../components/EmojiBadge";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useGroup } from "../../store/appStore";
import { formatMoment } from "../../utils/formatMoment";

const EMOJI = { joined: "👋", changedDevice: "📱", moved: "🔑" };

export default function ActivityScreen({ route }) {
  const group = useGroup(route.params.groupId);
  const entries = [...group.activity, ...group.events].sort(
    (a, b) => b.at - a.at,
  );
  return (
    <Page>
      {entries.length === 0 ? (
        <EmptyState
          emoji="🦗"
          title="Nothing yet"
          message="Sounds that you send and receive are listed here, and so is who joins."
        />
      ) : (
        <Section
          note={`The last ${ACTIVITY_LENGTH} sounds, kept on this device only.`}
        >
          {entries.map((entry) =>
            entry.kind ? (
              <Row
                key={`${entry.kind} ${entry.deviceTag} ${entry.at}`}
                leading={<EmojiBadge emoji={EMOJI[entry.kind]} />}
                label={describeEvent(group, entry)}
                detail={formatMoment(entry.at)}
              />
            ) : (
              <ActivityRow key={entry.id} group={group} entry={entry} />
            ),
          )}
        </Section>
      )}
    </Page>
  );
}
