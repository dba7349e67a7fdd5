/**
 * StartingPack.js
 * Chooses the pack that a new group starts with. Nothing is fetched unasked.
 * Props:
 *  - value, onChange: a listed pack, or null
 */

import Package from "lucide-react-native/icons/package";
import { useState } from "react";

import ActionButton from "../../components/ActionButton";
import ChoiceRow from "../../components/ChoiceRow";
import EmojiBadge from "../../components/EmojiBadge";
import Fetched from "../../components/Fetched";
import Section from "../../components/Section";
import { listPacks } from "../../store/packs";

export default function StartingPack({ value, onChange }) {
  const [asked, setAsked] = useState(false);
  if (!asked) {
    return (
      <ActionButton
        kind="secondary"
        icon={Package}
        label="From a pack"
        onPress={() => setAsked(true)}
      />
    );
  }
  return (
    <Fetched label="the packs" fetch={listPacks}>
      {(packs) => (
        <Section title="Start with">
          {packs.map((pack) => (
            <ChoiceRow
              key={pack.file}
              leading={<EmojiBadge emoji={pack.emoji} />}
              label={pack.name}
              detail={pack.description}
              chosen={pack === value}
              onPress={() => onChange(pack)}
            />
          ))}
          <ChoiceRow
            leading={<EmojiBadge emoji="🎙️" />}
            label="No sounds yet"
            chosen={!value}
            onPress={() => onChange(null)}
          />
        </Section>
      )}
    </Fetched>
  );
}
