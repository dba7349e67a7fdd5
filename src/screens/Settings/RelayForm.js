/**
 * RelayForm.js
 * Sets the relay that new groups take. An empty address goes back to the built-in one.
 */

import RelayAddressForm from "../../components/RelayAddressForm";
import { builtInRelay } from "../../device/system/links";
import { useAppStore } from "../../store/appStore";
import { setDefaultRelay } from "../../store/groupActions";
import { showNews } from "../../utils/toasts";

async function save(relay) {
  await setDefaultRelay(relay);
  showNews("Default relay saved");
}

export default function RelayForm() {
  const saved = useAppStore(({ device }) => device.defaultRelay);
  return (
    <RelayAddressForm
      optional
      label="Default relay"
      hint="The server that passes on sounds for new groups. To move a group that you have, open its settings."
      placeholder={builtInRelay}
      submitLabel="Use this relay"
      saved={saved}
      onSubmit={save}
    />
  );
}
