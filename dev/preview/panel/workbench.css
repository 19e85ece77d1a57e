.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(8px, 4vw, 64px);
  color-scheme: light dark;
  font-size: 14px;

  aside {
    width: 380px;
    max-height: 100%;
    overflow-y: auto;
    padding: 24px 0;
    box-sizing: border-box;
  }

  h1 {
    margin: 0;
    font: 28px/36px Fraunces-Bold;
  }

  h2 {
    margin: 0 0 4px;
    color: var(--secondary);
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  p {
    margin: 4px 0 0;
    color: var(--secondary);
  }

  section {
    margin-top: 14px;
    padding: 14px 16px;
    border-radius: 14px;
    background: var(--fill);
  }

  button {
    padding: 10px 0 2px;
    border: 0;
    background: none;
    color: var(--link);
    font: inherit;
    cursor: pointer;
  }

  summary {
    padding: 8px 0;
    cursor: pointer;
  }

  details iframe {
    width: 100%;
    height: 440px;
    border: 0;
    border-radius: 10px;
  }

  pre {
    white-space: pre-wrap;
  }
}

.phone-frame {
  position: relative;
  flex: none;
  padding: 12px;
  border-radius: 32px;
  background: #101114;
  box-shadow:
    0 0 0 2px #4a4c52,
    0 24px 60px rgb(0 0 0 / 30%);

  iframe {
    display: block;
    /* Leaves room for the bezel and a margin. */
    max-height: calc(100vh - 48px);
    border: 0;
    border-radius: 20px;
  }
}

.phone-frame.standard {
  border-radius: 60px;

  iframe {
    border-radius: 48px;
  }

  /* The camera cut-out and the home indicator. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    border-radius: 99px;
    translate: -50%;
    pointer-events: none;
  }

  &::before {
    top: 22px;
    width: 110px;
    height: 30px;
    background: #101114;
  }

  &::after {
    bottom: 20px;
    width: 134px;
    height: 5px;
    background: #85878c;
  }
}
