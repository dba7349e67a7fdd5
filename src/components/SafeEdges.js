/**
 * SafeEdges.js
 * Keeps clear of the notch and the home bar, on the named edges only. Other
 * props go to SafeAreaView.
 * Props:
 *  - edges: any of "top", "bottom", "left" and "right"
 */

import { SafeAreaView } from "react-native-safe-area-context";

// In a browser, an edge that is merely left out still gets its inset.
const NONE = { top: "off", bottom: "off", left: "off", right: "off" };

export default function SafeEdges({ edges, ...rest }) {
  const named = Object.fromEntries(edges.map((edge) => [edge, "additive"]));
  return <SafeAreaView edges={{ ...NONE, ...named }} {...rest} />;
}
