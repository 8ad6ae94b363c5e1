.viewport {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 5dvh 1.5rem;
}

/* The whole dialog scrolls, so the arrow keys work wherever the focus is. */
.content {
  max-height: 100%;
  overflow-y: auto;
  scroll-padding-block: 7rem 6rem;
}

.header,
.footer {
  position: sticky;
  z-index: 1;
  display: flex;
  align-items: center;
  background: var(--color-surface);
}

.header {
  top: 0;
  gap: 1rem;
  padding: 1.5rem 1.75rem 1.25rem;
  border-bottom: var(--divider);
}

.heading {
  flex: 1;
  overflow-wrap: anywhere;
}

.title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: var(--mantine-h2-line-height);
}

.body {
  padding: 1.25rem 1.75rem 1.5rem;
  isolation: isolate;
}

.footer {
  bottom: 0;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 0.75rem;
  padding: 1rem 1.75rem 1.25rem;
  border-top: var(--divider);
}
