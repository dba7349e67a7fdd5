/**
 * ReachabilityScreen.js
 * Says whether friends' sounds get through, what is in their way, and raises a test.
 */

import BellRing from "lucide-react-native/icons/bell-ring";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";

import { groupTitle, soundTitle } from "../../../core/group/group";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import RelayStates from "../../components/RelayStates";
import Row from "../../components/Row";
import Section from "../../components/Section";
import layout from "../../constants/layout";
import { showNotification } from "../../device/notifications/notifications";
import { REACH } from "../../device/notifications/reachability";
import { allGroups } from "../../storage/repository";
import { askForPermission } from "../../store/deviceSync";
import { showNews, showProblem } from "../../utils/toasts";
import DirectSwapSection from "./DirectSwapSection";
import useReachability from "./useReachability";

/** Goes the way that a friend's sound goes, with a real sound if there is one. */
async function raiseTest() {
  if ((await askForPermission()) !== "granted") {
    return showProblem("Notifications are off", {
      detail: "Turn them on, then test again.",
    });
  }
  const isPlayable = ({ filePath }) => filePath;
  const group = allGroups().find(({ sounds }) => sounds.some(isPlayable));
  const sound = group?.sounds.find(isPlayable) ?? null;
  await showNotification({
    groupId: group?.id,
    title: group ? groupTitle(group) : "Group Soundboard",
    body: sound ? soundTitle(sound) : "Friends’ sounds arrive like this.",
    subtitle: "Test",
    sound,
    silent: false,
  });
  showNews("Test raised", {
    detail: "Heard nothing? Check the volume, silent mode and Do Not Disturb.",
  });
}

function verdict({ listening, connected, hindered }) {
  if (!listening) return ["Not yet", "Share or join a group first."];
  if (!connected)
    return ["Not right now", "A group has no connection to its relay."];
  if (hindered) return ["You may miss sounds", "This is what is in their way."];
  return ["Yes", `Sounds reach you ${REACH.when}.`];
}

export default function ReachabilityScreen() {
  const { checks, listening, connected } = useReachability();
  if (!checks) return null;
  const problems = checks.filter(({ ok }) => !ok);
  const passed = checks.filter(({ ok }) => ok);
  const [answer, reason] = verdict({
    listening,
    connected,
    hindered: problems.length > 0,
  });
  return (
    <Page
      footer={
        <ActionButton
          icon={BellRing}
          label="Raise a test notification"
          onPress={raiseTest}
        />
      }
    >
      <View style={styles.group}>
        <View role="status">
          <AppText variant="display">{answer}</AppText>
          <AppText tone="secondary">{reason}</AppText>
        </View>
        {problems.map(({ title, detail, action }) => (
          <Notice key={title} tone="warning" {...{ title, detail, action }} />
        ))}
        {listening && REACH.caution && <Notice {...REACH.caution} />}
      </View>
      {passed.length > 0 && (
        <Section title="This device">
          {passed.map(({ title }) => (
            <Row key={title} icon={CircleCheck} label={title} />
          ))}
        </Section>
      )}
      <RelayStates />
      {listening && <DirectSwapSection />}
      <Section title={REACH.title} note={REACH.detail} />
    </Page>
  );
}

const styles = StyleSheet.create({ group: { gap: layout.gap } });
