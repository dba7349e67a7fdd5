/**
 * namesakes.js
 * Keeps each group's number among those that look the same.
 */

import { numberNamesakes } from "../../core/group/namesakes";
import { allGroups, noteOnTopic, storedChanged } from "../storage/repository";

const numberOf = ({ id }) => numberNamesakes(allGroups()).get(id);

function renumber() {
  const numbers = numberNamesakes(allGroups());
  for (const group of allGroups()) {
    if (group.namesake === numbers.get(group.id)) continue;
    noteOnTopic(group, (stored) => ({
      ...stored,
      namesake: numberOf(stored),
    })).catch(console.warn);
  }
}

export function startNumberingNamesakes() {
  storedChanged.listen(renumber);
  renumber();
}
