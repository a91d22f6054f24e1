body {
  background: var(--mantine-color-dark-9);
  overflow-wrap: anywhere;
}

/* Keeps a focused control clear of the fixed header and the sticky bottom bars. */
html {
  scroll-padding-block: calc(var(--app-shell-header-offset, 0px) + 1rem) 11rem;
}

.mantine-Button-root {
  --button-height-md: var(--cuedial-touch-size);
  --button-padding-x-md: 1.125rem;
}

.mantine-Input-wrapper {
  --input-height-sm: var(--cuedial-touch-size);
  --input-height-md: var(--cuedial-touch-size);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-size: var(--mantine-font-size-sm);
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  margin-top: 0.375rem;
  font-size: 0.8125rem;
  line-height: 1.4;
}

.mantine-Menu-item,
[data-combobox-option] {
  min-height: var(--cuedial-touch-size);
}

.mantine-Modal-content {
  scroll-padding-block: 6.5rem;
}

.mantine-Modal-header {
  padding-block: var(--mantine-spacing-sm);
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.3;
}

.mantine-SegmentedControl-root {
  border: 1px solid var(--mantine-color-dark-5);
}

.mantine-SegmentedControl-label {
  display: grid;
  min-height: 2.25rem;
  padding-inline: 0.25rem;
  place-items: center;
}

.mantine-SegmentedControl-indicator {
  background: var(--mantine-color-blue-light);
  box-shadow: inset 0 0 0 1px var(--mantine-color-blue-5);
}

.mantine-Switch-body {
  align-items: center;
  min-height: var(--cuedial-touch-size);
}

.mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-weight: 500;
}

/* The last column of every table holds the row's actions. */
.mantine-Table-td:last-child {
  padding-inline: 0 0.5rem;
}

@media (max-width: 36em) {
  .mantine-Button-root {
    --button-padding-x-md: 0.75rem;
  }
}
