/* A phone draws no scroll bars and no focus rectangle inside a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/*
 * env(safe-area-inset-*) is zero inside an iframe, so the workbench's insets are applied to the
 * element that react-native-safe-area-context measures.
 */
.framed body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.framed {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-width: 360px) {
  .framed {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

#root:not([data-ready])::after {
  content: '';
  position: fixed;
  inset: 0;
  background: #0f4c5c;
}

.media {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
