/**
 * SoundsPanel.jsx
 * More sounds for the timeline: the library, and the generators.
 */

import { Plus } from "lucide-react";
import { useState } from "react";

import { GENERATORS } from "../../../studio/model/generators.js";
import { placeSource, sourceOfAudio } from "../../actions/adding.js";
import { callEngine } from "../../audio/engine.js";
import Choices from "../../components/Choices.jsx";
import { runTask } from "../../store/notices.js";
import panel from "../panel.module.css";
import Recipe from "../Recipe.jsx";
import Library from "./Library.jsx";

const KINDS = [
  { value: "library", label: "Library" },
  ...GENERATORS.map(({ id, label }) => ({ value: id, label })),
];

const generate = (id, values) => callEngine("generate", id, values);

const add = (makeAudio, name) =>
  runTask(`Adding ${name}`, async () =>
    placeSource(await sourceOfAudio(await makeAudio(), name)),
  );

export default function SoundsPanel() {
  const [kind, setKind] = useState("library");
  const generator = GENERATORS.find(({ id }) => id === kind);
  return (
    <div className={panel.body}>
      <h2 className="unseen">Sounds</h2>
      <Choices
        label="Kind of sound"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      {generator ? (
        <Recipe
          key={kind}
          recipe={generator}
          make={generate}
          keepLabel="Add to timeline"
          keepIcon={Plus}
          onKeep={add}
        />
      ) : (
        <Library />
      )}
    </div>
  );
}
