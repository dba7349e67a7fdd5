/**
 * LowerMusic.jsx
 * The switch that lowers the other sounds under a voice.
 * Props: under (the voice's name), checked, onChange(checked).
 */

import panel from "../panels/panel.module.css";
import SwitchRow from "./SwitchRow.jsx";

export default function LowerMusic({ under = "your voice", ...props }) {
  return (
    <div className={panel.rows}>
      <SwitchRow
        label="Lower the music"
        hint={`Other sounds dip under ${under}`}
        {...props}
      />
    </div>
  );
}
