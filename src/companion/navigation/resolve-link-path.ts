import { LINKED_SCREENS } from '../../core/app-links/urls';

/** The first segment of the URL with which the app, or its development build, is launched. */
const LAUNCH_SEGMENTS = ['', 'expo-development-client'];
/** No route has this path, so it opens +not-found. */
const INVALID_LINK_PATH = '/invalid-link';

/** Maps a URL from outside the app to a route. Any page can open one, so it is an allowlist. */
export function resolveLinkPath(url: string): string {
  const [, segment = '', rest = ''] = /^(?:[\w+.-]+:)?\/*([^/?#]*)(.*)/s.exec(url) ?? [];
  if (LAUNCH_SEGMENTS.includes(segment)) return '/setup';
  if (LINKED_SCREENS.some((screen) => screen === segment)) return `/${segment}`;
  const data = segment === 'link' && /^\/?\?data=([\w-]+)$/.exec(rest)?.[1];
  return data ? `/link?data=${data}` : INVALID_LINK_PATH;
}
