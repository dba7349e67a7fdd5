/**
 * peers.web.js
 * WebRTC in a browser. It rejects where a setting or an extension has removed it.
 */

export async function createPeerConnection(configuration) {
  return new RTCPeerConnection(configuration);
}
