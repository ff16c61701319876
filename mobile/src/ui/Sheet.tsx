import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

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
const Handle = (): ReactNode => <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />;

/**
 * Open while it is mounted. Its children are drawn at the app's root, where `useUser` and route parameters are out
 * of reach: pass what they need as props. Keep text fields out, because the keyboard covers them on Android.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => {
    sheet.current?.present();
    if (Platform.OS !== 'android') return undefined;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => backButton.remove();
  }, []);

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
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center">
            <Text size="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={() => sheet.current?.dismiss()} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
