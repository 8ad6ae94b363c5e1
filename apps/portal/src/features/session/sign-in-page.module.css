.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.5rem;
  min-height: 100dvh;
  padding: var(--page-margin);
  background: linear-gradient(
    var(--color-gradient-start),
    var(--color-gradient-middle) 30%,
    var(--color-background) 70%
  );
}
