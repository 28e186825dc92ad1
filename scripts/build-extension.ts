import fs from 'node:fs';
import path from 'node:path';

import { version } from '../package.json';
import { getInterfaceLabels } from '../src/core/i18n/labels';
import { type Language, LANGUAGES } from '../src/engine/language';
import manifest from '../src/extension/manifest.json';
import { EXTENSION_DIRECTORY, writeBundle } from './extension/bundle';
import { ROOT_DIRECTORY } from './paths';

function writeJsonFile(relativePath: string, content: unknown): void {
  const filePath = path.join(EXTENSION_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(content, null, 2));
}

function createMessages(language: Language) {
  const labels = { ...getInterfaceLabels(language), languageCode: language };
  return Object.fromEntries(Object.entries(labels).map(([key, message]) => [key, { message }]));
}

async function buildExtension(): Promise<void> {
  await writeBundle(
    { content: 'src/extension/content/index.ts', background: 'src/extension/background/index.ts' },
    EXTENSION_DIRECTORY,
  );
  writeJsonFile('manifest.json', { ...manifest, version });
  for (const language of LANGUAGES) {
    writeJsonFile(`_locales/${language}/messages.json`, createMessages(language));
  }
  fs.cpSync(
    path.join(ROOT_DIRECTORY, 'src/extension/icons'),
    path.join(EXTENSION_DIRECTORY, 'icons'),
    { recursive: true },
  );
}

void buildExtension();
