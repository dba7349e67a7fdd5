/* Not the whole stage: the timeline lays out slower inside a container. */
.frame {
  container: transport / inline-size;
}

.transport {
  display: flex;
  align-items: center;
  gap: clamp(8px, 2cqw, var(--margin));
  padding: 8px var(--gap);
  border-top: 1px solid var(--color-line);
}

.sources,
.buttons {
  display: flex;
  align-items: center;
  gap: 5px;
}

.sources {
  margin-right: auto;
}

.record svg {
  color: var(--color-danger);
}

.transport .play {
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.play svg {
  fill: currentColor;
}

.times {
  display: grid;
  min-width: 8.5rem;
  margin-right: auto;
  color: var(--color-muted);
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
  white-space: nowrap;
}

.clock {
  color: var(--color-text);
  font-size: var(--text-title);
  font-weight: 700;
}

@container transport (width < 540px) {
  .transport {
    flex-wrap: wrap;
    gap: 0 4px;
    padding: 0 6px 4px;
  }

  .buttons {
    gap: 0;
  }

  .sources {
    gap: 4px;
  }

  .times {
    min-width: 0;
    margin: 0 0 0 auto;
    text-align: right;
  }
}

/* On a phone's side it is a column beside the timeline. */
@container transport (width < 100px) {
  .transport,
  .sources,
  .buttons {
    flex-flow: column nowrap;
    margin: 0;
  }

  .transport {
    justify-content: space-evenly;
    height: 100%;
    padding: 0;
    border-top: 0;
    border-right: 1px solid var(--color-line);
  }

  .transport .sources button {
    padding: 0;
  }

  .sources span,
  .times > :not(.clock),
  .transport > .times + * {
    display: none;
  }

  .times {
    margin: 0;
  }

  .clock {
    font-size: var(--text-small);
  }
}

@container transport (width < 385px) {
  .buttons .toStart {
    display: none;
  }
}
