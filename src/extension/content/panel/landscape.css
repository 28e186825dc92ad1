/* A phone in landscape: lines are twice as long, and height is scarce. */
@container (min-width: 560px) and (max-height: 480px) {
  .translation {
    --text-height: calc(var(--wide-line-count) * 1.5em);
    padding-block: 8px;
  }

  .header {
    padding-block: 2px 0;
  }

  .footer {
    padding-block: 4px max(4px, env(safe-area-inset-bottom));
  }

  .command {
    min-height: 44px;
  }

  .actions {
    flex: none;
  }

  .notice {
    padding-block: 6px;
  }

  .pronunciation {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    align-items: center;
    gap: 12px;
  }

  .headword {
    margin: 0;
  }
}
