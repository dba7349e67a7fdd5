/**
 * LowerMusic.jsx
 * The switch that lowers the other sounds under a voice.
 * Props: checked, onChange(checked).
 */

import panel from "../panels/panel.module.css";
import SwitchRow from "./SwitchRow.jsx";

export default function LowerMusic(props) {
  return (
    <div className={panel.rows}>
      <SwitchRow
        label="Lower the music"
        hint="Other sounds dip under this one"
        {...props}
      />
    </div>
  );
}
