/** Matches no route, so it opens `UnknownLinkScreen`. */
const UNKNOWN_LINK_PATH = '/unknown-link';
const DEVELOPMENT_CLIENT_HOST = 'expo-development-client';

/**
 * Handles a link from another app or a web page. The app publishes no links, and a route can write
 * as soon as it opens, as `/add-stop` does, so every page is unknown. Null keeps the current screen.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  const [firstSegment] = link.path.replace(/^([\w+.-]+:)?\/*/, '').split(/[/?#]/);
  if (firstSegment && firstSegment !== DEVELOPMENT_CLIENT_HOST) return UNKNOWN_LINK_PATH;
  return link.initial ? '/' : null;
}
