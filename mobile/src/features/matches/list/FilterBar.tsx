import { ownDirection } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { MustHavesPill } from '../MustHaves';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { CountDot, Pill, PillRail } from '@/ui';
import { directionsFrom, narrowingCount, type Filters } from './filters';
import { AreaAndOrderPills, FiltersSheet } from './FiltersSheet';
import { setFilters, useFilters } from './rememberedFilters';

/** The filters that are one tap away. Those set in the sheet show their value here, and a tap takes them off. */
export function FilterBar(): ReactNode {
  const t = useTranslate();
  const filters = useFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const profile = useProfile().data;
  const change = (part: Partial<Filters>): void => setFilters({ ...filters, ...part });

  const count = narrowingCount(filters);
  const directions = directionsFrom(profile?.ownedProperty.type);
  const mine = profile && ownDirection(profile.ownedProperty, profile.wantedHome);
  const oneTapDirections = directions.filter(
    (direction) => direction === filters.direction || (direction === mine && mine !== 'similar'),
  );

  return (
    <>
      <PillRail>
        <Pill
          role="button"
          icon="options-outline"
          label={t('matches.filters.title')}
          aria-label={count > 0 ? t('matches.filters.withCount', { count }) : undefined}
          trailing={<CountDot count={count} />}
          onPress={() => setIsSheetOpen(true)}
        />
        {filters.types.length > 0 && (
          <Pill
            selected
            label={filters.types.map((type) => t(`common.home.type.${type}`)).join(', ')}
            onPress={() => change({ types: [] })}
          />
        )}
        {filters.minScore !== undefined && (
          <Pill
            selected
            label={t('matches.filters.scorePill', { score: filters.minScore })}
            onPress={() => change({ minScore: undefined })}
          />
        )}
        {filters.mustHaves && <MustHavesPill isOn onChange={(mustHaves) => change({ mustHaves })} />}
        <AreaAndOrderPills filters={filters} onChange={change} />
        {oneTapDirections.map((direction) => (
          <Pill
            key={direction}
            label={t(`matches.direction.${direction}`)}
            selected={filters.direction === direction}
            onPress={() => change({ direction: filters.direction === direction ? undefined : direction })}
          />
        ))}
      </PillRail>
      {isSheetOpen && (
        <FiltersSheet
          applied={filters}
          directions={directions}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
