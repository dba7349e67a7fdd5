/**
 * ReceivingNotices.js
 * What stands between a Board and hearing friends.
 * Props:
 *  - group
 */

import BellOff from "lucide-react-native/icons/bell-off";
import { useSyncExternalStore } from "react";

import NoRelayNotice from "../../components/NoRelayNotice";
import Notice from "../../components/Notice";
import RelayDownNotice from "../../components/RelayDownNotice";
import {
  allowAudio,
  isAudioBlocked,
  onAudioBlockedChange,
} from "../../device/audio/player";
import { playsInPage } from "../../device/notifications/notifications";
import { useAppStore } from "../../store/appStore";
import { fixPermission } from "../../store/deviceSync";
import { unmuteGroup } from "../../store/groupActions";
import { describeMute } from "../../utils/formatMoment";
import useGroupMuted from "../../utils/useGroupMuted";
import BackgroundNotice from "./BackgroundNotice";

export default function ReceivingNotices({ group }) {
  const permission = useAppStore(({ device }) => device.notificationPermission);
  const refusal = useAppStore((state) => state.registrationProblems[group.id]);
  const blocked = useSyncExternalStore(onAudioBlockedChange, isAudioBlocked);
  const muted = useGroupMuted(group);
  // A browser that has been told no cannot be asked again by the page.
  const canAsk = !(playsInPage && permission === "denied");
  // A board that nobody has joined loses nothing while its relay is away.
  const knowsOfOthers = group.members.length > 0 || group.needsFile;

  return (
    <>
      {muted && (
        <Notice
          icon={BellOff}
          title={describeMute(group)}
          action={{ label: "Unmute", onPress: () => unmuteGroup(group.id) }}
        />
      )}
      {group.shared && (
        <>
          {group.relay ? (
            knowsOfOthers && <RelayDownNotice relay={group.relay} />
          ) : (
            <NoRelayNotice />
          )}
          {refusal && (
            <Notice
              tone="problem"
              title="The relay refused this group"
              detail={refusal}
            />
          )}
          {permission !== "granted" && !group.playHere && (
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
          <BackgroundNotice />
          {group.playHere && blocked && (
            <Notice
              tone="warning"
              title="The browser is blocking sound"
              action={{ label: "Allow sound", onPress: allowAudio }}
            />
          )}
        </>
      )}
    </>
  );
}
