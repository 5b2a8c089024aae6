@font-face {
  font-family: Inter-Regular;
  src: url('../../src/shared/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/shared/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/shared/assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
  background: var(--divider);
}

#phone {
  display: flex;
  height: 100dvh;
  max-width: 480px;
  margin: auto;
  overflow: hidden;
}

/* Inputs draw their own focus border, as on a phone. */
#phone input:not(.date-picker),
[role='dialog'] [tabindex='-1'] {
  outline: none;
}

.date-picker {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: var(--foreground);
  font-family: Inter-Regular;
}

.camera-preview {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

#phone .place-map {
  flex: 1;
  background: var(--background);
  font-family: Inter-Regular;
}
.place-map .country {
  fill: var(--brand-soft);
  fill-opacity: 1;
  stroke: var(--outline);
  stroke-width: 1;
}
.place-map .pin {
  background: radial-gradient(
    circle,
    var(--pin) 7px,
    var(--card) 8px 9px,
    transparent 10px
  );
}
.place-map .office {
  --pin: var(--brand);
}
.place-map .locker {
  --pin: var(--amber);
}
