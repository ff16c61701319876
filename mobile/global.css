@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's defaults, for the plain elements of src/ui/elements.web.tsx. */
@layer base {
  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    position: relative;
    z-index: 0;
  }

  .words {
    position: relative;
    line-height: normal;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .one-line,
  .few-lines {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  .one-line {
    white-space: nowrap;
  }

  .few-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }
}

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
