import fs from 'node:fs';

import { LANGUAGES } from '../../src/engine/language';
import { readText, resolvePath, runCommand } from './project-copy';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

let bundle;
let sources;

beforeAll(() => {
  runCommand('expo', 'export', '--platform', 'ios', '--source-maps');
  const bundlePath = `dist/${JSON.parse(readText('dist/metadata.json')).fileMetadata.ios.bundle}`;
  bundle = fs.readFileSync(resolvePath(bundlePath));
  sources = JSON.parse(readText(`${bundlePath}.map`)).sources;
});

test('the bundle is Hermes bytecode', () => {
  expect(bundle.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
});

test('the bundle has the production entry, the routes and the native modules', () => {
  expect(sources).toEqual(
    expect.arrayContaining([
      '/index.ts',
      '/src/app/_layout.tsx',
      '/modules/native-services/index.ts',
    ]),
  );
});

test('the bundle has nothing from dev/, test/, scripts/ or a unit test', () => {
  const pattern = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;
  expect(sources.filter((source) => pattern.test(source))).toEqual([]);
});

test.each(['lexicon', ...LANGUAGES.map((language) => `glossary-${language}`)])(
  'the bundle has the dictionary file %s',
  (name) => {
    const { entries, glosses } = JSON.parse(readText(`build/dictionary/${name}.json`));
    const table = entries ?? glosses;
    const samples = [table[0], table[Math.floor(table.length / 2)], table.at(-1)];
    expect(samples.filter((sample) => !bundle.includes(sample))).toEqual([]);
  },
);
