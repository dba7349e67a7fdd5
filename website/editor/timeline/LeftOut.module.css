.leftOut {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0 var(--gap);
  background: var(--color-accent-tint);
  color: var(--color-accent-strong);
  font-size: var(--text-caption);
}

.leftOut > span {
  padding: 5px 0;
}

.leftOut strong {
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}

.leftOut button {
  text-decoration: underline;
  text-underline-offset: 3px;
}

@media (width < 600px) {
  .leftOut {
    font-size: var(--text-small);
  }
}
