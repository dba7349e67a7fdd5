/**
 * BatchRow.js
 * One of several files: its label, and when opened its trim, colour and emoji.
 * Props:
 *  - item: from useBatch
 *  - label, emoji, colour
 *  - open, onOpen(key or null)
 *  - onEdit(key, update)
 */

import ChevronUp from "lucide-react-native/icons/chevron-up";
import Scissors from "lucide-react-native/icons/scissors";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatTime, isTooLong, lengthOf } from "../../../core/audio/trimRange";
import { labelProblem } from "../../../core/text";
import AppText from "../../components/AppText";
import EmojiBadge from "../../components/EmojiBadge";
import EmojiPicker from "../../components/EmojiPicker";
import HearButton from "../../components/HearButton";
import IconButton from "../../components/IconButton";
import TextField from "../../components/TextField";
import Touchable from "../../components/Touchable";
import layout from "../../constants/layout";
import { cutClip } from "../../device/audio/clips";
import ColourPicker from "./ColourPicker";
import Trimmer from "./Trimmer";

function BatchRow({ item, label, emoji, colour, open, onOpen, onEdit }) {
  const { key, name, source, range } = item;
  const tooLong = isTooLong(range);
  const toggle = () => onOpen(open ? null : key);
  const choose = (part) => (value) =>
    onEdit(key, (old) => ({
      ...old,
      chosen: { ...old.chosen, [part]: value },
    }));

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Touchable
          aria-label={`Emoji and colour for ${name}`}
          aria-expanded={open}
          onPress={toggle}
          style={styles.badge}
        >
          <EmojiBadge emoji={emoji} colour={colour} />
        </Touchable>
        <View style={styles.field}>
          <TextField
            bare
            label={`Label for ${name}`}
            value={label}
            onChangeText={choose("label")}
            error={labelProblem(label)}
            returnKeyType="done"
          />
        </View>
        <HearButton
          label={name}
          what={range}
          getClip={() => cutClip(source, range)}
        />
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          tone={tooLong ? "warningText" : "muted"}
          numberOfLines={2}
          style={styles.about}
        >
          {tooLong && "Too long: "}
          {formatTime(lengthOf(range))} · {name}
        </AppText>
        <IconButton
          label={`Trim ${name}`}
          aria-expanded={open}
          icon={open ? ChevronUp : Scissors}
          tone={tooLong ? "warningText" : "accent"}
          onPress={toggle}
        />
        <IconButton
          label={`Remove ${name}`}
          icon={X}
          tone="muted"
          onPress={() => onEdit(key, () => null)}
        />
      </View>
      {open && (
        <View style={styles.more}>
          <Trimmer
            name={name}
            source={source}
            range={range}
            onChange={(next) => onEdit(key, (old) => ({ ...old, range: next }))}
          />
          <ColourPicker value={colour} onChange={choose("colour")} />
          <EmojiPicker value={emoji} onChange={choose("emoji")} />
        </View>
      )}
    </View>
  );
}

// Typing in one row would redraw up to 48.
export default memo(BatchRow);

const styles = StyleSheet.create({
  row: { paddingTop: 8, paddingHorizontal: 4 },
  line: { flexDirection: "row", alignItems: "center" },
  badge: { alignItems: "center", justifyContent: "center", marginRight: 4 },
  field: { flex: 1 },
  about: { flex: 1, paddingLeft: 4 },
  more: { gap: layout.margin, padding: 4, paddingBottom: layout.margin },
});
