/**
 * ChoiceRow.js
 * A Row that is ticked or not. Other props go to Row.
 * Props:
 *  - role: "radio" or "checkbox"
 *  - chosen, onPress
 */

import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import Row from "../../components/Row";
import colors from "../../constants/colors";

export default function ChoiceRow({ role = "radio", chosen, ...rest }) {
  const Mark = chosen ? CircleCheck : Circle;
  return (
    <Row
      role={role}
      aria-checked={chosen}
      trailing={
        <Mark
          aria-hidden
          size={24}
          color={chosen ? colors.primary : colors.outline}
        />
      }
      {...rest}
    />
  );
}
