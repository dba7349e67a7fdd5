/**
 * ParamControls.jsx
 * The controls for a list of parameters.
 * Props: owner (what they belong to, for their names), params, values,
 * onChange({[id]: value}, param), onCommit.
 */

import Choices from "./Choices.jsx";
import Slider from "./Slider.jsx";

export default function ParamControls({
  owner,
  params,
  values,
  onChange,
  onCommit,
}) {
  return params.map((param) => {
    const name = owner ? `${owner} ${param.label.toLowerCase()}` : param.label;
    const change = (value) => onChange({ [param.id]: value }, param);
    return param.options ? (
      <Choices
        key={param.id}
        label={name}
        options={param.options}
        value={values[param.id]}
        onChange={(value) => {
          change(value);
          onCommit?.();
        }}
      />
    ) : (
      <Slider
        key={param.id}
        param={param}
        name={name}
        value={values[param.id]}
        onChange={change}
        onCommit={onCommit}
      />
    );
  });
}
