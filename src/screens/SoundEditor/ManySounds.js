/**
 * ManySounds.js
 * The Sound editor for several files: one list to check, and one Save all.
 * Props:
 *  - navigation, groupId
 *  - files: [{name, read}]
 */

import FileMusic from "lucide-react-native/icons/file-music";
import Scissors from "lucide-react-native/icons/scissors";
import { useLayoutEffect, useMemo, useState } from "react";

import { fitToLimit, isTooLong } from "../../../core/audio/trimRange";
import { BOARD_FULL, roomLeft } from "../../../core/board/board";
import { UserError } from "../../../core/errors";
import { MAX_SOUND_MS } from "../../../core/limits";
import { counted, labelProblem } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import ConfirmDialog from "../../components/ConfirmDialog";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Section from "../../components/Section";
import useDiscardGuard from "../../components/useDiscardGuard";
import { cutClip } from "../../device/audio/clips";
import { useGroup } from "../../store/appStore";
import { saveSounds } from "../../store/soundActions";
import BatchRow from "./BatchRow";
import useBatch from "./useBatch";
import useMp3Files from "./useMp3Files";
import useSuggestions from "./useSuggestions";
import useWebEditor from "./useWebEditor";

const LIMIT = `${MAX_SOUND_MS / 1000} s`;

async function soundFrom({ name, source, range }, look) {
  const clip = await cutClip(source, range).catch(({ message }) => {
    throw new UserError(
      `${name}: ${message}`,
      "Choose another part, or remove it.",
    );
  });
  return { ...look, clip: { ...clip, source: "imported" } };
}

export default function ManySounds({ navigation, groupId, files }) {
  const group = useGroup(groupId);
  const { items, skipped, unread, add, edit } = useBatch(files);
  const pick = useMp3Files(add, { multiple: true });
  const webEditor = useWebEditor(group, null, () => {});
  const [openKey, setOpenKey] = useState(null);
  const guard = useDiscardGuard(items.length > 0);
  // As on opening, so that no colour changes when a friend's sounds arrive.
  const [start] = useState(group.sounds.length);
  const [saving, setSaving] = useState(false);
  const complete = useSuggestions();
  const looks = useMemo(
    () =>
      items.map(({ chosen, name, key }) =>
        complete(chosen, { fileName: name, position: start + key - 1 }),
      ),
    [items, complete, start],
  );

  useLayoutEffect(() => {
    navigation.setOptions({ title: "New sounds" });
  }, [navigation]);

  const tooLong = items.filter(({ range }) => isTooLong(range));
  const unnamed = looks.filter(({ label }) => labelProblem(label));
  // Once they are stored, the room that they took is no fault.
  const excess = saving ? 0 : items.length - roomLeft(group);
  const obstacle =
    (excess > 0 && `${BOARD_FULL} Remove ${counted(excess, "sound")}.`) ||
    (unnamed.length > 0 && `Check ${counted(unnamed.length, "label")}.`);

  function trimAll() {
    for (const { key, range } of tooLong) {
      edit(key, (item) => ({ ...item, range: fitToLimit(range) }));
    }
  }

  async function save() {
    setSaving(true);
    try {
      const sounds = [];
      for (const [index, item] of items.entries()) {
        sounds.push(await soundFrom(item, looks[index]));
      }
      await saveSounds(groupId, sounds);
    } catch (error) {
      setSaving(false);
      throw error;
    }
    guard.leave();
  }

  return (
    <Page
      footer={
        <>
          {obstacle && (
            <AppText role="alert" tone="dangerText" centred>
              {obstacle}
            </AppText>
          )}
          <ActionButton
            label="Save all"
            disabled={
              Boolean(obstacle) || unread + tooLong.length > 0 || !items.length
            }
            onPress={save}
          />
        </>
      }
    >
      {skipped.length > 0 && (
        <Notice
          tone="problem"
          title={`Skipped ${counted(skipped.length, "file")}`}
          detail={skipped.map((one) => `${one.name}: ${one.reason}`).join("\n")}
          action={{ label: "Open the editor", onPress: webEditor.open }}
        />
      )}
      {tooLong.length > 0 && (
        <Notice
          tone="warning"
          icon={Scissors}
          title={`${counted(tooLong.length, "sound")} too long to save`}
          detail={`A sound is at most ${LIMIT}.`}
          action={{ label: `Trim all to ${LIMIT}`, onPress: trimAll }}
        />
      )}
      <Section
        title={
          unread > 0
            ? `Opening ${counted(unread, "file")}…`
            : counted(items.length, "sound")
        }
      >
        {items.map((item, index) => (
          <BatchRow
            key={item.key}
            item={item}
            {...looks[index]}
            open={item.key === openKey}
            onOpen={setOpenKey}
            onEdit={edit}
          />
        ))}
      </Section>
      <ActionButton
        kind="secondary"
        icon={FileMusic}
        label="Import MP3"
        onPress={pick}
      />
      {webEditor.dialog}
      <ConfirmDialog
        {...guard.dialog}
        message="These sounds have not been saved."
      />
    </Page>
  );
}
