import { THEMES } from '../src/core/theme';

const { light, dark } = THEMES;

const DECLARATIONS = (Object.keys(light.colors) as (keyof typeof light.colors)[])
  .map((name) => `--${name}: light-dark(${light.colors[name]}, ${dark.colors[name]});`)
  .join('');

/** Exposes the theme's colors to the preview's style sheets. */
export const ThemeVariables = () => <style>{`:root { ${DECLARATIONS} }`}</style>;
