@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * The router hides a screen that is behind another with `display: none`. Its list would then measure every row as
 * zero, lose its place and lay itself out afresh on the way back. This hides it as thoroughly and keeps its layout.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    opacity: 0;
    z-index: -1 !important;
  }
}

/* The router leaves the other tabs beneath the open one, where the keyboard could still reach them. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
