/**
 * ToastHost.js
 * Where toasts appear: low on the screen, clear of the bar at its foot.
 */

import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";

import ArrivalToast from "./ArrivalToast";
import ToastCard from "./ToastCard";

const FOOT_HEIGHT = 84;
const config = {
  card: ({ props }) => <ToastCard {...props} />,
  arrival: ({ props }) => <ArrivalToast {...props} />,
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <ToastManager
      config={config}
      position="bottom"
      bottomOffset={bottom + FOOT_HEIGHT * Math.max(1, fontScale)}
      showProgressBar={false}
      useModal={false}
    />
  );
}
