import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { observable, useObserved } from '@/lib';

const openSheets = observable(0);

/** Keeps a phone's screen reader out of the screens behind a sheet, since it does not heed `aria-modal`. */
export function useCoverScreens(): void {
  useLayoutEffect(() => {
    openSheets.set(openSheets.get() + 1);
    return () => openSheets.set(openSheets.get() - 1);
  }, []);
}

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <BottomSheetModalProvider>
      <Screens>{children}</Screens>
    </BottomSheetModalProvider>
  );
}

function Screens({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useObserved(openSheets) > 0;
  return (
    <View
      // Otherwise the view would exist only while covered, and the screens would move to a new parent each time.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
