/**
 * ShareGroupScreen.js
 * Invites friends, with the group file or with a link.
 */

import { setStringAsync } from "expo-clipboard";
import Link from "lucide-react-native/icons/link";
import Share2 from "lucide-react-native/icons/share-2";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_SHARED_FILE_BYTES, MEGABYTE } from "../../../core/limits";
import { counted } from "../../../core/text";
import { joinLink } from "../../../core/wire/joinLink";
import { isLoopback } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import NoRelayNotice from "../../components/NoRelayNotice";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwapSwitch from "../../components/SwapSwitch";
import layout from "../../constants/layout";
import { canShareLinks, shareLink, siteFor } from "../../device/system/links";
import { useGroup } from "../../store/appStore";
import {
  markShared,
  prepareParts,
  setSwapping,
  sharePart,
} from "../../store/sharing";
import { showError, showNews, showProblem } from "../../utils/toasts";
import QrCode from "./QrCode";

export default function ShareGroupScreen({ route }) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const [parts, setParts] = useState(null);
  const link = group.relay && joinLink(siteFor(group.relay), group);

  // The code on this screen is enough to join with.
  useEffect(() => {
    if (link) markShared(groupId).catch(showError);
  }, [groupId, link]);

  async function shareWhole() {
    await markShared(groupId);
    const prepared = await prepareParts(groupId);
    if (prepared.length === 1) await sharePart(prepared[0]);
    else setParts(prepared);
  }

  async function copyLink() {
    if (await setStringAsync(link)) showNews("Link copied");
    else
      showProblem("The link could not be copied", {
        detail: "Select it and copy it by hand.",
      });
  }

  return (
    <Page>
      {!group.relay && <NoRelayNotice />}
      {group.relay && isLoopback(group.relay) && (
        <Notice
          tone="warning"
          title="This group works only on this computer"
          detail="Other devices cannot reach its relay. For them, open the app at an address that they can reach, and make a private copy there."
        />
      )}
      {link && (
        <Section>
          <SwapSwitch
            value={group.swapDirectly}
            onChange={(value) => setSwapping(groupId, value)}
          />
        </Section>
      )}
      <Section
        title="Send the group file"
        note={`It holds the sounds and the key: whoever has it can join.${group.swapDirectly ? "" : " Send it again whenever the sounds change."}`}
      />
      <ActionButton label="Share file" icon={Share2} onPress={shareWhole} />
      {parts && (
        <>
          <Notice
            tone="problem"
            title={`This file is over ${MAX_SHARED_FILE_BYTES / MEGABYTE} MB, too large to share`}
            detail={`Share it in ${parts.length} parts instead. Friends can open them in any order.`}
          />
          <Section>
            {parts.map((part, index) => (
              <Row
                key={index}
                icon={Share2}
                label={`Share part ${index + 1} of ${parts.length}`}
                detail={counted(part.board.sounds.length, "sound")}
                onPress={() => sharePart(part)}
              />
            ))}
          </Section>
        </>
      )}
      {link && (
        <>
          <Section
            title="Or invite with a link"
            note={`Friends scan or open it to join at once, and get the sounds ${group.swapDirectly ? "while you or another member is online" : "when you send the file"}.`}
          />
          <QrCode text={link} label="QR code of the join link" />
          <View style={styles.ways}>
            {canShareLinks && (
              <ActionButton
                kind="secondary"
                label="Share link"
                icon={Share2}
                onPress={() => shareLink(link)}
                style={styles.way}
              />
            )}
            <ActionButton
              kind="secondary"
              label="Copy link"
              icon={Link}
              onPress={copyLink}
              style={styles.way}
            />
          </View>
          <AppText selectable variant="caption" tone="muted">
            {link}
          </AppText>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", flexWrap: "wrap", gap: layout.gap },
  way: { flexGrow: 1 },
});
