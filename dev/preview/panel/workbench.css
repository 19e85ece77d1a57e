/* The colours are the app's primary, its mark's yellow, and its light background and text. */
.workbench {
  --teal: #0f4c5c;
  --ivory: #faf7f0;
  --secondary: #55636d;
  --fill: #fff;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(8px, 6vw, 96px);
  background: radial-gradient(circle at 35% 40%, #1a6a7e, var(--teal) 45%, #092f3a);
  color: #15232d;
  font: 14px/1.45 PlusJakartaSans-Medium;

  aside {
    width: 400px;
    max-height: 100%;
    overflow-y: auto;
    padding: 24px 0;
    box-sizing: border-box;
    scrollbar-width: thin;
  }

  strong {
    font-family: PlusJakartaSans-Bold;
    font-weight: normal;
  }

  p {
    margin: 4px 0 0;
    color: var(--secondary);
  }

  header {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    gap: 8px 14px;
    margin-bottom: 22px;
    color: var(--ivory);

    img {
      width: 52px;
      border-radius: 14px;
      outline: 1px solid rgb(255 255 255 / 25%);
      outline-offset: -1px;
    }

    p {
      grid-column: span 2;
      color: inherit;
      font-size: 15px;
    }

    strong {
      color: #ffd45e;
    }
  }

  h1 {
    margin: 0;
    font: 34px/40px Fraunces-Bold;
  }

  h2 {
    margin: 0 0 4px;
    font: 18px/24px Fraunces-SemiBold;
  }

  section {
    margin-top: 12px;
    padding: 16px 18px;
    border-radius: 20px;
    background: var(--ivory);
  }

  button {
    width: 100%;
    margin-top: 8px;
    padding: 10px;
    border: 0;
    border-radius: 99px;
    background: #dfeced;
    color: var(--teal);
    font: 14px PlusJakartaSans-Bold;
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
