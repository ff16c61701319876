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

@layer utilities {
  /* What lies underneath. With `display: none`, its list would measure every row as zero and lose its place. */
  .covered {
    z-index: -1;
    visibility: hidden;
  }

  /* The same, without restyling all that it holds each time. */
  @supports (content-visibility: hidden) {
    .covered {
      content-visibility: hidden;
      visibility: inherit;
    }
  }
}
