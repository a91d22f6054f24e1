.list {
  display: flex;
  gap: 0.25rem;
  padding: 0.375rem;
  overflow: auto;
}

.link {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.125rem;
  height: 3.5rem;
  padding-inline: 0.25rem;
  border: 1px solid var(--mantine-color-dark-4);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-dark-6);
  font-size: 0.6875rem;
  white-space: nowrap;

  &:hover,
  &:active {
    background: var(--mantine-color-dark-5);
  }

  &[aria-current='page'] {
    border-color: var(--mantine-color-blue-5);
    box-shadow: inset 0 0 0 1px var(--mantine-color-blue-5);
  }
}

@media (min-width: 48em) {
  .list {
    flex-direction: column;
    gap: 0.5rem;
    padding: 0.5rem 0.75rem;
  }

  .link {
    flex: none;
    height: 4rem;
    font-size: var(--mantine-font-size-xs);
  }
}

@media (min-width: 75em) {
  .link {
    flex-direction: row;
    justify-content: flex-start;
    gap: 0.75rem;
    height: 3rem;
    padding-inline: 0.875rem;
    font-size: var(--mantine-font-size-sm);
    font-weight: 500;
  }
}
