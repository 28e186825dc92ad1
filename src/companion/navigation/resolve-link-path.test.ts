import { resolveLinkPath } from './resolve-link-path';

test.each([
  ['thaireader:///', '/setup'],
  ['thaireader://expo-development-client/?url=x', '/setup'],
  ['thaireader://upgrade', '/upgrade'],
  ['thaireader:///phrases/', '/phrases'],
  ['thaireader://phrases?screen=settings', '/phrases'],
  ['thaireader://link?data=a-B_9', '/link?data=a-B_9'],
  ['thaireader://link?data=%E0%A4%A', '/invalid-link'],
  ['thaireader://link', '/invalid-link'],
  ['thaireader://explanation?sessionId=1', '/invalid-link'],
  ['thaireader://_sitemap', '/invalid-link'],
])('%s opens %s', (url, expectedPath) => {
  expect(resolveLinkPath(url)).toBe(expectedPath);
});
