/* Neutral greys and the system font set the phone's own surfaces apart from the app's. */
.system-surface {
  --fill: light-dark(#fff, #38383c);
  --secondary: light-dark(#5c5c63, #b8b8c0);
  --link: light-dark(#0a5fd1, #7db8ff);
  background: light-dark(#f2f2f6, #232326);
  color: light-dark(#17171a, #f5f5f7);
  font:
    15px/1.35 system-ui,
    sans-serif;
}

.system-dialog {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  max-width: none;
  max-height: 90%;
  margin: auto 0 0;
  padding: 8px 16px calc(16px + var(--inset-bottom, env(safe-area-inset-bottom)));
  border-radius: 20px 20px 0 0;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }

  h2 {
    font-size: 17px;
    font-weight: 600;
  }

  header button {
    flex: none;
    min-height: 48px;
    color: var(--link);
  }

  pre {
    overflow: auto;
    padding: 12px;
    border-radius: 12px;
    background: var(--fill);
    font-size: 13px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}

.system-row {
  display: grid;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--fill);
  text-align: left;

  span {
    color: var(--secondary);
    font-size: 13px;
  }
}

button.system-row {
  background: var(--fill);
}

:is(a, button).system-action {
  padding: 14px;
  border-radius: 12px;
  background: #0a5fd1;
  color: #fff;
  font-weight: 600;
  text-align: center;

  &:disabled {
    opacity: 0.4;
  }
}

.system-samples {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(80px, 1fr));
  gap: 4px;

  img {
    aspect-ratio: 1;
    border-radius: 8px;
    object-fit: cover;
  }

  [aria-pressed='true'] img {
    outline: 5px solid #0a84ff;
    outline-offset: -5px;
  }

  label {
    position: relative;
    display: grid;
    place-items: center;
    min-height: 80px;
    padding: 6px;
    border-radius: 8px;
    background: var(--fill);
    color: var(--link);
    font-size: 13px;
    text-align: center;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }
}

.system-notification {
  position: fixed;
  inset: calc(8px + var(--inset-top, env(safe-area-inset-top))) 8px auto;
  border-radius: 18px;
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
}

.select-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 40px;

  select {
    width: 60%;
    padding: 7px 8px;
    border: 1px solid light-dark(#d5d5db, #505056);
    border-radius: 8px;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }
}
