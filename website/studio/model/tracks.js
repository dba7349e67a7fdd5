/**
 * tracks.js
 * Adding, removing and setting tracks, and which of them are heard.
 */

import { dropItems, patchItem } from "./changes.js";
import { clampParam, slider } from "./params.js";
import { clipEnd, INSTANT } from "./timing.js";

export const MAX_TRACKS = 24;
export const TRACK_VOLUME = slider("volume", "Volume", [-48, 0, 12], "dB");

export function addTrack(project) {
  if (project.tracks.length >= MAX_TRACKS) return project;
  const taken = new Set(project.tracks.map((track) => track.name));
  let number = project.tracks.length + 1;
  while (taken.has(`Track ${number}`)) number += 1;
  const track = {
    id: `t${project.nextId}`,
    name: `Track ${number}`,
    volume: 0,
    muted: false,
    solo: false,
  };
  return {
    ...project,
    nextId: project.nextId + 1,
    tracks: [...project.tracks, track],
  };
}

/** Removes a track with its clips. The only track stays. */
export function removeTrack(project, id) {
  if (project.tracks.length === 1) return project;
  const emptied = dropItems(project, "clips", (clip) => clip.trackId === id);
  return dropItems(emptied, "tracks", (track) => track.id === id);
}

export function updateTrack(project, id, { name, volume, muted, solo }) {
  return patchItem(project, "tracks", id, (track) => ({
    name,
    volume: clampParam(TRACK_VOLUME, volume, track.volume),
    muted,
    solo,
  }));
}

export function trackIndex(project, id) {
  return project.tracks.findIndex((track) => track.id === id);
}

/** With any track soloed only those are heard. Mute wins over solo. */
export function audibleTracks({ tracks }) {
  const soloing = tracks.some((track) => track.solo);
  return tracks.filter((track) => !track.muted && (track.solo || !soloing));
}

export function audibleClips(project) {
  const audible = new Set(audibleTracks(project).map(({ id }) => id));
  return project.clips.filter(({ trackId }) => audible.has(trackId));
}

/** Unmutes a track, and lets it join those that are soloed. */
export function makeHeard(project, id) {
  const solo = project.tracks.some((track) => track.solo);
  return updateTrack(project, id, { muted: false, solo });
}

/** True if the track can be heard without bringing back clips that were silenced. */
export function takesNewClips(project, id) {
  return (
    audibleTracks(project).some((track) => track.id === id) ||
    (trackIndex(project, id) >= 0 &&
      project.clips.every(({ trackId }) => trackId !== id))
  );
}

/**
 * Where a new clip goes: an empty track, else an audible one with room, else a
 * new one, else the end of the last. Gives `{project, trackId, start}`.
 */
export function findRoom(project, clip) {
  const { tracks, clips } = project;
  const { start } = clip;
  const without = (blocking) => (track) =>
    !blocking.some(({ trackId }) => trackId === track.id);
  const empty = tracks.find(without(clips));
  if (empty) {
    const reset = updateTrack(project, empty.id, { volume: 0 });
    return { project: reset, trackId: empty.id, start };
  }
  const inTheWay = clips.filter(
    (other) =>
      other.start < clipEnd(clip) - INSTANT && clipEnd(other) > start + INSTANT,
  );
  const free = audibleTracks(project).find(without(inTheWay));
  if (free) return { project, trackId: free.id, start };
  const grown = addTrack(project);
  const trackId = grown.tracks.at(-1).id;
  const ends = clips.filter((other) => other.trackId === trackId).map(clipEnd);
  return { project: grown, trackId, start: Math.max(start, ...ends) };
}
