/* Stand-ins for the iOS status bar, navigation bar and sheet. */
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 20;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 52px;
  padding: 0 28px 0 44px;
  font-size: 16px;
  font-weight: 600;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.header {
  --scroll-top: 0;
  position: relative;
  padding-top: 48px;
  color: var(--text);

  .bar {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    gap: 8px;
    height: 48px;
    padding: 0 16px;
  }

  h1 {
    grid-column: 2;
    margin: 0;
    overflow: hidden;
    font-size: 17px;
    font-weight: 600;
    white-space: nowrap;
    text-overflow: ellipsis;
  }

  .item {
    justify-self: start;
    width: max-content;
    border-radius: 22px;
    background: var(--card);
    box-shadow: 0 1px 8px #1b162612;
  }

  .custom {
    padding: 12px;
  }

  .trailing {
    grid-column: 3;
    justify-self: end;
  }

  .extension {
    position: absolute;
    inset: 100% 0 auto;
    padding: 0 16px;
    background: var(--background);
  }

  .large-title {
    display: flex;
    align-items: flex-end;
    height: max(0px, 48px - var(--scroll-top) * 1px);
    padding-left: 2px;
    overflow: hidden;
    font-size: min(34px, 9vw);
    font-weight: 700;
    line-height: 48px;
    letter-spacing: -0.02em;
    white-space: nowrap;
  }

  .search {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 44px;
    margin: 4px 0 8px;
    padding: 0 14px;
    border-radius: 22px;
    background: var(--separator);
  }

  .search input {
    flex: 1;
    min-width: 0;
    border: 0;
    font-size: 17px;
    color: inherit;
    background: none;
  }

  .search input::placeholder {
    color: var(--secondaryText);
  }
}

.header[data-large='true'] h1 {
  opacity: calc((var(--scroll-top) - 30) / 12);
}

.header[data-sheet='true'] {
  padding-top: 64px;
  padding-bottom: 4px;

  /* The dimmed screen behind the sheet's rounded top edge. */
  &::before {
    content: '';
    position: fixed;
    inset: 54px 0 -60px;
    border-radius: 34px;
    box-shadow:
      0 0 0 1px light-dark(transparent, var(--separator)),
      0 0 0 80px light-dark(#17121f, black);
    pointer-events: none;
  }
}

/* iOS insets a scroll view by the bars that overlap it. */
div:has(> div > .header) [data-testid='scroll-view'] {
  scrollbar-width: none;
}

div:has(> div > .header[data-large='true']) [data-testid='scroll-view'] {
  padding: 48px 0 80px;
}

div:has(> div > .header .search):has(> div > .header) [data-testid='scroll-view'] {
  padding-top: 104px;
}

div:has(> div > .header[data-transparent='true']) [data-testid='scroll-view'] {
  margin-top: 54px;
  padding-top: 48px;
}
