/**
 * EmptyBoard.js
 * A Board with no buttons: a new one, or one whose sounds have yet to come.
 * Props:
 *  - awaited: the notice about those sounds, if so
 *  - groupId, onAdd
 */

import ActionButton from "../../components/ActionButton";
import EmptyState from "../../components/EmptyState";
import SoundIdeas from "./SoundIdeas";

export default function EmptyBoard({ groupId, awaited, onAdd }) {
  if (awaited) {
    const { title, detail, action, choices = [] } = awaited;
    return (
      <EmptyState emoji="🎁" title={title} message={detail}>
        {[action, ...choices].filter(Boolean).map((one) => (
          <ActionButton key={one.label} kind="secondary" {...one} />
        ))}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      emoji="🎙️"
      title="No sounds yet"
      message="Say something, or cut the best bit from an MP3."
    >
      <ActionButton label="Make the first sound" onPress={onAdd} />
      <SoundIdeas groupId={groupId} />
    </EmptyState>
  );
}
