/**
 * SoundChecklist.js
 * Sounds to hear and tick, with All and None.
 * Props:
 *  - title, note
 *  - sounds, audio: as in a group file's contents
 *  - chosen, onChange: the IDs that are ticked. Those of other lists are kept
 *  - isPresent(sound): it is on the board already, so All leaves it out
 */

import { StyleSheet, View } from "react-native";

import ActionButton from "./ActionButton";
import AppText from "./AppText";
import ChoiceRow from "./ChoiceRow";
import EmojiBadge from "./EmojiBadge";
import HearButton from "./HearButton";
import Section from "./Section";

const idsOf = (sounds) => sounds.map(({ id }) => id);

export default function SoundChecklist({
  title,
  note,
  sounds,
  audio,
  chosen,
  onChange,
  isPresent = () => false,
}) {
  const without = (ids) => chosen.filter((id) => !ids.includes(id));
  const tick = (ids) => onChange([...without(ids), ...ids]);
  const untick = (ids) => onChange(without(ids));

  function row(sound) {
    const { id, label, emoji, colour } = sound;
    const bytes = audio.get(sound.audio);
    const ticked = chosen.includes(id);
    return (
      <View key={id} style={styles.row}>
        <View style={styles.rest}>
          <ChoiceRow
            role="checkbox"
            leading={<EmojiBadge emoji={emoji} colour={colour} />}
            label={label}
            detail={isPresent(sound) ? "Already on this board" : null}
            chosen={ticked}
            onPress={() => (ticked ? untick : tick)([id])}
          />
        </View>
        <HearButton
          label={label}
          what={bytes}
          getClip={() => ({ bytes, format: sound.audio.split(".").pop() })}
          disabled={!bytes}
        />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.top}>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.row}>
          <ActionButton
            kind="plain"
            label="All"
            onPress={() => tick(idsOf(sounds.filter((one) => !isPresent(one))))}
          />
          <ActionButton
            kind="plain"
            label="None"
            onPress={() => untick(idsOf(sounds))}
          />
        </View>
      </View>
      <Section note={note}>{sounds.map(row)}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  title: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  rest: { flex: 1 },
});
