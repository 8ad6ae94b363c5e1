.card table {
  table-layout: auto;
}

.card thead th {
  padding: 0.75rem 0.75rem 0.625rem 0;
  vertical-align: top;
}

.card tbody {
  font-size: var(--mantine-font-size-sm);
  white-space: nowrap;
}

.card tbody th {
  padding-right: 0.75rem;
  border-top: var(--divider);
}

.averageRow {
  font-weight: 600;
}
