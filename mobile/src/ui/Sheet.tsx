import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Box } from './elements';
import { Text } from './Text';
import { useModalKeys } from './useModalKeys';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own parts announce themselves as sliders, so these replace them.
const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);
const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} className="rounded-t-xl bg-card" />
);
// Padding, because the library leaves a margin out of the sheet's height and then overshoots the bottom edge.
const Handle = (): ReactNode => (
  <Box className="items-center py-2">
    <Box className="h-1 w-10 rounded-full bg-outline" />
  </Box>
);

/**
 * Open while it is mounted. Its children are drawn at the app's root, where `useUser` and route parameters are out
 * of reach: pass what they need as props. Keep text fields out, because the keyboard covers them on Android.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => sheet.current?.present(), []);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      topInset={insets.top + 24}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <Panel title={title} onClose={() => sheet.current?.dismiss()}>
          {children}
        </Panel>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Panel({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const panel = useRef<View>(null);
  useModalKeys(panel, onClose);
  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="gap-4 px-4 web:outline-none"
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      <Box className="flex-row items-center">
        <Text size="title" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Box>
      {children}
    </View>
  );
}
