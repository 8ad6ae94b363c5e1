.card {
  display: flex;
  grid-area: summary;
  align-items: center;
  gap: 1rem;
  white-space: nowrap;
}

.targets {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 0.5rem 0.75rem;
  margin: 0;
  padding: 0;
  container-type: inline-size;
}

.target {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

/* The icons give way so that the targets stay on one line. */
@container (width < 56rem) {
  .targets:has(> :nth-child(8)) .target > span {
    display: none;
  }
}

@container (width < 48rem) {
  .targets:has(> :nth-child(6)) .target > span {
    display: none;
  }
}
