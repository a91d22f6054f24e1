.row {
  display: flex;
  align-items: center;
  margin-bottom: 0.375rem;
  padding-right: 0.25rem;
  border: 1px solid var(--mantine-color-dark-5);
  border-radius: var(--mantine-radius-md);
  background: var(--cuedial-color-tile);

  &:has(.summary:hover, .summary:active) {
    background: var(--mantine-color-dark-6);
  }

  &[data-dragging='true'] {
    border-color: var(--mantine-color-blue-5);
  }
}

.handle {
  display: flex;
  flex: none;
  align-items: center;
  align-self: stretch;
  width: 3.125rem;
  padding-left: 0.375rem;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
}

.summary {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.5rem;
  min-width: 0;
  padding: 0.625rem 0.25rem 0.625rem 0;
}

.permissions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}

@media (min-width: 36em) {
  .permissions {
    display: grid;
    grid-template-columns: auto 4.75rem;
  }

  .listenBadge {
    grid-column: 2;
  }

  .summary {
    flex-direction: row;
    align-items: center;
  }
}
