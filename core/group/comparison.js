/**
 * comparison.js
 * Who lacks what, as far as members' cards tell.
 */

import { boardDigest, visibleSounds } from "../board/board.js";
import {
  latestRemovals,
  markOf,
  playableIds,
  readMarks,
  weightOf,
} from "../board/summary.js";
import { MAX_STORED_SOUNDS } from "../limits.js";
import { counted } from "../text.js";
import { activeMembers, memberName } from "./members.js";

export const boardDiffers = (group, card, digest = boardDigest(group)) =>
  card.digest ? card.digest !== digest : card.revision !== group.revision;

/** `{theyLack, weLack, weLead}`: two counts of sounds, and whose file should go first. */
function compareWith(group, card) {
  const has = readMarks(card.has);
  // A card of release 0.1.0 has only its revision to go by.
  if (!has) {
    const weLead = card.needsFile || group.revision >= card.revision;
    return { theyLack: 0, weLack: 0, weLead };
  }
  const gone = readMarks(card.gone) ?? [];
  const ours = playableIds(visibleSounds(group)).map(markOf);
  const held = playableIds(group.sounds).map(markOf);
  const ourGone = latestRemovals(group, MAX_STORED_SOUNDS).map(markOf);
  const onlyOurs = ours.filter((mark) => !has.includes(mark));
  const onlyTheirs = has.filter((mark) => !held.includes(mark));
  const theyLack = onlyOurs.filter((mark) => !gone.includes(mark)).length;
  const weLack = onlyTheirs.filter((mark) => !ourGone.includes(mark)).length;
  const sameSounds = onlyOurs.length + onlyTheirs.length === 0;
  const weLead = sameSounds
    ? weightOf(group) >= card.weight
    : theyLack > 0 || (weLack === 0 && onlyTheirs.length > 0);
  return { theyLack, weLack, weLead };
}

export const cardedMembers = (group) =>
  activeMembers(group).filter(({ card }) => card);

/** `{member, theyLack, weLack, weLead}` for each member with another board. */
export function compareBoards(group) {
  const digest = cardedMembers(group).length > 0 ? boardDigest(group) : null;
  return cardedMembers(group)
    .filter(({ card }) => boardDiffers(group, card, digest))
    .map((member) => ({ member, ...compareWith(group, member.card) }));
}

/** Someone who joined by link needs no file once a member's real board has nothing more. */
export function withWaitingOver(group) {
  const hasNothingMore = ({ card }) =>
    !card.needsFile &&
    (card.has === null
      ? !boardDiffers(group, card)
      : compareWith(group, card).weLack === 0);
  const isOver = group.needsFile && cardedMembers(group).some(hasNothingMore);
  return isOver ? { ...group, needsFile: false } : group;
}

/** The members who are known not to have a sound. */
export const membersLacking = (group, soundId) =>
  activeMembers(group).filter(
    ({ card }) =>
      card &&
      !(readMarks(card.has)?.includes(markOf(soundId)) ?? !card.needsFile),
  );

/** "Ana has", or "Ana and 2 others have". */
export function membersWho(group, members, one, many) {
  const first = memberName(group, members[0].deviceTag);
  if (members.length === 1) return `${first} ${one}`;
  return `${first} and ${counted(members.length - 1, "other")} ${many}`;
}

/**
 * The one thing worth saying of `differences`: `{title, weLead, members}`, or
 * null. What this device can send comes first, since a friend can only be asked.
 */
export function describeDifferences(group, differences) {
  const weLead = differences.some((one) => one.weLead);
  const side = differences.filter((one) => one.weLead === weLead);
  if (side.length === 0) return null;
  const countOf = (one) => (weLead ? one.theyLack : one.weLack);
  const most = Math.max(...side.map(countOf));
  const named = side.filter((one) => countOf(one) > 0 === most > 0);
  const members = named.map(({ member }) => member);
  const alike = named.every((one) => countOf(one) === most);
  const [ours, theirs] = [
    most > 0
      ? `${alike ? most : "some"} of your sounds`
      : "your latest changes",
    most > 0 ? (alike ? counted(most, "sound") : "sounds") : "changes",
  ];
  const title = weLead
    ? `${membersWho(group, members, "doesn't", "don't")} have ${ours}`
    : `${membersWho(group, members, "has", "have")} ${theirs} that you don't`;
  return { title, weLead, members };
}
