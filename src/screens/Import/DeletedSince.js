/**
 * DeletedSince.js
 * Offers the sounds that a file still has and the group has deleted.
 * Props:
 *  - sounds
 *  - chosen, onChange: the IDs of those to bring back
 */

import { counted } from "../../../core/text";
import EmojiBadge from "../../components/EmojiBadge";
import Section from "../../components/Section";
import ChoiceRow from "./ChoiceRow";

export default function DeletedSince({ sounds, chosen, onChange }) {
  if (sounds.length === 0) return null;
  const toggle = (id) =>
    onChange(
      chosen.includes(id)
        ? chosen.filter((one) => one !== id)
        : [...chosen, id],
    );
  return (
    <Section
      title={`Bring back ${counted(sounds.length, "deleted sound")}?`}
      note="What you tick comes back for everyone. The rest stays deleted."
    >
      {sounds.map(({ id, emoji, colour, label }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          leading={<EmojiBadge emoji={emoji} colour={colour} />}
          label={label}
          chosen={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Section>
  );
}
