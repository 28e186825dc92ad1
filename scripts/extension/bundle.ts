import fs from 'node:fs';
import path from 'node:path';

import * as esbuild from 'esbuild';

import { LANGUAGES } from '../../src/engine/language';
import { BUILT_DICTIONARY_DIRECTORY, ROOT_DIRECTORY } from '../paths';

export const EXTENSION_DIRECTORY = path.join(ROOT_DIRECTORY, 'targets/SafariExtension/assets');

const TARGET = 'safari17.2';

/** A style sheet is imported as its minified text, for the panel's shadow root. */
const cssTextPlugin: esbuild.Plugin = {
  name: 'css-text',
  setup(build) {
    build.onLoad({ filter: /\.css$/ }, async (file) => {
      const source = fs.readFileSync(file.path, 'utf8');
      const css = await esbuild.transform(source, { loader: 'css', minify: true, target: TARGET });
      return { contents: css.code, loader: 'text' };
    });
  },
};

/** Empties `outputDirectory`, then writes a script for each entry point and the dictionary. */
export async function writeBundle(entryPoints: Record<string, string>, outputDirectory: string) {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  await esbuild.build({
    entryPoints,
    absWorkingDir: ROOT_DIRECTORY,
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'iife',
    target: TARGET,
    plugins: [cssTextPlugin],
  });
  for (const name of ['lexicon', ...LANGUAGES.map((language) => `glossary-${language}`)]) {
    fs.cpSync(
      path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.bin`),
      path.join(outputDirectory, 'dictionary', `${name}.bin`),
    );
  }
}
