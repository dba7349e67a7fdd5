/**
 * peers.js
 * WebRTC on a phone. It is loaded on first use, so that its failure costs only
 * the direct swap.
 */

export async function createPeerConnection(configuration) {
  const { RTCPeerConnection } = await import("react-native-webrtc");
  return new RTCPeerConnection(configuration);
}
