.label {
  display: flex;
  gap: 0.25rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1rem;
}

.label svg {
  margin-top: 1px;
}
