// Renders every icon from icon.svg: npx tsx assets/render-icons.ts <path to Chromium>
import fs from 'node:fs/promises';
import path from 'node:path';

import { chromium } from 'playwright-core';

const ROUNDED_STYLE = '#tile { rx: 230px }';
/** Safari tints a toolbar icon that has one color, so it has no tile and fills its canvas. */
const TOOLBAR_STYLE = '#tile { display: none } #letters { stroke: #000 } svg { scale: 1.3 }';

const ICONS = [
  { file: 'icon.png', size: 1024, style: '' },
  { file: 'splash-icon.png', size: 512, style: ROUNDED_STYLE },
  ...[48, 96, 128, 256, 512].map((size) => ({
    file: `../src/extension/icons/icon-${size}.png`,
    size,
    style: ROUNDED_STYLE,
  })),
  { file: '../src/extension/icons/toolbar-48.png', size: 48, style: TOOLBAR_STYLE },
];

async function renderIcons(executablePath: string | undefined) {
  const svg = await fs.readFile(path.join(__dirname, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { file, size, style } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } ${style}</style>${svg}`);
    // The App Store rejects an app icon that has an alpha channel.
    await page.screenshot({ path: path.join(__dirname, file), omitBackground: style !== '' });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
