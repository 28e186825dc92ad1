import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { EXTENSION_DIRECTORY } from '../../scripts/extension/bundle';

const readFile = (name) => fs.readFileSync(path.join(EXTENSION_DIRECTORY, name), 'utf8');

test('the content script is under 16 KB gzipped', () => {
  expect(gzipSync(readFile('content.js')).length).toBeLessThan(16_000);
});

test('the manifest requests only native messaging and storage', () => {
  const { permissions, host_permissions, web_accessible_resources } = JSON.parse(
    readFile('manifest.json'),
  );
  expect(permissions).toEqual(['nativeMessaging', 'storage']);
  expect([host_permissions, web_accessible_resources]).toEqual([undefined, undefined]);
});
