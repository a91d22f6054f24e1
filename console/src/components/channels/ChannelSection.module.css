.list {
  margin: 0;
  padding: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 0.5rem 0.625rem 1rem;

  & + & {
    border-top: 1px solid var(--mantine-color-dark-5);
  }
}

.feedControls {
  order: 1;
  flex-basis: 100%;
  padding: 0 0.5rem 0.375rem 0;
}

@media (min-width: 62em) {
  .feedControls {
    order: 0;
    flex-basis: auto;
    padding: 0 1rem 0 0;
  }
}
