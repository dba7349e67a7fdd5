/**
 * ChoiceRow.js
 * A Row that is ticked or not. Other props go to Row.
 * Props:
 *  - role: "radio" or "checkbox"
 *  - chosen, onPress
 */

import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { useColors } from "../utils/theme";
import Row from "./Row";

export default function ChoiceRow({ role = "radio", chosen, ...rest }) {
  const colors = useColors();
  const Mark = chosen ? CircleCheck : Circle;
  return (
    <Row
      role={role}
      aria-checked={chosen}
      trailing={
        <Mark
          aria-hidden
          size={24}
          color={chosen ? colors.accent : colors.outline}
        />
      }
      {...rest}
    />
  );
}
