/* The packs page. */

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap);
  margin-top: 1.5rem;

  a {
    display: flex;
    align-items: center;
    min-height: var(--touch-target);
    padding-inline: var(--margin);
    border-radius: var(--radius);
    background: var(--color-surface);
    color: var(--color-text);
    font-weight: 700;
    text-decoration: none;
  }

  a:hover {
    background: var(--color-accent-tint);
  }

  @media (width < 560px) {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));

    a {
      justify-content: center;
      padding-inline: 6px;
    }
  }
}

.pack {
  margin-top: 2rem;
  padding-top: 2rem;
  border-top: 1px solid var(--color-line);

  h2 {
    font-size: var(--text-display);
  }

  .description {
    color: var(--color-secondary);
  }

  .actions {
    margin-top: var(--margin);
  }

  .tiles {
    margin-top: var(--margin);
  }

  details {
    margin-top: 4px;
    color: var(--color-muted);
    font-size: var(--text-caption);
  }

  summary {
    width: fit-content;
    line-height: var(--touch-target);
    cursor: pointer;
  }

  @media (width < 560px) {
    .button {
      flex: 1 1 auto;
      padding-inline: var(--gap);
    }

    .add {
      width: 100%;
    }
  }
}

.pack-title {
  display: flex;
  align-items: center;
  gap: var(--margin);
}

.credits {
  dt {
    color: var(--color-secondary);
    font-weight: 700;
  }

  dd {
    margin-bottom: var(--gap);
  }
}
