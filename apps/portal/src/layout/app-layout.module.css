.layout,
.main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.layout {
  min-height: 100dvh;
}

.skipLink {
  position: fixed;
  top: 0.375rem;
  left: 1rem;
  z-index: var(--mantine-z-index-app);
  padding: 0.75rem 1.125rem;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.progressBar {
  position: fixed;
  top: 0;
  height: 3px;
  background: var(--color-accent);
  animation: grow 4s 150ms ease-out both;
}

@keyframes grow {
  from {
    width: 0;
  }

  to {
    width: 90%;
  }
}

@media print {
  .skipLink {
    display: none;
  }
}
