.callout {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding: 0.375rem 0.875rem;
  border-radius: var(--radius-input);
}

.content {
  display: flex;
  flex: 1;
  gap: 0.5rem;
  padding-block: 0.5rem;
  overflow-wrap: anywhere;
}

.message {
  color: var(--color-text-primary);
}

@media print {
  .callout:has(button) {
    display: none;
  }
}
