import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const TAB_STOPS = 'button:enabled, [tabindex="0"]';

/** Moves focus into a panel, keeps Tab inside it, closes it on Escape, and then gives focus back. */
export function useModalKeys(panelRef: RefObject<View | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const panel = panelRef.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;

    const onKeyDown = (event: KeyboardEvent): void => {
      const focused = document.activeElement as HTMLElement;
      // A dialog that is open over the panel has the keys.
      if ((focused.closest('[aria-modal="true"]') ?? panel) !== panel) return;
      if (event.key === 'Escape') close();
      if (event.key !== 'Tab') return;
      event.preventDefault();
      const stops = [...panel.querySelectorAll<HTMLElement>(TAB_STOPS)];
      const at = stops.indexOf(focused);
      stops.at(event.shiftKey ? Math.max(at, 0) - 1 : (at + 1) % stops.length)?.focus();
    };

    // The panel starts below the window, and scrolling to it would leave the page shifted.
    panel.focus({ preventScroll: true });
    document.addEventListener('keydown', onKeyDown);
    return () => {
      document.removeEventListener('keydown', onKeyDown);
      opener?.focus({ preventScroll: true });
    };
  }, [panelRef]);
}
