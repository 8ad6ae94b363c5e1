.pill {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  gap: 0.3125rem;
  width: fit-content;
  max-width: 100%;
  padding: 0.25rem 0.625rem;
  border-radius: var(--radius-cell);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1rem;
  vertical-align: middle;
}
