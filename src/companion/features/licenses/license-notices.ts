export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** Metro evaluates a required module on first use, so launch does not parse the notices. */
export const loadLicenseNotices = (): LicenseNotice[] => require('../../../../build/licenses.json');

/** The libraries that CocoaPods installs, whose terms are in no npm package. */
export const NATIVE_LIBRARIES = [
  { name: 'Google ML Kit', url: 'https://developers.google.com/ml-kit/terms' },
  { name: 'MMKV', url: 'https://github.com/Tencent/MMKV/blob/master/LICENSE.TXT' },
];

/** Joins the lines of each paragraph, which a license file wraps for a wider screen. */
export function unwrapLines(text: string): string {
  return text
    .replace(/^[ \t]+|[ \t\r]+$/gm, '')
    .replace(/(?<=[^\n])\n(?![\n*-]|\d+\.|Copyright)/g, ' ');
}
