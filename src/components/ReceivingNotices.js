/**
 * ReceivingNotices.js
 * What stands between a shared Board and hearing friends.
 * Props:
 *  - group
 */

import BellOff from "lucide-react-native/icons/bell-off";
import Sun from "lucide-react-native/icons/sun";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useSyncExternalStore } from "react";

import { relayHost } from "../../core/relayAddress";
import { playsInPage } from "../device/notifications";
import {
  allowAudio,
  isAudioBlocked,
  onAudioBlockedChange,
} from "../device/player";
import { useAppStore } from "../store/appStore";
import { resumeConnections } from "../store/connections";
import { fixPermission } from "../store/deviceSync";
import { patchGroup, unmuteGroup } from "../store/groupActions";
import { updateDevice } from "../store/records";
import { describeMute } from "../utils/formatMoment";
import useGroupMuted from "../utils/useGroupMuted";
import BackgroundNotice from "./BackgroundNotice";
import NoRelayNotice from "./NoRelayNotice";
import Notice from "./Notice";
import Section from "./Section";
import SwitchRow from "./SwitchRow";

export default function ReceivingNotices({ group }) {
  const { notificationPermission, keepAwake } = useAppStore(
    ({ device }) => device,
  );
  const unreachable = useAppStore(
    ({ online, relayStates }) =>
      online && relayStates[group.relay] === "unreachable",
  );
  const refusal = useAppStore((state) => state.registrationProblems[group.id]);
  const blocked = useSyncExternalStore(onAudioBlockedChange, isAudioBlocked);
  const muted = useGroupMuted(group);
  const denied = notificationPermission === "denied";
  // A browser that has been told no cannot be asked again by the page.
  const canAsk = !(playsInPage && denied);

  function setPlayHere(playHere) {
    if (playHere) allowAudio();
    return patchGroup(group.id, { playHere });
  }

  return (
    <>
      {muted && (
        <Notice
          icon={BellOff}
          title={describeMute(group)}
          action={{ label: "Unmute", onPress: () => unmuteGroup(group.id) }}
        />
      )}
      {group.shared && !group.relay && <NoRelayNotice />}
      {group.shared && unreachable && (
        <Notice
          tone="problem"
          title="Can't connect to the relay"
          detail={`You can't receive sounds until ${relayHost(group.relay)} answers.`}
          action={{ label: "Reconnect", onPress: resumeConnections }}
        />
      )}
      {group.shared && refusal && !unreachable && (
        <Notice
          tone="problem"
          title="The relay refused this group"
          detail={refusal}
        />
      )}
      {group.shared &&
        notificationPermission !== "granted" &&
        !group.playHere && (
          <Notice
            tone="warning"
            icon={BellOff}
            title="You won't hear friends' sounds"
            detail={
              canAsk
                ? "Notifications are off."
                : "Notifications are blocked in this browser."
            }
            action={canAsk && { label: "Turn on", onPress: fixPermission }}
          />
        )}
      {group.shared && <BackgroundNotice />}
      {group.playHere && blocked && (
        <Notice
          tone="warning"
          title="The browser is blocking sound"
          action={{ label: "Allow sound", onPress: allowAudio }}
        />
      )}
      {group.shared && playsInPage && (
        <Section>
          <SwitchRow
            icon={Volume2}
            label="Play sounds here"
            detail="Out loud while this page is open, even in Do Not Disturb"
            value={group.playHere}
            onChange={setPlayHere}
          />
          {group.playHere && (
            <SwitchRow
              icon={Sun}
              label="Keep the screen awake"
              value={keepAwake}
              onChange={(value) => updateDevice({ keepAwake: value })}
            />
          )}
        </Section>
      )}
    </>
  );
}
