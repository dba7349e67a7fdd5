/**
 * PhoneAppSection.js
 * In a phone's browser, the ways from an invitation to the phone app.
 * Props:
 *  - invitation
 */

import Download from "lucide-react-native/icons/download";
import Smartphone from "lucide-react-native/icons/smartphone";

import Row from "../../components/Row";
import Section from "../../components/Section";
import { findAppToInstall, phoneAppLink } from "../../device/system/links";
import useSystemReading from "../../utils/useSystemReading";

export default function PhoneAppSection({ invitation }) {
  const download = useSystemReading(findAppToInstall);
  if (!phoneAppLink) return null;
  return (
    <Section>
      {download && (
        <Row
          role="link"
          icon={Download}
          label="Get the Android app"
          detail="It plays friends’ sounds even when it is closed"
          href={download}
          onPress={() => {}}
        />
      )}
      <Row
        role="link"
        icon={Smartphone}
        label="Open in the phone app"
        detail="If you have installed it"
        href={phoneAppLink(invitation)}
        onPress={() => {}}
      />
    </Section>
  );
}
