import { matchRoutes, PROPERTY_TYPES, type MoveDirection, type PropertyType } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MustHavesPill, useMyMustHaves } from '../MustHaves';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { Button, Pill, Sheet, Text } from '@/ui';
import { counted } from '../wording';
import { countQuery, NO_FILTERS, type Filters } from './filters';

const LOWEST_SCORES = [undefined, 70, 80, 90];

interface FiltersSheetProps {
  applied: Filters;
  directions: MoveDirection[];
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

/** Edits a copy, so that closing it changes nothing. */
export function FiltersSheet({ applied, directions, onApply, onClose }: FiltersSheetProps): ReactNode {
  const t = useTranslate();
  const [draft, setDraft] = useState(applied);
  const total = useRead(matchRoutes.counts, { query: countQuery(draft) }).data?.total;
  const mustHaves = useMyMustHaves().map((feature) => t(`common.home.feature.${feature}`));

  const change = (part: Partial<Filters>): void => setDraft({ ...draft, ...part });
  const toggleType = (toggled: PropertyType): void =>
    change({ types: PROPERTY_TYPES.filter((type) => draft.types.includes(type) !== (type === toggled)) });
  const apply = (): void => {
    onApply(draft);
    onClose();
  };

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button kind="neutral" label={t('matches.filters.reset')} onPress={() => setDraft(NO_FILTERS)} className="grow" />
      <Button
        label={total === undefined ? t('matches.filters.apply') : t('matches.filters.applyCount', counted(total))}
        onPress={apply}
        className="grow-[3] basis-40"
      />
    </View>
  );

  return (
    <Sheet title={t('matches.filters.title')} onClose={onClose} footer={footer}>
      <PillGroup title={t('matches.filters.type')}>
        {PROPERTY_TYPES.map((type) => (
          <Pill
            key={type}
            label={t(`common.home.type.${type}`)}
            selected={draft.types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </PillGroup>
      {mustHaves.length > 0 && (
        <PillGroup
          title={t('matches.features.title')}
          help={t('matches.filters.mustHavesHelp', { list: mustHaves.join(', ') })}
        >
          <MustHavesPill isOn={draft.mustHaves} onChange={(isOn) => change({ mustHaves: isOn })} />
        </PillGroup>
      )}
      <PillGroup role="radiogroup" title={t('matches.filters.score')}>
        {LOWEST_SCORES.map((score) => (
          <Pill
            key={score ?? 'any'}
            role="radio"
            label={score ? t('matches.filters.scoreFrom', { score }) : t('matches.filters.anyScore')}
            selected={draft.minScore === score}
            onPress={() => change({ minScore: score })}
          />
        ))}
      </PillGroup>
      <PillGroup role="radiogroup" title={t('matches.filters.direction')}>
        {[undefined, ...directions].map((direction) => (
          <Pill
            key={direction ?? 'any'}
            role="radio"
            label={direction ? t(`matches.direction.${direction}`) : t('matches.filters.anyDirection')}
            selected={draft.direction === direction}
            onPress={() => change({ direction })}
          />
        ))}
      </PillGroup>
      <PillGroup title={t('matches.filters.more')} help={t('matches.filters.moreHelp')}>
        <AreaAndOrderPills filters={draft} onChange={change} />
      </PillGroup>
    </Sheet>
  );
}

export function AreaAndOrderPills({
  filters: { near, bestForMe },
  onChange,
}: {
  filters: Filters;
  onChange: (part: Partial<Filters>) => void;
}): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Pill label={t('matches.filters.near')} selected={near} onPress={() => onChange({ near: !near })} />
      <Pill
        label={t('matches.filters.bestForMe')}
        selected={bestForMe}
        onPress={() => onChange({ bestForMe: !bestForMe })}
      />
    </>
  );
}

interface PillGroupProps {
  title: string;
  help?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

function PillGroup({ title, help, role = 'group', children }: PillGroupProps): ReactNode {
  return (
    <View className="gap-1">
      <Text weight="semibold">{title}</Text>
      <View role={role} aria-label={title} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
      {help && (
        <Text size="note" colour="second">
          {help}
        </Text>
      )}
    </View>
  );
}
