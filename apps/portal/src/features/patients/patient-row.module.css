.row {
  position: relative;
}

.rowLink {
  color: inherit;
  text-decoration: none;
}

/* Stretches the link over its row. */
.rowLink::after {
  content: '';
  position: absolute;
  inset: 0.25rem -0.75rem;
  border-radius: var(--radius-input);
}

.row:hover .rowLink::after {
  background: color-mix(in srgb, var(--color-accent) 4%, transparent);
}

.rowLink:focus-visible {
  outline: none;
}

.rowLink:focus-visible::after {
  outline: var(--focus-ring);
  outline-offset: -2px;
}

.messagesLink {
  position: relative;
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: var(--control-height);
  margin-block: -1px;
  border-radius: var(--radius-cell);
  text-decoration: none;
}
