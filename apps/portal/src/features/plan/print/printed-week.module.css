@media screen {
  .page {
    display: none;
  }
}

@media print {
  .screenOnly,
  body:has(.page) [data-portal] {
    display: none;
  }

  /* Padding after a full last page would print as a blank page. */
  body:has(.page) {
    --page-margin: 0;
  }
}

.page {
  font-size: 9.5pt;
  line-height: 1.35;
}

.page h1 {
  margin: 0;
  font-size: 18pt;
  break-after: avoid;
}

.page h2 {
  margin: 0 0 2pt;
  color: var(--color-accent);
  font-size: 12pt;
  line-height: 1.2;
  break-after: avoid;
}

.header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12pt;
  margin-bottom: 12pt;
}

.header strong {
  font-size: 12pt;
  white-space: nowrap;
}

.day {
  display: grid;
  grid-template-columns: 78pt 1fr 1fr;
  align-items: start;
  gap: 10pt;
  padding-block: 9pt;
  border-top: 0.5pt solid var(--color-border);
  break-inside: avoid;
}

.day dl {
  display: grid;
  grid-template-columns: 55pt minmax(0, 1fr);
  row-gap: 2pt;
}

.day :is(dl, dd, p) {
  margin: 0;
}

.day :is(dt, p, small) {
  color: var(--color-text-secondary);
  white-space: nowrap;
}

.section:first-of-type {
  break-before: page;
}

.columns {
  margin-top: 8pt;
  columns: 2;
  column-gap: 20pt;
}

.item {
  margin-bottom: 12pt;
}

.item h2 {
  padding-top: 8pt;
  border-top: 0.5pt solid var(--color-border);
}
