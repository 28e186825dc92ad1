import { type Theme, THEMES } from '../../../core/theme';
import contentCss from '../panel/content.css';
import landscapeCss from '../panel/landscape.css';
import panelCss from '../panel/panel.css';
import overlayCss from './overlay.css';

function createThemeRule({ colors, toneColors }: Theme): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}:${color}`);
  const toneRules = Object.entries(toneColors).map(
    ([tone, color]) => `.tone-${tone}{color:${color}}`,
  );
  return `.layer{${variables.join(';')}}${toneRules.join('')}`;
}

let styleSheet: CSSStyleSheet | undefined;

/** Unlike a style element, a constructed sheet is outside the page's Content Security Policy. */
export function getStyleSheet(): CSSStyleSheet {
  if (!styleSheet) {
    const darkRule = `@media (prefers-color-scheme:dark){${createThemeRule(THEMES.dark)}}`;
    styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(
      createThemeRule(THEMES.light) + darkRule + overlayCss + panelCss + contentCss + landscapeCss,
    );
  }
  return styleSheet;
}
