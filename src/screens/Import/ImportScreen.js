/**
 * ImportScreen.js
 * Shows what a file or link holds, before anything is stored or contacted.
 */

import FileDown from "lucide-react-native/icons/file-down";
import { useEffect, useLayoutEffect, useMemo } from "react";
import { ActivityIndicator } from "react-native";

import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import { groupOnTopic } from "../../storage/repository";
import { useAppStore, useGroup } from "../../store/appStore";
import { discardIncoming, pickGroupFile } from "../../store/incoming";
import { describeError } from "../../utils/describeError";
import { showBoard } from "../../utils/navigation";
import { useColors } from "../../utils/theme";
import ImportAsNew from "./ImportAsNew";
import ImportAsUpdate from "./ImportAsUpdate";
import ImportBackup from "./ImportBackup";
import ImportMoved from "./ImportMoved";
import ImportSound from "./ImportSound";

export default function ImportScreen({ navigation }) {
  const colors = useColors();
  const incoming = useAppStore((state) => state.incoming);
  const { id, reading, error, contents, isLink, from } = incoming ?? {};
  // Looked up once, or joining would turn this screen into a merge as it closes.
  const groupId = useMemo(
    () => contents && groupOnTopic(contents.board.topicId)?.id,
    [contents],
  );
  const group = useGroup(groupId);
  useEffect(() => discardIncoming, []);
  useLayoutEffect(
    () => navigation.setOptions({ title: isLink ? "Invitation" : "Import" }),
    [navigation, isLink],
  );

  if (reading) {
    return (
      <Page>
        <ActivityIndicator
          aria-label="Reading"
          size="large"
          color={colors.accent}
        />
      </Page>
    );
  }
  if (incoming?.backup) return <ImportBackup key={id} {...incoming} />;
  if (incoming?.mp3) return <ImportSound mp3={incoming.mp3} />;
  if (incoming?.movedGroupId) {
    return <ImportMoved key={id} {...incoming} onDone={showBoard} />;
  }
  if (!contents) {
    const { message, detail } = describeError(error);
    return (
      <Page>
        {error && <Notice tone="problem" title={message} detail={detail} />}
        <ActionButton
          kind="secondary"
          icon={FileDown}
          label="Choose a file"
          onPress={pickGroupFile}
        />
      </Page>
    );
  }
  const Choices = group ? ImportAsUpdate : ImportAsNew;
  return (
    <Choices
      key={id}
      group={group}
      contents={contents}
      isLink={isLink}
      from={from}
      onDone={showBoard}
    />
  );
}
