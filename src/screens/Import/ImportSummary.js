/**
 * ImportSummary.js
 * What a file or link holds.
 * Props:
 *  - board, isLink
 */

import { isPack } from "../../../core/file/groupFile";
import { counted } from "../../../core/text";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";

export default function ImportSummary({ board, isLink }) {
  const damaged = board.sounds.filter(({ audio }) => !audio);
  const facts = [
    isLink ? "Invitation" : counted(board.sounds.length, "sound"),
    isPack(board) && "Pack",
    board.part && `Part ${board.part.number} of ${board.part.of}`,
  ];
  return (
    <>
      <Section>
        <Row
          leading={<EmojiBadge emoji={board.emoji} large />}
          label={board.name}
          detail={facts.filter(Boolean).join(" · ")}
        />
      </Section>
      {damaged.length > 0 && (
        <Notice
          tone="warning"
          title={`${counted(damaged.length, "sound")} with damaged or missing audio`}
          detail={damaged.map(({ label }) => label).join(", ")}
        />
      )}
    </>
  );
}
