import fs from 'node:fs';
import path from 'node:path';

import { writeBundle } from './extension/bundle';
import { ROOT_DIRECTORY } from './paths';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/article');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public/article');

async function buildArticle(): Promise<void> {
  await writeBundle({ extension: path.join(SOURCE_DIRECTORY, 'extension.ts') }, OUTPUT_DIRECTORY);
  for (const name of ['index.html', 'article.css']) {
    fs.copyFileSync(path.join(SOURCE_DIRECTORY, name), path.join(OUTPUT_DIRECTORY, name));
  }
}

void buildArticle();
