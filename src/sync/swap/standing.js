/**
 * standing.js
 * How swapping stands with each member of a group: who needs a call, who must
 * be left in peace for now, and what to tell the user. None of it is stored.
 */

import { boardDigest } from "../../../core/board/board";
import { boardDiffers } from "../../../core/group/comparison";
import { findMember } from "../../../core/group/members";
import { getDevice } from "../../storage/repository";
import { swapChanged } from "../events";
import { backoffMs } from "../transport/backoff";

const LONGEST_WAIT_MS = 5 * 60 * 1000;
// A swap may break once by chance. After this many, the file is the way.
const BREAKS_BORNE = 2;

// Drawing every step would hold up a friend's sound.
const PROGRESS_STEP_MS = 250;

const standings = new Map();

/** All that a swap could change, from their card and our digest. */
const meetingOf = ({ digest, revision, named = 0 }, ourDigest) =>
  [digest, revision, named, ourDigest, getDevice().named].join();

class Standing {
  /** By device tag: `{hindrance, failures, notBefore, settled}`. */
  #members = new Map();
  #groupId;
  #reportedAt = 0;
  progress = null;

  constructor(groupId) {
    this.#groupId = groupId;
  }

  #of(deviceTag) {
    return this.#members.get(deviceTag) ?? { failures: 0, notBefore: 0 };
  }

  report() {
    this.#reportedAt = Date.now();
    const hindered = Object.fromEntries(
      [...this.#members]
        .filter(([, { hindrance }]) => hindrance)
        .map(([deviceTag, { hindrance }]) => [deviceTag, hindrance]),
    );
    swapChanged.emit(this.#groupId, { hindered, progress: this.progress });
  }

  setProgress(progress) {
    const isStep = progress && this.progress;
    this.progress = progress;
    if (!isStep || Date.now() - this.#reportedAt > PROGRESS_STEP_MS)
      this.report();
  }

  /** Whether a swap with the holder of this card could bring either side anything. */
  needsSwap(group, deviceTag, card, digest = boardDigest(group)) {
    const renamed =
      card.named > (findMember(group, deviceTag)?.named ?? 0) ||
      card.knows < getDevice().named;
    return (
      card.swaps &&
      (renamed || boardDiffers(group, card, digest)) &&
      this.#of(deviceTag).settled !== meetingOf(card, digest)
    );
  }

  waitMs = (deviceTag) => this.#of(deviceTag).notBefore - Date.now();

  /** Someone whose swaps keep breaking may not call back at once either. */
  isShunned = (deviceTag) =>
    this.#of(deviceTag).reason === "broken" && this.waitMs(deviceTag) > 0;

  hinder(deviceTag, hindrance) {
    this.#members.set(deviceTag, { ...this.#of(deviceTag), hindrance });
  }

  /** Their card may lag behind the swap, or stay different over damaged audio. */
  succeeded(deviceTag, { theirs, digest }) {
    const { revision, members } = theirs;
    const had = { digest: boardDigest(theirs), revision, ...members[0] };
    const settled = meetingOf(had, digest);
    this.#members.set(deviceTag, { failures: 0, notBefore: 0, settled });
  }

  failed(deviceTag, reason) {
    const { failures, hindrance } = this.#of(deviceTag);
    const ifRepeated = failures + 1 >= BREAKS_BORNE ? "failing" : hindrance;
    const hindrances = {
      away: "away",
      blocked: "blocked",
      full: "full",
      broken: ifRepeated,
      silent: ifRepeated,
      busy: hindrance,
    };
    this.#members.set(deviceTag, {
      reason,
      hindrance: hindrances[reason],
      failures: failures + 1,
      notBefore:
        Date.now() + backoffMs(failures, { longestMs: LONGEST_WAIT_MS }),
    });
  }

  /** On another network, or after a break, all are worth a try again. */
  forgive() {
    for (const [deviceTag, { hindrance }] of this.#members) {
      this.#members.set(deviceTag, { failures: 0, notBefore: 0, hindrance });
    }
  }
}

export function standingOf(groupId) {
  if (!standings.has(groupId)) standings.set(groupId, new Standing(groupId));
  return standings.get(groupId);
}

export function forgetStanding(groupId) {
  standings.delete(groupId);
  swapChanged.emit(groupId, undefined);
}
