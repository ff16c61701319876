import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { goBack, useIsOnline } from '@/lib';
import { Bar } from './Bar';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { ScrollingBody } from './ScrollingBody';
import { Text } from './Text';
import { useToastPosition } from './toastPosition';
import { useDockHeight } from './useDockHeight';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Where Back leads when nothing is behind this screen, or false for no Back. */
  back?: Href | false;
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** A tab has no Back, and its content scrolls beneath the dock. */
  isTab?: boolean;
  /** False when the content scrolls itself, as a list does. It then gets no padding. */
  scrolls?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Keeps room above the keyboard for suggestions that open below a field. */
  hasSuggestions?: boolean;
  /** Stays under the header, above content whose newest part is at the bottom. Toasts then hang below it. */
  pinned?: ReactNode;
  children: ReactNode;
}

const FILL = { flex: 1 };
// Room for a field's error between the caret and the footer.
const CARET_CLEARANCE = 48;
const TWO_SUGGESTIONS = 110;

export function Screen({
  isTab = false,
  scrolls = true,
  footer,
  hasSuggestions = false,
  pinned,
  children,
  back = isTab ? false : '/',
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const homeBar = isTab ? 0 : insets.bottom;
  const dockHeight = useDockHeight();
  const { onScreenLayout, onHeaderLayout, onFooterLayout } = useToastPosition(pinned !== undefined);
  const footerBar = (
    <Bar onLayout={onFooterLayout}>
      {footer ? (
        <View className="gap-2 border-t border-hairline bg-card px-4 pt-3" style={{ paddingBottom: homeBar + 12 }}>
          {footer}
        </View>
      ) : null}
    </Bar>
  );

  return (
    <View onLayout={onScreenLayout} className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <Bar onLayout={onHeaderLayout}>
        <Header back={back} {...header} />
        <OfflineStrip />
        {pinned}
      </Bar>
      {scrolls ? (
        <ScrollingBody
          footer={footerBar}
          homeBar={homeBar}
          clearance={CARET_CLEARANCE + (hasSuggestions ? TWO_SUGGESTIONS : 0)}
          paddingBottom={24 + (footer ? 0 : homeBar + dockHeight)}
        >
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={FILL}>
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : homeBar }}>
            {children}
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

function Header({ title, subtitle, back, actions }: HeaderProps): ReactNode {
  const t = useTranslate();
  if (!title && !back) return null;
  return (
    <View className={`min-h-14 flex-row items-center gap-1 py-2 pr-2 ${back ? 'pl-1' : 'pl-4'}`}>
      {back && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(back)} />}
      <View className="flex-1">
        {title && (
          <Text size="title" role="heading" aria-level={1}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text size="note" colour="second">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

export function OfflineStrip(): ReactNode {
  const t = useTranslate();
  if (useIsOnline()) return null;
  return (
    <Bar role="status" className="mb-2 flex-row items-center justify-center gap-2 bg-caution-tint px-4 py-1.5">
      <Icon name="cloud-offline-outline" size={16} colour="caution" />
      <Text size="detail" weight="medium" colour="caution" className="shrink">
        {t('common.offline.strip')}
      </Text>
    </Bar>
  );
}
