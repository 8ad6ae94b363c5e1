.container {
  display: flex;
  flex: 1;
}

.card {
  --card-color: transparent;
  --card-background: var(--color-background);

  position: relative;
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: 0.25rem;
  min-width: 0;
  min-height: var(--control-height);
  padding: 0.4375rem 0.375rem 0.4375rem 0.5rem;
  border: 1px solid var(--card-color);
  border-radius: var(--radius-cell);
  background: var(--card-background);
  color: inherit;
  letter-spacing: -0.012em;
  text-align: left;
  overflow-wrap: anywhere;
}

.card:enabled:hover {
  cursor: pointer;
  background: color-mix(in srgb, var(--card-background), black 3%);
}

.card:enabled:active {
  background: color-mix(in srgb, var(--card-background), black 6%);
}

.card[data-variant='added'] {
  --card-color: var(--color-food);
  --card-background: var(--color-food-muted);
}

.card[data-variant='changed'] {
  --card-color: var(--color-accent);
  --card-background: var(--color-accent-muted);
}

.card[data-variant='allergen'] {
  --card-color: var(--color-danger);
  --card-background: var(--color-danger-muted);
}

.card[data-variant='removed'] {
  --card-color: var(--color-text-secondary);
  --card-background: var(--color-surface);

  border: 1px dashed var(--color-border);
  color: var(--color-text-secondary);
}

.card[data-read-only] {
  --card-color: var(--color-divider);
  --card-background: var(--color-surface);
}

.title {
  display: -webkit-box;
  margin-bottom: auto;
  overflow: hidden;
  font-weight: 500;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.alternatives {
  display: flex;
  align-items: center;
  gap: 0.125rem;
}

.details {
  display: flex;
  gap: 0.5rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  line-height: 1rem;
}

.badge {
  position: absolute;
  top: -0.6875rem;
  right: 0.5rem;
  padding-inline: 0.4375rem;
  border-radius: var(--radius-pill);
  background: var(--card-color);
  color: var(--color-on-accent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.0625rem;
}

.menu {
  --control-height: 1.75rem;

  position: absolute;
  right: 0.1875rem;
  bottom: 0.1875rem;
  display: flex;
  opacity: 0;
}

.menu button {
  font-size: 1rem;
}

:is(:hover, :focus-within) > .menu,
.menu:has([aria-expanded='true']) {
  opacity: 1;
}

@media (width < 88em) {
  .title {
    -webkit-line-clamp: 3;
  }
}
