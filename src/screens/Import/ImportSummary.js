/**
 * ImportSummary.js
 * What a file or link holds.
 * Props:
 *  - board, isLink
 *  - children: in place of the row with its name
 */

import { isPack } from "../../../core/file/groupFile";
import { counted } from "../../../core/text";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";

export default function ImportSummary({ board, isLink, children }) {
  const damaged = board.sounds.filter(({ audio }) => !audio);
  const facts = [
    isLink ? "Invitation" : counted(board.sounds.length, "sound"),
    isPack(board) && "Pack",
  ];
  return (
    <>
      {children ?? (
        <Section>
          <Row
            leading={<EmojiBadge emoji={board.emoji} large />}
            label={board.name}
            detail={facts.filter(Boolean).join(" · ")}
          />
        </Section>
      )}
      {board.part && (
        <Notice
          title={`Part ${board.part.number} of ${board.part.of}`}
          detail="The other sounds are in the other files. Open them in any order."
        />
      )}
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
