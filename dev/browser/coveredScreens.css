/*
 * The web stack hides a covered screen with `display: none`. Its FlashList then measures rows of no
 * height and mounts all of them. A covered screen keeps its layout here, as it does on a phone.
 */
[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
