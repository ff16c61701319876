import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { CountDot, Text, Touchable } from '@/ui';
import { useCounts } from '../overview/useOverview';

const TAB_VIEWS = ['all', 'incoming', 'waiting', 'hidden'] as const;
export type TabView = (typeof TAB_VIEWS)[number];

export function ViewTabs({ view, onChange }: { view: TabView; onChange: (view: TabView) => void }): ReactNode {
  const counts = useCounts();
  return (
    <View className="mb-2 border-b border-hairline">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-2"
      >
        {TAB_VIEWS.map((name) => (
          <ViewTab
            key={name}
            name={name}
            isOpen={name === view}
            count={name === 'all' ? 0 : (counts?.[name] ?? 0)}
            onOpen={onChange}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface ViewTabProps {
  name: TabView;
  isOpen: boolean;
  count: number;
  onOpen: (view: TabView) => void;
}

function ViewTab({ name, isOpen, count, onOpen }: ViewTabProps): ReactNode {
  const t = useTranslate();
  const label = t(`matches.views.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      aria-label={count > 0 ? t('matches.viewWithCount', { label, count }) : label}
      onPress={() => onOpen(name)}
      className={`grow flex-row items-center justify-center gap-1.5 border-b-2 px-2 ${isOpen ? 'border-action' : 'border-transparent'}`}
    >
      <TabLabel label={label} isOpen={isOpen} />
      {name === 'incoming' && <CountDot count={count} />}
    </Touchable>
  );
}

function TabLabel({ label, isOpen }: { label: string; isOpen: boolean }): ReactNode {
  return (
    <Text size="label" weight={isOpen ? 'semibold' : 'medium'} colour={isOpen ? 'action-ink' : 'second'}>
      {label}
    </Text>
  );
}
