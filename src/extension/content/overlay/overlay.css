/* An important declaration of a shadow tree overrides every rule of the page. */
:host {
  all: initial !important;
  display: contents !important;
  direction: ltr !important;
}

:host::before,
:host::after,
.layer::backdrop,
[hidden] {
  display: none !important;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

.layer {
  position: fixed;
  inset: 0 auto auto 0;
  overflow: clip;
  container-type: size;
  border: 0;
  background: none;
  color: var(--text);
  color-scheme: light dark;
  font-size: 17px;
  transform-origin: 0 0;
  pointer-events: none;
  /* Selected text would be readable through the page's Selection object. */
  -webkit-user-select: none;
  user-select: none;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* On iOS this font follows Dynamic Type, and is 17px at the default setting. */
@supports (-webkit-touch-callout: none) {
  .layer {
    font: -apple-system-body;
  }
}

.layer > * {
  position: absolute;
  font-family: -apple-system, Inter, system-ui, sans-serif;
  font-size: min(1em, 28px);
  line-height: 1.35;
  pointer-events: auto;
}

/* Learners need looped letters, and stacked marks need the line height. */
[lang='th'] {
  font-family: Thonburi, Sarabun, Loma, sans-serif;
  line-height: 1.5;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.selection-button {
  min-height: 44px;
  padding: 0 20px;
  border-radius: 99px;
  background: var(--accent);
  box-shadow: 0 4px 14px #3a168066;
  color: var(--textOnAccent);
  font-weight: 700;
  animation: fade-in 0.15s;
}

.selection-button [lang='th'] {
  font-size: 1.12em;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
