/**
 * KeepAwake.js
 * For a page that plays friends' sounds, which a locked screen may silence.
 */

import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";

import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import layout from "../../constants/layout";
import { updateDevice } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";

export default function KeepAwake() {
  const keepAwake = useAppStore(({ device }) => device.keepAwake);
  return (
    <View style={styles.column}>
      <Section>
        <SwitchRow
          icon={Sun}
          label="Keep the screen awake"
          value={keepAwake}
          onChange={(value) => updateDevice({ keepAwake: value })}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: layout.pageWidth / 1.5 },
});
