import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadTotal } from '@/features/chat';
import { useIncomingCount } from '@/features/matches';
import { useTranslate } from '@/i18n';
import { FLOATING_SHADOW, GUTTER } from '@/theme';
import { CountDot, Icon, Text, Touchable } from '@/ui';

const ICONS = {
  matches: 'home',
  chats: 'chatbubbles',
  team: 'people',
  profile: 'person',
  admin: 'shield-checkmark',
} as const;
type TabName = keyof typeof ICONS;

// Four labels have to share the width of a small phone, as in the system's own tab bars.
const LARGEST_LABEL_SCALE = 1.3;

/** Floats over the screens, which leave room for it at their ends through `useDockHeight`. */
export function Dock({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const counts: Partial<Record<TabName, number>> = { matches: useIncomingCount(), chats: useUnreadTotal() };

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 px-4"
      style={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
    >
      {state.routes.length > 1 && (
        <View
          role="tablist"
          style={FLOATING_SHADOW}
          className="min-h-[58px] flex-row rounded-full border border-hairline bg-card p-1"
        >
          {state.routes.map(({ key, name }, index) => (
            <DockTab
              key={key}
              name={name as TabName}
              isActive={index === state.index}
              count={counts[name as TabName] ?? 0}
              navigation={navigation}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface DockTabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  isActive: boolean;
  count: number;
}

function DockTab({ name, isActive, count, navigation }: DockTabProps): ReactNode {
  const t = useTranslate();
  const colour = isActive ? 'action-ink' : 'second';
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('common.tabs.withCount', { label, count }) : label}
      onPress={() => navigation.navigate(name)}
      className={`flex-auto items-center justify-center rounded-full px-1 ${isActive ? 'bg-action-tint' : ''}`}
    >
      <View>
        <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} colour={colour} />
        {/* The ring parts the count from a filled icon of the same colour. */}
        {count > 0 && (
          <View className="absolute -top-1.5 left-3.5 rounded-full bg-card p-0.5">
            <CountDot count={count} />
          </View>
        )}
      </View>
      <Text
        size="fine"
        weight="semibold"
        colour={colour}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        className="web:text-[length:min(0.75rem,4vw)] web:leading-tight"
      >
        {label}
      </Text>
    </Touchable>
  );
}
