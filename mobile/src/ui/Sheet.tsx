import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { SPRINGS } from '@/theme';
import { useAnnouncement } from './announce';
import { Bar } from './Bar';
import { IconButton } from './Button';
import { useCoverScreens } from './SheetHost';
import { Text } from './Text';
import { useModalKeys } from './useModalKeys';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own parts announce themselves as sliders, so these replace them.
const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} opacity={0.5} appearsOnIndex={0} disappearsOnIndex={-1} />
);
const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} className="rounded-t-xl bg-card" />
);
// Padding, because the library leaves a margin out of the sheet's height and then overshoots the bottom edge.
const Handle = (): ReactNode => (
  <View className="items-center py-2">
    <View className="h-1 w-10 rounded-full bg-outline" />
  </View>
);

/**
 * Open while it is mounted. Its children are drawn at the app's root, where `useUser` and route parameters are out
 * of reach: pass what they need as props. Keep text fields out, because the keyboard covers them on Android.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const navigation = useNavigation();
  useCoverScreens();

  useEffect(() => {
    // The sheet would open behind it.
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);
  // A toast can open another screen, over which this one's actions must not stay.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      animationConfigs={SPRINGS.large}
      topInset={insets.top + 24}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Panel title={title} footer={footer} onClose={() => sheet.current?.dismiss()}>
        {children}
      </Panel>
    </BottomSheetModal>
  );
}

function Panel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const t = useTranslate();
  const homeBar = useSafeAreaInsets().bottom;
  const panel = useRef<View>(null);
  // The library sizes the sheet by what scrolls, so the footer lies over room that is left for it there.
  const [footerHeight, setFooterHeight] = useState(0);
  const covered = footer ? footerHeight : homeBar;
  useModalKeys(panel, onClose);
  useAnnouncement(title);
  return (
    <View ref={panel} role="dialog" aria-modal aria-label={title} tabIndex={-1} className="flex-1 web:outline-none">
      <BottomSheetScrollView style={keepFocusAbove(covered)}>
        <View className="gap-4 px-4" style={{ paddingBottom: covered + 16 }}>
          <Bar className="flex-row items-center">
            <Text size="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Bar>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <Bar
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          className="absolute inset-x-0 bottom-0 border-t border-hairline bg-card px-4 pt-3"
          style={{ paddingBottom: homeBar + 12 }}
        >
          {footer}
        </Bar>
      ) : null}
    </View>
  );
}

/** Has a browser scroll a control that gets the keyboard's focus out from under the footer. */
function keepFocusAbove(height: number): object | undefined {
  return Platform.OS === 'web' ? { scrollPaddingBottom: height } : undefined;
}
