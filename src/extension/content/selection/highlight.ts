import { THEMES } from '../../../core/theme';

const HIGHLIGHT_NAME = 'thai-reader';
/** A translucent accent, which reads on light and dark pages. */
const HIGHLIGHT_COLOR = `${THEMES.dark.colors.accent}66`;

/** Marks `ranges` without changing the page's DOM, until `signal` aborts. */
export function highlightRanges(ranges: Range[], signal: AbortSignal): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`::highlight(${HIGHLIGHT_NAME}){background-color:${HIGHLIGHT_COLOR}}`);
  const roots = new Set(ranges.map((range) => range.startContainer.getRootNode() as Document));
  const styledRoots = [...roots].filter((root) => root.isConnected);
  for (const root of styledRoots)
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, styleSheet];
  CSS.highlights.set(HIGHLIGHT_NAME, new Highlight(...ranges));

  signal.addEventListener('abort', () => {
    CSS.highlights.delete(HIGHLIGHT_NAME);
    for (const root of styledRoots) {
      root.adoptedStyleSheets = root.adoptedStyleSheets.filter((sheet) => sheet !== styleSheet);
    }
  });
}
