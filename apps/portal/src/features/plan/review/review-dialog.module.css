.columns {
  display: grid;
  grid-template-columns: minmax(0, 616fr) minmax(0, 380fr);
  align-items: start;
  gap: 1.75rem;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: var(--control-height);
  margin-bottom: -0.75rem;
}
