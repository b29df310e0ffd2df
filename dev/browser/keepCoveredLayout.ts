/**
 * The web stack hides a covered screen with `display: none`. Its FlashList then measures rows of no
 * height and mounts all of them. With this rule a covered screen keeps its layout, as on a phone.
 */
export function keepCoveredLayout(): void {
  // With `--no-dev`, Metro does not load an imported CSS file.
  const style = document.createElement('style');
  style.textContent = `[inert][style*='display: none'] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
