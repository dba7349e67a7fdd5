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
import { joinLink, scannableLink } from "../../../core/wire/joinLink";
import { isLoopback } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import RelayNotice from "../../components/RelayNotice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwapSwitch from "../../components/SwapSwitch";
import layout from "../../constants/layout";
import { canShareLinks, shareLink, siteFor } from "../../device/system/links";
import { useAppStore, useGroup } from "../../store/appStore";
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
  const from = useAppStore(({ device }) => device.nickname);
  const invitation = { ...group, from };
  const site = siteFor(group.relay);
  const link = group.relay && joinLink(site, invitation);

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
      {!group.relay && <RelayNotice relay={null} />}
      {group.relay && isLoopback(group.relay) && (
        <Notice
          tone="warning"
          title="This group works only on this computer"
          detail="Other devices cannot reach it. For them, open the app at an address that they can reach, or move the group in its settings."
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
      {link && (
        <>
          <Section
            title="Invite with a link"
            note={`Anyone who scans or opens it can join, and gets the sounds ${group.swapDirectly ? "while you or another member is online" : "when you send the file"}.`}
          />
          <View style={styles.ways}>
            {canShareLinks && (
              <ActionButton
                label="Share link"
                icon={Share2}
                onPress={() => shareLink(link)}
                style={styles.way}
              />
            )}
            <ActionButton
              kind={canShareLinks ? "secondary" : "primary"}
              label="Copy link"
              icon={Link}
              onPress={copyLink}
              style={styles.way}
            />
          </View>
          <QrCode
            text={scannableLink(site, invitation)}
            label="QR code of the join link"
          />
          <AppText selectable numberOfLines={1} variant="caption" tone="muted">
            {link}
          </AppText>
        </>
      )}
      <Section
        title={link ? "Or send the group file" : "Send the group file"}
        note={`It holds the sounds and the key: whoever has it can join.${group.swapDirectly ? "" : " Send it again whenever the sounds change."}`}
      />
      <ActionButton
        kind={link ? "secondary" : "primary"}
        label="Share file"
        icon={Share2}
        onPress={shareWhole}
      />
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
    </Page>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", flexWrap: "wrap", gap: layout.gap },
  way: { flexGrow: 1 },
});
