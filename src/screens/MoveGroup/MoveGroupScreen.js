/**
 * MoveGroupScreen.js
 * Takes a group to a new channel: without the device `outTag`, on another relay
 * if `asksRelay`, or else only under a new key.
 */

import { useLayoutEffect, useState } from "react";

import { memberName } from "../../../core/group/members";
import { relayHost } from "../../../core/wire/relayAddress";
import Page from "../../components/Page";
import RelayAddressForm from "../../components/RelayAddressForm";
import { useGroup } from "../../store/appStore";
import { setGroupRelay } from "../../store/moveActions";
import WhoComes from "./WhoComes";

const NEW_KEY =
  "The group gets a new key, and the others are asked to follow. Earlier links and files no longer lead to it.";

export default function MoveGroupScreen({ navigation, route }) {
  const { groupId, outTag, asksRelay } = route.params;
  const group = useGroup(groupId);
  const [relay, setRelay] = useState(null);
  useLayoutEffect(() => {
    const change = asksRelay ? "Change relay" : "Change the key";
    navigation.setOptions({ title: outTag ? "Shut out" : change });
  }, [navigation, outTag, asksRelay]);

  async function choose(address) {
    if (group.shared && group.relay) return setRelay(address);
    await setGroupRelay(group, address);
    navigation.goBack();
  }

  if (outTag) {
    const name = memberName(group, outTag);
    return (
      <WhoComes
        group={group}
        outTag={outTag}
        title={`Shut out ${name}?`}
        message={`${NEW_KEY} ${name} is told, keeps the board, and can no longer hear or wake anyone who follows.`}
        confirmLabel="Shut out"
      />
    );
  }
  if (!asksRelay) {
    return (
      <WhoComes
        group={group}
        title="Give the group a new key?"
        message={`${NEW_KEY} Anyone who has left stays out. If a lost phone is listed below, switch it off, or it gets the new key too.`}
        confirmLabel="Change the key"
      />
    );
  }
  if (relay) {
    return (
      <WhoComes
        group={group}
        relay={relay}
        title={`Move to ${relayHost(relay)}?`}
        message={`${NEW_KEY} If the old relay is gone, send everyone a new link.`}
        confirmLabel="Move the group"
      />
    );
  }
  return (
    <Page>
      <RelayAddressForm
        label="Relay address"
        hint="The server that passes on this group's sounds. The app checks that it answers."
        submitLabel="Use this relay"
        saved={group.relay}
        onSubmit={choose}
      />
    </Page>
  );
}
