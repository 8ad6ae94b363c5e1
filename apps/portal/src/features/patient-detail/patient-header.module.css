.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  padding-inline: var(--page-margin);
  border-bottom: var(--divider);
  background: var(--color-surface);
}

/* When a long name or allergy list needs the row, the tabs wrap below it. */
.identity {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 0.75rem;
  padding-block: 0.5625rem 0.625rem;
  overflow-wrap: anywhere;
}

.navigation {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: 0.5rem;
  min-height: 3.25rem;
  margin-left: auto;
}

@media (width < 75em) {
  .identity {
    --mantine-h2-font-size: var(--mantine-h3-font-size);
    --mantine-h2-line-height: var(--mantine-h3-line-height);
  }
}

@media print {
  .navigation,
  .identity > a,
  body:has([data-print-header]) .header {
    display: none;
  }
}
