/**
 * PlayHereSection.js
 * In a browser, lets the page itself play a shared group's sounds.
 * Props:
 *  - group
 */

import Sun from "lucide-react-native/icons/sun";
import Volume2 from "lucide-react-native/icons/volume-2";

import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import { allowAudio } from "../../device/audio/player";
import { playsInPage } from "../../device/notifications/notifications";
import { updateDevice } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";
import { patchGroup } from "../../store/groupActions";

export default function PlayHereSection({ group }) {
  const keepAwake = useAppStore(({ device }) => device.keepAwake);
  if (!group.shared || !playsInPage) return null;

  function setPlayHere(playHere) {
    if (playHere) allowAudio();
    return patchGroup(group.id, { playHere });
  }

  return (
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
  );
}
