.header {
  --focus: var(--color-on-header);
  display: flex;
  align-items: center;
  gap: 2px;
  min-height: 56px;
  padding: env(safe-area-inset-top) var(--gap) 0 6px;
  background: var(--color-header);
  color: var(--color-on-header);
}

.titles {
  display: flex;
  flex: 1;
  align-items: baseline;
  gap: 0 var(--margin);
  min-width: 0;
  margin-left: 4px;
  white-space: nowrap;
}

.titles h1 {
  font-size: var(--text-title);
}

.titles p {
  display: flex;
  gap: var(--margin);
  min-width: 0;
  font-size: var(--text-caption);
}

.project {
  overflow: hidden;
  text-overflow: ellipsis;
}

.status {
  display: flex;
  align-items: center;
  gap: 4px;
  opacity: 0.85;
}

.header .export {
  margin-left: 6px;
}

@media (width < 900px) {
  .header {
    gap: 0;
    padding-left: 0;
  }

  .header .wideOnly,
  .project,
  .export svg {
    display: none;
  }

  .titles {
    flex-direction: column;
    margin: 0;
    overflow: hidden;
    line-height: 1.2;
  }

  .titles h1 {
    font-size: var(--text-body);
  }

  .titles p {
    font-size: var(--text-small);
  }
}

@media (height < 500px) {
  .header {
    min-height: var(--touch-target);
  }
}

/* It shares its row with the toolbar. */
@media (width >= 500px) and (height < 500px) {
  .overTracks {
    padding-right: 0;
  }

  .overTracks .titles,
  .overTracks :is(.wideOnly, .export) {
    display: none;
  }
}

@media (width < 360px) {
  .titles h1 {
    font-size: var(--text-caption);
  }
}
