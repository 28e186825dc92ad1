/* Gives the web versions of the native controls their iOS appearance. */
[dir='auto']:not([style*='Material']),
[dir='ltr']:not([style*='Material']),
input,
textarea {
  font-family: var(--font) !important;
}

:is(input, textarea):focus {
  outline: 0;
}

textarea {
  field-sizing: content;
  caret-color: var(--accent);
}

[role='tablist'] {
  top: auto !important;
  bottom: 20px;
  width: min(100vw - 32px, 440px);
  max-width: none !important;
  height: 62px !important;
  padding: 4px !important;
  overflow: hidden !important;
  border-radius: 31px !important;
  background: color-mix(in srgb, var(--card) 90%, transparent) !important;
  backdrop-filter: blur(16px);
  box-shadow:
    0 0 0 0.5px var(--separator),
    0 6px 24px #1b162626;
}

/* Content fades out under the tab bar. */
[role='tabpanel']::after {
  content: '';
  position: fixed;
  inset: auto 0 0;
  height: 84px;
  background: linear-gradient(transparent, var(--background) 75%);
  pointer-events: none;
}

[role='tablist'] [role='tab'] {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 0 4px;
  border-radius: 27px;
  color: var(--secondaryText);

  &[data-state='active'] {
    color: var(--accent);
    background: var(--accentBackground);
  }

  span {
    font: 600 min(11px, 3vw) / 14px var(--font) !important;
    letter-spacing: -0.02em;
    color: inherit !important;
  }

  &::before {
    content: '';
    width: 24px;
    height: 24px;
    background: currentColor;
    mask: var(--symbol) center / contain;
  }

  &:nth-child(1) {
    --symbol: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linejoin='round'><circle cx='12' cy='12' r='9.5'/><path d='M16.5 7.5l-2.7 6.3-6.3 2.7 2.7-6.3z'/></svg>");
  }

  &:nth-child(2) {
    --symbol: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linejoin='round'><path d='M5.5 21V5.5Q5.5 3 8 3h8q2.5 0 2.5 2.5V21L12 16z'/></svg>");
  }

  &:nth-child(3) {
    --symbol: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round'><circle cx='12' cy='12' r='9.5'/><path d='M9.2 9.6C9.4 6.4 14.8 6.4 14.8 9.6c0 2-2.8 2-2.8 4.1M12 16.7v.1'/></svg>");
  }

  &:nth-child(4) {
    --symbol: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8'><circle cx='12' cy='12' r='2.8'/><circle cx='12' cy='12' r='7.3'/><circle cx='12' cy='12' r='9' stroke-width='3' pathLength='16' stroke-dasharray='1' stroke-dashoffset='.5'/></svg>");
  }
}

[data-testid='undo-bar'] {
  margin-bottom: 82px;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  border-radius: 16px;
  background: #78768052;
  transition: background 0.2s;

  > div {
    display: none;
  }

  &::before {
    content: '';
    width: 27px;
    height: 27px;
    margin: 2px;
    border-radius: 50%;
    background: white;
    box-shadow: 0 2px 5px #0003;
    transition: translate 0.2s;
  }

  &:has(:checked) {
    background: var(--accent);
  }

  &:has(:checked)::before {
    translate: 20px;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--text);
  }
}
