/**
 * ActivityScreen.js
 * The last sounds of a group, newest first.
 */

import { ACTIVITY_LENGTH } from "../../../core/limits";
import ActivityRow from "../../components/ActivityRow";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import Section from "../../components/Section";
import { useGroup } from "../../store/appStore";

export default function ActivityScreen({ route }) {
  const group = useGroup(route.params.groupId);
  return (
    <Page>
      {group.activity.length === 0 ? (
        <EmptyState
          emoji="🦗"
          title="Nothing yet"
          message="Sounds that you send and receive are listed here."
        />
      ) : (
        <Section
          note={`The last ${ACTIVITY_LENGTH} sounds, kept on this device only.`}
        >
          {group.activity.map((entry) => (
            <ActivityRow key={entry.id} group={group} entry={entry} />
          ))}
        </Section>
      )}
    </Page>
  );
}
