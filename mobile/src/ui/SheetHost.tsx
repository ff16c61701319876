import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { observable, useObserved } from '@/lib';
import { Box } from './elements';

const openSheets = observable(0);

/**
 * Shades the screens from the tap onwards, because the library takes several frames to show anything, and a second tap
 * would reach them. It also keeps a phone's screen reader out, which does not heed the sheet's `aria-modal`.
 */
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
      {isCovered && <Box testID="sheet-shade" className="absolute inset-0 bg-black/20" />}
    </View>
  );
}
