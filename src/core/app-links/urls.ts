export const URL_SCHEME = 'thaireader';

/** The screens that a link without a payload opens. Each is also the link's path. */
export const LINKED_SCREENS = ['upgrade', 'phrases', 'setup'] as const;

export type LinkedScreen = (typeof LINKED_SCREENS)[number];

export function createScreenUrl(screen: LinkedScreen): string {
  return `${URL_SCHEME}://${screen}`;
}

export function createEncryptedUrl(data: string): string {
  return `${URL_SCHEME}://link?data=${data}`;
}
