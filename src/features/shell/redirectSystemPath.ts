/**
 * Discards the path of a link from another app or a web page. The app publishes no links, and a
 * route can write as soon as it opens, as `/add-stop` does. Null keeps the current screen.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
