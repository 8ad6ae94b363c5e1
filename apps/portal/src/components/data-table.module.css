/* The padding leaves room for focus rings and row highlights inside the scroll container. */
.scroller {
  position: relative;
  margin-inline: -0.75rem;
  padding-inline: 0.75rem;
  overflow-x: auto;
}

.table {
  width: 100%;
  min-width: 56rem;
  border-collapse: collapse;
  table-layout: fixed;
  text-align: left;
}

.table[aria-busy='true'] tbody {
  opacity: 0.6;
  transition: opacity 150ms 300ms;
}

.table th {
  height: var(--control-height);
  padding: 0;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.table td {
  padding: 0.6875rem 0.75rem 0.6875rem 0;
  border-top: var(--divider);
}

.table td:last-child {
  padding-right: 0;
}

@media print {
  .table {
    min-width: 0;
    zoom: 0.75;
  }
}
