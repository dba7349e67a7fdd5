.timeline {
  --heads: 164px;
  --row: 84px;
  --ruler: 26px;
  --export: 46px;
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.detail {
  position: relative;
  display: var(--timeline-parts, grid);
  flex: 1;
  grid-template:
    var(--ruler) var(--export) minmax(0, 1fr) / var(--heads)
    minmax(0, 1fr);
  min-height: 0;
}

.corner {
  border-right: 1px solid var(--color-line);
  background: var(--color-surface);
}

.ruler {
  overflow: clip;
}

.tracks {
  display: grid;
  grid-column: 1 / -1;
  grid-template: max-content / var(--heads) minmax(0, 1fr);
  overflow: hidden auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.heads {
  grid-area: 1 / 1;
}

@media (width < 900px) {
  .timeline {
    --heads: var(--touch-target);
    --row: 76px;
    --export: 40px;
  }
}

@media (height < 500px) {
  .timeline {
    --row: 60px;
    --export: 30px;
  }
}
