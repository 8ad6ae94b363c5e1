.header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 0.5rem 0.75rem;
  border-radius: var(--radius-cell);
  background: var(--color-background);
}

.rows {
  margin: 0.25rem 0 0;
  padding: 0;
}

.row {
  position: relative;
  display: grid;
  grid-template-columns: 6.5rem 5.25rem minmax(0, 1fr);
  align-items: center;
  gap: 0.25rem;
  padding: 0.625rem 0.75rem;
}

.values {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  overflow-wrap: anywhere;
}

.badge {
  flex: none;
  max-width: 10rem;
  margin-left: auto;
}
