/**
 * Library.jsx
 * The built-in sounds, by pack, to search, hear and add.
 */

import { Play, Plus, Square } from "lucide-react";
import { Fragment, useEffect, useState } from "react";

import { placeSource, sourceFrom } from "../../actions/adding.js";
import { fetchFromLibrary, loadLibrary } from "../../actions/library.js";
import { audioIn, toggleAudition, useAudition } from "../../audio/audition.js";
import Button from "../../components/Button.jsx";
import TextField from "../../components/TextField.jsx";
import { runTask } from "../../store/notices.js";
import { formatLength } from "../../utils/format.js";
import { paintedIn } from "../../utils/swatches.js";
import panel from "../panel.module.css";
import styles from "./Library.module.css";

// Phones type curly apostrophes, and people leave out accents and punctuation.
const plain = (text) =>
  text
    .normalize("NFD")
    .replace(/[\p{M}\p{P}\p{Z}ʼ`´]/gu, "")
    .toLowerCase();

function SoundRow({ sound: { label, emoji, colour, durationMs, file } }) {
  const playing = useAudition(({ key }) => key === file);
  const Icon = playing ? Square : Play;
  const hear = () =>
    toggleAudition(file, async () => audioIn(await fetchFromLibrary(file)));
  const add = () =>
    runTask(`Adding ${label}`, async () =>
      placeSource(await sourceFrom(await fetchFromLibrary(file), label)),
    );

  return (
    <li className={panel.row}>
      <button
        type="button"
        aria-pressed={playing}
        className={styles.sound}
        onClick={hear}
      >
        <b aria-hidden style={paintedIn(colour)}>
          {emoji}
        </b>
        <span className="unseen">Hear </span>
        <span className={panel.rowText}>
          <strong>{label}</strong>{" "}
          <small>{formatLength(durationMs / 1000)}</small>
        </span>
        <Icon size={18} aria-hidden />
      </button>
      <Button label={`Add ${label}`} icon={Plus} text="never" onClick={add} />
    </li>
  );
}

export default function Library() {
  const [{ packs, error }, setLibrary] = useState({});
  const [search, setSearch] = useState("");
  const load = () =>
    loadLibrary().then(
      (loaded) => setLibrary({ packs: loaded }),
      (failure) => setLibrary({ error: failure }),
    );
  useEffect(() => void load(), []);

  if (error) {
    return (
      <>
        <p role="alert">
          {error.message} {error.detail}
        </p>
        <Button label="Try again" onClick={load} />
      </>
    );
  }
  if (!packs) return <p className={panel.note}>Loading the library…</p>;

  const wanted = plain(search);
  const found = packs
    .map((pack) => ({
      ...pack,
      sounds: pack.sounds.filter(({ label, emoji }) =>
        plain(`${label} ${emoji} ${pack.name}`).includes(wanted),
      ),
    }))
    .filter(({ sounds }) => sounds.length > 0);

  return (
    <>
      <TextField
        label="Search the library"
        enterKeyHint="search"
        value={search}
        onChange={setSearch}
      />
      {found.length === 0 && (
        <p className={panel.note}>
          No sound has that name. Try another word, or record your own.
        </p>
      )}
      {found.map(({ slug, name, sounds }) => (
        <Fragment key={slug}>
          <h3>{name}</h3>
          <ul className={panel.rows}>
            {sounds.map((sound) => (
              <SoundRow key={sound.file} sound={sound} />
            ))}
          </ul>
        </Fragment>
      ))}
    </>
  );
}
