:root {
  --background: #000;
  --page: #111;
  --surface: #1a1a1a;
  --tile: #222;
  --button: #2b2b2b;
  --border: #444;
  --text: #fff;
  --secondary-text: #b0b0b0;
  --blue: #3b82f6;
  --blue-fill: #2563eb;
  --blue-tint: #1e2f4d;
  --green: #4caf50;
  --green-tint: #1f3d1f;
  --red: #dc3545;
  --amber: #ffc107;

  color-scheme: dark;
  font:
    13px/1.4 Inter,
    sans-serif;
  color: var(--text);
  background: var(--page);
}

* {
  box-sizing: border-box;
  margin: 0;
}

svg {
  flex: none;
}

code {
  font: inherit;
  color: var(--text);
  user-select: all;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: safe center;
  gap: 24px;
  padding: 20px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-height: 64px;
  padding: 10px 20px;
  background: var(--surface);

  h1 {
    font-size: 16px;
  }

  p {
    font-size: 12px;
    color: var(--secondary-text);
  }

  b {
    color: var(--text);
  }

  .page-hint {
    flex: 1 1 260px;
    padding-inline: 24px;
    font-size: 13px;
    text-align: center;
    text-wrap: balance;
  }
}

.button,
select {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  font: inherit;
  font-weight: 600;
  color: var(--text);
  background: var(--button);
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  text-decoration: none;
  white-space: nowrap;
  user-select: none;

  &:hover {
    filter: brightness(1.2);
  }

  &:active {
    filter: brightness(0.85);
  }

  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }

  &[aria-pressed='true'] {
    border-color: var(--blue);
    background: var(--blue-tint);
  }

  &.primary {
    border-color: transparent;
    background: var(--blue-fill);
  }

  &.danger {
    border-color: transparent;
    background: var(--red);
  }

  &.icon-button {
    flex: 0 0 34px;
    padding: 0;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
  cursor: pointer;

  svg {
    color: var(--secondary-text);
  }

  span {
    flex: 1;
  }

  input {
    width: 34px;
    height: 20px;
    border-radius: 10px;
    appearance: none;
    background: radial-gradient(circle, var(--text) 7px, transparent 8px) left /
      20px no-repeat var(--border);
    cursor: inherit;
    transition: background 120ms;

    &:checked {
      background-color: var(--blue);
      background-position: right;
    }
  }
}
