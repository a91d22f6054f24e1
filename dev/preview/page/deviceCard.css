.device {
  display: flex;
  align-items: flex-start;
  gap: 14px;
}

.bezel {
  overflow: clip;
  padding: 8px;
  border: 2px solid var(--border);
  border-radius: 28px;
  background: var(--background);
}

.screen {
  position: relative;
  overflow: hidden;
  border-radius: 20px;
  font-size: 16px;
  transform-origin: top left;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  .button {
    min-height: 44px;
    padding-inline: 20px;
  }
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  background: var(--background);
}

.system-card {
  width: min(360px, 100% - 32px);
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--tile);

  &[data-live='true'] {
    background: var(--red);
  }
}

.phone-call {
  position: absolute;
  inset: auto 0 84px;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-inline: auto;
  border: 1px solid var(--green);
  background: var(--green-tint);

  b {
    flex: 1;
  }
}

/* The delay hides the prompt where the browser starts audio without a click. */
.sound-prompt {
  background: rgb(0 0 0 / 60%);
  animation: fade-out 200ms 500ms reverse both;
}

.vibration {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: start center;
  padding-top: 16px;
  border: 3px solid var(--amber);
  border-radius: inherit;
  color: var(--amber);
  pointer-events: none;
  animation: fade-out 400ms 600ms both;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

.controls {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 256px;
  padding: 12px;
  border-radius: 16px;
  background: var(--surface);

  fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
  }

  legend {
    margin-bottom: 4px;
    padding: 0;
    font-size: 12px;
    color: var(--secondary-text);
  }

  meter {
    display: block;
    width: 100%;
    height: 16px;

    &::-webkit-meter-bar {
      border: 0;
      background: var(--button);
    }

    &::-webkit-meter-optimum-value {
      background: var(--green);
    }
  }

  [role='alert'] {
    color: var(--amber);
  }
}

.control-row {
  display: flex;
  gap: 4px;

  select {
    flex: 1;
    min-width: 0;
    padding-inline: 6px;
    text-overflow: ellipsis;
  }
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;

  .button {
    flex: auto;
    min-height: 30px;
    padding-inline: 5px;
    font-size: 12px;
    font-weight: 400;
  }
}
