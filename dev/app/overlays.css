/* Stand-ins for the iOS alert and share sheet. */
dialog:is(.alert, .share-sheet) {
  box-sizing: border-box;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 32px;
  outline: 0;
  color: var(--text);
  background: light-dark(#fcfbfe, #2a2536);
  box-shadow: 0 16px 60px #0005;

  &::backdrop {
    background: #0005;
  }

  h2 {
    margin: 0 10px 6px;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    margin: 0 10px 18px;
    font-size: 15px;
    line-height: 1.35;
    color: var(--secondaryText);
  }

  pre {
    max-height: 220px;
    margin: 0 0 16px;
    padding: 14px;
    overflow: auto;
    border-radius: 16px;
    font: 15px/1.6 var(--font);
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    background: var(--background);
  }

  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  footer > * {
    flex: 1 0 0;
    padding: 14px;
    border: 0;
    border-radius: 24px;
    font: 500 17px/20px var(--font);
    text-align: center;
    text-decoration: none;
    white-space: nowrap;
    color: inherit;
    background: #7876802a;
    cursor: pointer;
  }

  footer > .preferred {
    color: var(--textOnAccent);
    background: var(--accent);
  }

  footer > .destructive {
    color: var(--destructive);
  }
}

dialog.alert {
  width: 300px;
}

dialog.share-sheet {
  width: calc(100% - 16px);
  max-width: 480px;
  margin-bottom: 8px;
}
