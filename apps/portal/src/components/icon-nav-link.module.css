.link {
  display: flex;
  align-items: center;
  gap: 0.4375rem;
  min-height: var(--control-height);
  padding-inline: 1rem;
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.link:hover {
  color: var(--color-text-primary);
}

.link[aria-current] {
  color: var(--color-accent);
}
