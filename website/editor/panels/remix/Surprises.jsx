/**
 * Surprises.jsx
 * A few seeded variations of the clip, to hear and to keep.
 * Props: remix(method, ...args), onKeep(makeAudio, label).
 */

import { ArrowLeft, Dices } from "lucide-react";
import { useCallback, useState } from "react";

import Button from "../../components/Button.jsx";
import Wave from "../../components/Wave.jsx";
import { engineWorkers } from "../../workers/clients.js";
import AuditionButton from "../AuditionButton.jsx";
import panel from "../panel.module.css";
import useMade from "../useMade.js";
import styles from "./Surprises.module.css";

const AT_ONCE = 4;

function Surprise({ seed, remix, onKeep }) {
  const made = useMade(
    useCallback(async () => {
      const { audio } = await remix("renderClip");
      const worker = engineWorkers[seed % engineWorkers.length];
      return worker("engine", "surprise", audio, seed);
    }, [remix, seed]),
  );
  const label = made?.label ?? "Mixing…";
  const makeAudio = () => made.audio;
  const keep = () => onKeep(makeAudio, label);
  return (
    <li className={styles.surprise}>
      <AuditionButton
        id={`surprise ${seed}`}
        label={`Hear ${label}`}
        text="never"
        disabled={!made}
        makeAudio={makeAudio}
        keep={keep}
      />
      <div>
        <strong>{label}</strong> <small>no. {seed}</small>
        <div className={styles.picture}>
          {made && <Wave audio={made.audio} className={styles.picture} />}
        </div>
      </div>
      <Button
        label="Keep"
        aria-label={`Keep ${label}`}
        disabled={!made}
        onClick={keep}
      />
    </li>
  );
}

export default function Surprises({ remix, onKeep }) {
  const [first, setFirst] = useState(1);
  const seeds = Array.from({ length: AT_ONCE }, (_, index) => first + index);
  return (
    <>
      <ul aria-label="Variations" className={panel.rows}>
        {seeds.map((seed) => (
          <Surprise key={seed} seed={seed} remix={remix} onKeep={onKeep} />
        ))}
      </ul>
      <div className={panel.buttons}>
        <Button
          label="Earlier ones"
          icon={ArrowLeft}
          disabled={first === 1}
          onClick={() => setFirst(first - AT_ONCE)}
        />
        <Button
          label="More surprises"
          icon={Dices}
          look="primary"
          onClick={() => setFirst(first + AT_ONCE)}
        />
      </div>
    </>
  );
}
