/* Mantine's default control size is "sm". These rules give it the portal's dimensions. */
.button,
.inputContainer {
  --mantine-font-size-sm: var(--mantine-font-size-md);
  --button-height-sm: var(--control-height);
  --input-height-sm: var(--control-height);
  --input-padding-y-sm: 0.6875rem;
}

.button {
  flex-shrink: 0;
  padding-inline: var(--button-padding-x);
}

.buttonSection {
  font-size: 1.25em;
}

.actionIcon {
  font-size: 1.25rem;
}

.actionIcon[data-variant='default'] {
  border-color: var(--color-divider);
}

.input {
  text-overflow: ellipsis;
}

.input:not([data-variant='unstyled']):focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.label {
  margin-bottom: 0.375rem;
  font-size: var(--mantine-font-size-md);
}

.hint {
  font-size: var(--mantine-font-size-sm);
  line-height: 1.25rem;
}

.option {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border-radius: var(--radius-cell);
  font-size: var(--mantine-font-size-md);
  outline-offset: -2px;
}

.tag {
  --pill-height-sm: 1.5rem;
  font-size: 0.875rem;
}

.segments {
  padding: 0;
}

.segment {
  padding: 0 1rem;
  line-height: var(--control-height);
}

.segments:has(:focus-visible) {
  outline: var(--focus-ring);
  outline-offset: 2px;
}

.toast {
  padding: 0.875rem 1rem;
  box-shadow: var(--shadow-floating);
}

.toastMessage {
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-md);
}
