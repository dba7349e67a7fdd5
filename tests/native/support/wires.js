/**
 * wires.js
 * The direct connections of all phones in a test. `meddle(data, channel)`
 * stands in for sending, to play a member who misbehaves.
 */

const fresh = () => ({
  connections: [],
  bytesSent: 0,
  meddle: null,
  moduleIsMissing: false,
});

export const wires = fresh();

export function cutWires() {
  for (const connection of wires.connections) connection.close();
  Object.assign(wires, fresh());
}
