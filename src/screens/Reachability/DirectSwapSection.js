/**
 * DirectSwapSection.js
 * Whether sounds can be swapped directly from this network.
 */

import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { useEffect, useState } from "react";

import Row from "../../components/Row";
import Section from "../../components/Section";
import { useAppStore } from "../../store/appStore";
import { checkNetwork } from "../../sync/swap/networkCheck";
import { swapsDirectly } from "../../sync/swap/sessions";

const USE_THE_FILE = "The group file always works.";

const FINDINGS = {
  off: ["It is off in all your groups", "Turn it on in Group settings."],
  cutOff: ["It needs a connection first"],
  checking: ["Checking this network…"],
  open: [
    "It works from this network",
    "A friend's network can still be in the way.",
  ],
  found: [
    "It should work from this network",
    "This browser hides what is needed to be sure.",
  ],
  strict: [
    "It is unlikely to work from this network",
    `The router changes ports, as many mobile networks do. Try Wi-Fi. ${USE_THE_FILE}`,
  ],
  local: [
    "It may work only with friends on this same network",
    `This device could not learn an outside address. ${USE_THE_FILE}`,
  ],
  unable: [
    "It can't work on this device",
    `WebRTC is off or missing. ${USE_THE_FILE}`,
  ],
};

export default function DirectSwapSection() {
  const isOn = useAppStore(({ groups }) =>
    Object.values(groups).some(swapsDirectly),
  );
  // A change of network reconnects, and so checks again.
  const relay = useAppStore(
    ({ groups, relayStates }) =>
      Object.values(groups).find(
        (group) =>
          swapsDirectly(group) && relayStates[group.relay] === "connected",
      )?.relay,
  );
  const [found, setFound] = useState("checking");
  useEffect(() => {
    let isCurrent = true;
    if (relay) checkNetwork(relay).then((one) => isCurrent && setFound(one));
    return () => {
      isCurrent = false;
      setFound("checking");
    };
  }, [relay]);

  const finding = isOn ? (relay ? found : "cutOff") : "off";
  const [label, detail] = FINDINGS[finding];
  return (
    <Section title="Swapping sounds directly">
      <Row
        icon={finding === "open" ? CircleCheck : Info}
        {...{ label, detail }}
      />
    </Section>
  );
}
