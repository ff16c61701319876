@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * What lies underneath, as on a phone: laid out, but neither drawn nor focusable. In a browser, a stack would hide it
 * with `display: none`, where a list measures every row as zero and loses its place, and tabs would leave it focusable.
 */
.covered,
[aria-hidden='true']:has(.screen) {
  display: flex !important;
  z-index: -1;
  content-visibility: hidden;
}

/* A control that takes the keyboard's focus scrolls out from under the dock. */
.screen :focus-visible {
  scroll-margin-bottom: 96px;
}
