import { ownDirection } from '@movematch/domain';
import { memo, useState, type ReactNode } from 'react';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { CountDot, Pill, PillRail } from '@/ui';
import { directionsFrom, narrowingCount, type Filters } from './filters';
import { AreaAndOrderPills, FiltersSheet } from './FiltersSheet';

interface FilterBarProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** The filters that are one tap away. Those set in the sheet show their value here, and a tap takes them off. */
export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const profile = useProfile().data;
  const change = (part: Partial<Filters>): void => onChange({ ...filters, ...part });

  const count = narrowingCount(filters);
  const directions = directionsFrom(profile?.ownedProperty.type);
  const mine = profile && ownDirection(profile.ownedProperty, profile.wantedHome);
  const oneTapDirections = directions
    .filter((direction) => ['upsizing', 'downsizing', mine, filters.direction].includes(direction))
    .sort((a, b) => Number(b === mine) - Number(a === mine));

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
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
