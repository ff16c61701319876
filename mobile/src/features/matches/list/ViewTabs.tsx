import type { MatchCounts } from '@movematch/domain';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { CountDot, Text, Touchable } from '@/ui';

const TAB_VIEWS = ['all', 'incoming', 'waiting', 'hidden'] as const;
export type TabView = (typeof TAB_VIEWS)[number];

interface ViewTabsProps {
  view: TabView;
  counts: MatchCounts | undefined;
  onChange: (view: TabView) => void;
}

export const ViewTabs = memo(function ViewTabs({ view, counts, onChange }: ViewTabsProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="mb-2 border-b border-hairline">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-2"
      >
        {TAB_VIEWS.map((name) => {
          const isOpen = name === view;
          const label = t(`matches.views.${name}`);
          const count = name === 'all' ? 0 : (counts?.[name] ?? 0);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isOpen}
              aria-label={count > 0 ? t('matches.viewWithCount', { label, count }) : label}
              onPress={() => onChange(name)}
              className={`grow flex-row items-center justify-center gap-1.5 border-b-2 px-2 ${isOpen ? 'border-action' : 'border-transparent'}`}
            >
              <Text size="label" weight="semibold" colour={isOpen ? 'action-ink' : 'second'}>
                {label}
              </Text>
              {name === 'incoming' && <CountDot count={count} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
});
