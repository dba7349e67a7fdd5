/**
 * PacksScreen.js
 * Browses the packs, and adds the ticked sounds of any of them to a group.
 */

import { useState } from "react";

import { missingFrom } from "../../../core/board/copies";
import AddCopiesButton from "../../components/AddCopiesButton";
import Fetched from "../../components/Fetched";
import Page from "../../components/Page";
import SoundChecklist from "../../components/SoundChecklist";
import { useGroup } from "../../store/appStore";
import { copySounds } from "../../store/importActions";
import { listPacks, openPack } from "../../store/packs";
import PackTabs from "./PackTabs";

export default function PacksScreen({ navigation, route }) {
  const group = useGroup(route.params.groupId);
  const [shown, setShown] = useState(0);
  // The contents of each pack that was looked at, by its file.
  const [opened, setOpened] = useState({});
  const [ticks, setTicks] = useState([]);
  const all = Object.values(opened);
  const chosen = all
    .flatMap(({ board }) => board.sounds)
    .filter(({ id }) => ticks.includes(id));

  async function open(pack) {
    const contents = opened[pack.file] ?? (await openPack(pack));
    setOpened((old) => ({ ...old, [pack.file]: contents }));
    return contents;
  }

  async function add() {
    const audio = new Map(all.flatMap((contents) => [...contents.audio]));
    await copySounds(group.id, { ...all[0], audio }, chosen);
    // Back may have been pressed while they were being stored.
    if (navigation.isFocused()) navigation.goBack();
  }

  const soundsOf = (pack) => (
    <Fetched key={pack.file} label={pack.name} fetch={() => open(pack)}>
      {({ board, audio }) => {
        const missing = missingFrom(group, board.sounds);
        return (
          <SoundChecklist
            title={pack.name}
            note={pack.description}
            sounds={board.sounds}
            audio={audio}
            chosen={ticks}
            onChange={setTicks}
            isPresent={(sound) => !missing.includes(sound)}
          />
        );
      }}
    </Fetched>
  );

  return (
    <Page
      footer={
        <AddCopiesButton group={group} count={chosen.length} onPress={add} />
      }
    >
      <Fetched label="the packs" fetch={() => listPacks(group)}>
        {(packs) => (
          <>
            <PackTabs packs={packs} value={shown} onChange={setShown} />
            {soundsOf(packs[shown])}
          </>
        )}
      </Fetched>
    </Page>
  );
}
