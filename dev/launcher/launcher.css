.launcher {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 'header main' auto 'aside main' 1fr / 300px minmax(0, max-content);
  justify-content: center;
  column-gap: 36px;
  padding: 20px;
  overflow: auto;
  font-size: 14px;
  color: var(--text);
  background: light-dark(#e9e6f1, #0a090e);

  /* In a narrow window the frames come first, and the controls follow in columns. */
  @media (width < 1240px) {
    grid-template: 'header' max-content 'main' max-content 'aside' max-content / minmax(0, 846px);

    main {
      margin-bottom: 24px;
    }
  }

  header {
    grid-area: header;
  }

  aside {
    grid-area: aside;
    columns: 280px;
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0;
    font-size: 24px;
    letter-spacing: -0.02em;
  }

  p {
    line-height: 1.45;
    color: var(--secondaryText);
  }

  fieldset {
    break-inside: avoid;
    margin: 0 0 10px;
    padding: 10px 14px;
    border: 0;
    border-radius: 16px;
    background: var(--card);
  }

  legend {
    float: left;
    width: 100%;
    padding: 0 0 2px;
    font-size: 12px;
    font-weight: 600;
    color: var(--secondaryText);
  }

  label {
    display: flex;
    clear: both;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }

  input {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }

  select,
  button {
    padding: 6px 10px;
    border: 0;
    border-radius: 14px;
    font: 500 13px var(--font);
    color: var(--accent);
    background: var(--accentBackground);
    cursor: pointer;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    padding: 4px 0;
  }

  main {
    grid-area: main;
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 28px;
  }

  figure {
    margin: 0;
  }

  figcaption {
    padding-bottom: 8px;
    text-align: center;
  }

  a {
    font-weight: 600;
    text-decoration: none;
    color: var(--secondaryText);
  }

  iframe {
    display: block;
    max-width: calc(100vw - 56px);
    max-height: max(100vh - 84px, 560px);
    border: 8px solid light-dark(#15121b, #3a3547);
    border-radius: 52px;
    background: var(--background);
    box-shadow: 0 20px 50px #1b162630;
  }
}
