/**
 * HearButton.js
 * Plays and stops one sound of a list.
 * Props:
 *  - label: the sound's
 *  - what, getClip: as for useHearing
 *  - disabled
 */

import CircleStop from "lucide-react-native/icons/circle-stop";
import Play from "lucide-react-native/icons/play";

import IconButton from "./IconButton";
import useHearing from "./useHearing";

export default function HearButton({ label, what, getClip, disabled }) {
  const { playing, toggle } = useHearing(what, getClip);
  return (
    <IconButton
      label={`${playing ? "Stop" : "Hear"} ${label}`}
      icon={playing ? CircleStop : Play}
      disabled={disabled}
      onPress={toggle}
    />
  );
}
