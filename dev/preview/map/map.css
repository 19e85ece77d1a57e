.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;

  .leaflet-container {
    background: none;
  }

  &[data-static='true'],
  &[data-static='true'] * {
    pointer-events: none !important;
  }

  small {
    position: absolute;
    right: 0;
    bottom: calc(var(--inset-bottom, env(safe-area-inset-bottom)) / 2);
    left: 0;
    font: 8px/10px PlusJakartaSans-Medium;
    text-align: center;
    pointer-events: none;
  }
}

.map-marker {
  position: absolute;
  bottom: 0;
  display: flex;
  flex-direction: column;
  translate: -50%;
  text-align: left;
}
