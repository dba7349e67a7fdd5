/**
 * SwapSwitch.js
 * Turns the direct swap on or off, beside the fact that the user must weigh.
 * Props:
 *  - value, onChange
 */

import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";

import SwitchRow from "./SwitchRow";

export const SWAP_FACTS =
  "New sounds arrive by themselves, device to device. Members' devices learn each other's network address.";

export default function SwapSwitch({ value, onChange }) {
  return (
    <SwitchRow
      icon={ArrowLeftRight}
      label="Swap sounds directly"
      detail={SWAP_FACTS}
      value={Boolean(value)}
      onChange={onChange}
    />
  );
}
