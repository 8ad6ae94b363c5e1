body {
  background: var(--color-background);
  letter-spacing: -0.006em;
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.022em;
}

:where(a, button, summary, [tabindex='0']):focus-visible {
  outline: var(--focus-ring);
  outline-offset: 2px;
}

@page {
  margin: 14mm;
}

@media print {
  body {
    background: none;
  }
}
