.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  break-inside: avoid;
}

.average {
  font-size: clamp(1.25rem, 1.8vw, 1.625rem);
  font-weight: 700;
  letter-spacing: -0.022em;
}

.target {
  color: var(--color-accent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

/* The legend of the chart's dashed line. */
.target::before {
  display: inline-block;
  width: 0.875rem;
  margin-right: 0.375rem;
  border-top: 2px dashed;
  vertical-align: middle;
  content: '';
}

.chart {
  margin-top: auto;
  padding-top: 0.5rem;
}

/* Recharts' layers take focus on click, although the keyboard uses the table instead. */
.chart :focus {
  outline: none;
}
