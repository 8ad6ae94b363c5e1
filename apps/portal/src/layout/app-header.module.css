.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
  min-height: 3.5rem;
  padding-inline: var(--page-margin) 1rem;
  border-bottom: var(--divider);
  background: var(--color-surface);
}

.navigation {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
  margin-left: 1rem;
}

.link {
  border-radius: var(--radius-pill);
}

.link[aria-current] {
  background: var(--color-accent-muted);
}

.clinicName {
  flex: 1 1 0;
  text-align: right;
}

/* Beside an admin's four links, only a fragment of the name would fit. */
@media (width < 75em) {
  .clinicName {
    visibility: hidden;
  }
}

@media print {
  .header {
    display: none;
  }
}
