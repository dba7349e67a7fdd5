/**
 * FailurePage.js
 * Stands in for the whole app when it cannot go on. Nothing stored is touched.
 * Props:
 *  - error, resetError
 */

import { StyleSheet } from "react-native";
import SafeEdges from "../components/SafeEdges";

import ActionButton from "../components/ActionButton";
import EmptyState from "../components/EmptyState";
import Page from "../components/Page";
import { UnreadableRecord } from "../storage/recordFormat";
import { setDeviceAside } from "../storage/repository";
import { describeError } from "../utils/describeError";

export default function FailurePage({ error, resetError }) {
  const { message, detail = "Your groups have not been changed." } =
    describeError(error);
  return (
    <SafeEdges role="main" edges={["top"]} style={styles.page}>
      <Page>
        <EmptyState emoji="🔧" title={message} message={detail}>
          <ActionButton label="Try again" onPress={resetError} />
          {error instanceof UnreadableRecord && (
            <ActionButton
              kind="secondary"
              label="Keep my groups and start as a new device"
              onPress={() => setDeviceAside().then(resetError)}
            />
          )}
        </EmptyState>
      </Page>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
