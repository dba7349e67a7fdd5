/**
 * SettingsScreen.js
 * What applies to this device as a whole.
 */

import BellRing from "lucide-react-native/icons/bell-ring";

import NicknameForm from "../../components/NicknameForm";
import Page from "../../components/Page";
import RelayStates from "../../components/RelayStates";
import Row from "../../components/Row";
import Section from "../../components/Section";
import BackupSection from "./BackupSection";
import QuietHoursSection from "./QuietHoursSection";
import RelayForm from "./RelayForm";

export default function SettingsScreen({ navigation }) {
  return (
    <Page>
      <NicknameForm label="Nickname" />
      <Section>
        <Row
          icon={BellRing}
          label="Can I be reached?"
          detail="Check that friends' sounds get through"
          onPress={() => navigation.navigate("Can I be reached?")}
        />
      </Section>
      <QuietHoursSection />
      <BackupSection />
      <RelayStates />
      <RelayForm />
    </Page>
  );
}
