import fs from 'node:fs';

import { LANGUAGES } from '../../src/engine/language';
import { readText, resolvePath, runCommand } from './project-copy';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

let assets;
let bundle;
let sources;

beforeAll(() => {
  runCommand('expo', 'export', '--platform', 'ios', '--source-maps');
  const metadata = JSON.parse(readText('dist/metadata.json')).fileMetadata.ios;
  const bundlePath = `dist/${metadata.bundle}`;
  assets = metadata.assets;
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
  'the export has the dictionary file %s',
  (name) => {
    const expectedBytes = fs.readFileSync(resolvePath(`build/dictionary/${name}.bin`));
    const assetFiles = assets.map(({ path }) => fs.readFileSync(resolvePath(`dist/${path}`)));
    expect(assetFiles.some((bytes) => bytes.equals(expectedBytes))).toBe(true);
  },
);
