.card {
  grid-area: grid;
}

.grid {
  display: flex;
  flex-direction: column;
  gap: 0.625rem;
  font-size: var(--mantine-font-size-sm);
  line-height: 1.125rem;
  isolation: isolate;
}

.row,
.headerRow {
  display: grid;
  grid-template-columns: 4.5rem repeat(7, minmax(0, 1fr));
  gap: 0.375rem;
}

.headerRow {
  position: sticky;
  top: 0;
  z-index: 1;
  margin-top: -0.375rem;
  padding-block: 0.375rem 0.125rem;
  background: var(--color-surface);
}

.rowHeader {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.125rem;
  margin-left: -0.375rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}

.dayHeader {
  --control-height: 1.75rem;

  display: flex;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  border-radius: var(--radius-pill);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.dayHeader[aria-current] {
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: var(--mantine-font-size-sm);
}

.dayLabel:not(:only-child) {
  padding-left: 0.625rem;
}

.grid .dayHeader button {
  border: 0;
  background: none;
  color: inherit;
  font-size: 0.875rem;
}

.grid .dayHeader button:hover {
  background: color-mix(in srgb, currentcolor 12%, transparent);
}

.cell {
  display: flex;
  border-radius: var(--radius-cell);
}

.cell,
.cell button {
  scroll-margin-block: 3.5rem 1rem;
}

.cell[aria-selected='true']:not([aria-readonly='true']) {
  box-shadow: 0 0 0 2px color-mix(in srgb, var(--color-accent) 30%, transparent);
}

.cell[aria-readonly='true']:has(> :empty) {
  background: color-mix(in srgb, var(--color-background) 45%, transparent);
}

.addButton {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-height: var(--control-height);
  padding: 0;
  border: 1px dashed var(--color-divider);
  border-radius: var(--radius-cell);
  background: none;
  color: var(--color-border);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  cursor: pointer;
}

.addButton span {
  display: none;
}

.cell:is(:hover, [aria-selected='true']) .addButton {
  color: var(--color-accent);
}

.cell:is(:hover, [aria-selected='true']) .addButton:only-child span {
  display: inline;
}

/* Beside a removed item, the button shrinks into the corner so that the row keeps its height. */
.addButton:not(:only-child) {
  position: absolute;
  right: 0.1875rem;
  bottom: 0.1875rem;
  width: 1.75rem;
  min-height: 1.75rem;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-accent-muted);
  color: var(--color-accent);
}

/* These buttons are drawn at 28 px to fit a cell. Their pointer target is 44 px. */
.grid button[aria-haspopup] {
  overflow: visible;
}

.grid button[aria-haspopup]::after,
.addButton:not(:only-child)::after {
  content: '';
  position: absolute;
  inset: calc(50% - 1.375rem);
}

.addButton:active {
  background: var(--color-accent-muted);
}

@media (width < 88em) {
  .dayHeader[aria-current] .dayName {
    display: none;
  }
}
