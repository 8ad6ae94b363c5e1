.card {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  align-self: center;
  width: min(100%, 62rem);
  min-height: 24rem;
  overflow: hidden;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
  padding: 0.875rem 1.5rem;
  border-bottom: var(--divider);
}

.footer {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 1rem 1.5rem;
  border-top: var(--divider);
}

@media print {
  .card {
    display: block;
    flex: none;
  }

  .footer {
    display: none;
  }
}
