/**
 * reverse.js
 * Plays a sound backwards.
 */

export default function reverse(channels) {
  return channels.map((samples) => samples.slice().reverse());
}
