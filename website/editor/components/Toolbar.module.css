.toolbar {
  display: var(--timeline-parts, flex);
  flex-wrap: wrap;
  align-items: center;
  gap: 2px;
  padding: 7px var(--gap);
  border-bottom: 1px solid var(--color-line);
  color: var(--color-secondary);
}

.tools {
  display: flex;
  margin-right: var(--gap);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.view {
  display: flex;
  gap: 2px;
  margin-left: auto;
}

@media (height < 500px) {
  .toolbar {
    padding-block: 0;
  }
}

@media (width < 600px) {
  .toolbar {
    justify-content: space-between;
    gap: 0;
    padding: 3px 4px;
  }

  .tools {
    margin: 0;
  }

  .view {
    display: none;
  }
}
