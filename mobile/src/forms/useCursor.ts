import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

interface Cursor {
  onSelectionChange: NonNullable<TextInputProps['onSelectionChange']>;
  /** Whether the edit that made this text left the cursor at its end. */
  isAtEndOf: (typed: string) => boolean;
}

/** Where an edit began and how much it put in, found by trimming what both texts share at each end. */
export function editBetween(previous: string, typed: string): { insertedLength: number; keptAfter: number } {
  const shortest = Math.min(typed.length, previous.length);
  let start = 0;
  while (start < shortest && typed[start] === previous[start]) start++;
  let keptAfter = 0;
  while (keptAfter < shortest - start && typed.at(-1 - keptAfter) === previous.at(-1 - keptAfter)) keptAfter++;
  return { insertedLength: typed.length - start - keptAfter, keptAfter };
}

/** Rewriting a field's text sends the cursor to the end, so a field may be rewritten only when it is there already. */
export function useCursor(text: string): Cursor {
  // The texts alone cannot say which zero of "000" was deleted.
  const isInside = useRef(false);
  return {
    onSelectionChange: ({ nativeEvent }) => {
      isInside.current = nativeEvent.selection.end < text.length;
    },
    isAtEndOf(typed) {
      const { insertedLength, keptAfter } = editBetween(text, typed);
      // A paste over the whole text may end as the old text did.
      return !isInside.current && (keptAfter === 0 || insertedLength > 1);
    },
  };
}
