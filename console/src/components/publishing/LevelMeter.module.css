.meter {
  display: flex;
  gap: 2px;
}

.segment {
  flex: 1;
  height: 0.625rem;
  border-radius: 2px;
  background: var(--mantine-color-dark-4);

  &[data-zone='normal'] {
    background: var(--mantine-color-green-5);
  }

  &[data-zone='warning'] {
    background: var(--mantine-color-yellow-5);
  }

  &[data-zone='overload'] {
    background: var(--mantine-color-red-5);
  }
}
