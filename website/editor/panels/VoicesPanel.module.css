.title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.voices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: 8px;
}

.voice {
  display: grid;
  place-content: center;
  min-height: 90px;
  border-radius: var(--radius-large);
  background: var(--color-surface);
  font-size: var(--text-caption);
  font-weight: 600;
  transition: background-color 0.1s;
}

.voice span {
  font-size: 2.3em;
  line-height: 1.3;
}

@media (hover: hover) {
  .voice:hover {
    background: color-mix(in srgb, var(--swatch) 20%, var(--color-background));
  }
}

.voice[aria-pressed="true"] {
  background: var(--swatch);
  color: var(--on-swatch);
}

@media (width < 900px) {
  .title {
    font-size: var(--text-body);
  }

  .voices {
    grid-template-columns: repeat(auto-fill, minmax(4.9rem, 1fr));
    gap: 6px;
  }

  .voice {
    min-height: 66px;
    font-size: var(--text-small);
  }
}
