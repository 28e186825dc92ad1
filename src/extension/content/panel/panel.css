/* The panel's frame and controls. Sizes in em follow Dynamic Type; 1em is 17px by default. */
.panel {
  display: flex;
  flex-direction: column;
  max-height: var(--max-height);
  background: var(--background);
  box-shadow:
    0 0 0 1px var(--separator),
    0 -4px 36px #1b162640;
  outline: 0;
  overflow-wrap: anywhere;
}

[data-kind='sheet'] {
  inset: auto 0 0;
  max-width: 680px;
  margin: 0 auto;
  border-radius: 26px 26px 0 0;
  animation: slide-in 0.3s cubic-bezier(0.2, 0.9, 0.3, 1);
  transition: translate 0.2s;
}

[data-kind='popover'] {
  border-radius: 22px;
  animation: fade-in 0.15s;
}

[data-kind='sheet'].expanded {
  height: 100%;
}

[data-kind='sheet']:is(.expanded, .dragging) {
  max-height: calc(100% - max(8px, env(safe-area-inset-top)));
  transition: none;
}

@keyframes slide-in {
  from {
    translate: 0 100%;
  }
}

.grabber {
  position: absolute;
  top: -20px;
  left: calc(50% - 44px);
  z-index: 1;
  width: 88px;
  height: 44px;
  padding: 27px 26px 12px;
  touch-action: none;
}

.grabber::before {
  content: '';
  display: block;
  height: 5px;
  border-radius: 3px;
  background: var(--secondaryText);
  opacity: 0.4;
}

[data-kind='popover'] .grabber {
  display: none;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  padding: 10px 10px 2px 18px;
  touch-action: none;
}

.header button {
  touch-action: none;
}

.title {
  display: flex;
  align-items: center;
  gap: 7px;
  min-height: 44px;
  margin-right: auto;
  color: var(--accent);
  font-size: min(0.85em, 5cqw);
  line-height: 1.2;
  font-weight: 600;
}

.translation-title {
  display: contents;
}

.translation-hidden .translation-title,
.header:not(.translation-hidden) .panel-title {
  display: none;
}

.back {
  gap: 2px;
  margin-left: -6px;
  padding-right: 12px;
  font-size: min(1em, 7cqw);
}

svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon {
  width: 1.25em;
  height: 1.25em;
  stroke-width: 1.9;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 5px solid transparent;
  border-radius: 50%;
  background: var(--card) padding-box;
  color: var(--secondaryText);
  font-size: 15px;
}

/* The word page lies over the sentence page, and the taller one sets the height. */
.pages {
  display: grid;
  flex: auto;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-height: 0;
}

.page {
  position: relative;
  grid-area: 1 / 1;
  padding: 2px 16px 14px;
  overflow: hidden auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.page[inert] {
  visibility: hidden;
}

.word-page {
  animation: fade-in 0.2s;
}

.footer {
  display: flex;
  flex: none;
  gap: 8px;
  padding: 10px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--separator);
}

.command,
.action {
  border-radius: 99px;
  background: var(--accentBackground);
  color: var(--accent);
  font-weight: 600;
  text-align: center;
}

.command {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 4px 10px;
  font-size: min(0.91em, 1.2cqw + 0.62em);
  line-height: 1.15;
}

.primary {
  background: var(--accent);
  color: var(--textOnAccent);
}

/* On a narrow screen, a long label takes the room that the other one leaves. */
@container (max-width: 380px) {
  .command {
    flex: auto;
  }
}

.command[aria-disabled='true'] {
  cursor: default;
  opacity: 0.55;
}

.command.saved {
  background: var(--card);
  color: var(--success);
  opacity: 1;
}

.actions {
  display: flex;
  flex: 100%;
  flex-wrap: wrap;
  gap: 10px 8px;
}

.action {
  position: relative;
  flex: none;
  max-width: 100%;
  min-height: 34px;
  padding: 4px 14px;
  font-size: 0.82em;
}

/* Extends the touch target to 44 points. */
.action::after {
  content: '';
  position: absolute;
  inset: -5px 0;
}

.notices {
  flex: none;
  padding: 0 16px;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 8px 0;
  padding: 11px 14px;
  border-radius: 16px;
  background: var(--warningBackground);
  color: var(--warningText);
}

.notice > :is(p, span) {
  font-size: 0.85em;
}

.notice > p {
  flex: 1 10em;
  font-weight: 600;
}

.notice .action:not(.primary) {
  background: var(--card);
}

.spinner {
  flex: none;
  width: 16px;
  height: 16px;
  border: 2px solid var(--separator);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
