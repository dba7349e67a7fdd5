/**
 * SoundIdeas.js
 * Ways to fill an empty board: things to say, and the packs.
 * Props:
 *  - groupId
 */

import { useNavigation } from "@react-navigation/native";
import Package from "lucide-react-native/icons/package";
import { StyleSheet, View } from "react-native";

import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Touchable from "../../components/Touchable";
import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";

const IDEAS = [
  { emoji: "🍝", label: "Dinner's ready!" },
  { emoji: "☀️", label: "Good morning" },
  { emoji: "🥰", label: "Miss you" },
  { emoji: "🚗", label: "On my way" },
  { emoji: "🎲", label: "Your turn" },
  { emoji: "🌙", label: "Good night" },
];

export default function SoundIdeas({ groupId }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <>
      <ActionButton
        kind="secondary"
        icon={Package}
        label="From a pack"
        onPress={() => navigate("Packs", { groupId })}
      />
      <AppText tone="muted" centred style={styles.lead}>
        Or record one of these:
      </AppText>
      <View style={styles.ideas}>
        {IDEAS.map((idea) => (
          <Touchable
            key={idea.label}
            aria-label={`Say "${idea.label}"`}
            onPress={() => navigate("Sound editor", { groupId, idea })}
            style={styles.idea}
          >
            <AppText centred>
              {idea.emoji} {idea.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    lead: { marginTop: layout.gap },
    ideas: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
    idea: {
      flexGrow: 1,
      minWidth: "45%",
      maxWidth: "100%",
      justifyContent: "center",
      paddingHorizontal: 6,
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
  }),
);
