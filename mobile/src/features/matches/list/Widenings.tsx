import { formatAudShort, matchRoutes, widened, type Suggestion, type Widening } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useProfile, useSaveProfile } from '@/features/profile';
import { i18n, useTranslate } from '@/i18n';
import { Button, Card, Section, Text, toast, toastProblem } from '@/ui';
import { bedroomsText, counted, datesText } from '../wording';

const CHANGED_PARTS = {
  addArea: 'wantedAreas',
  addType: 'wantedHome',
  widenBeds: 'wantedHome',
  raiseBudget: 'wantedHome',
  extendTimeframe: 'timeframe',
} as const;

function valueOf(change: Widening): string {
  switch (change.kind) {
    case 'addArea':
      return change.area.suburb;
    case 'addType':
      return i18n.t(`matches.widen.types.${change.type}`);
    case 'widenBeds':
      return bedroomsText(change);
    case 'raiseBudget':
      return formatAudShort(change.priceMaxAud);
    case 'extendTimeframe':
      return datesText(change.earliest, change.latest);
  }
}

/** Changes to my profile that would bring more homes. Draws nothing when none would. */
export function Widenings({ onlyInMyAreas = false }: { onlyInMyAreas?: boolean }): ReactNode {
  const t = useTranslate();
  const all = useRead(matchRoutes.suggestions).data?.items ?? [];
  const suggestions = all.filter(({ moreInMyAreas }) => !onlyInMyAreas || moreInMyAreas > 0);
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('matches.widen.title')}>
      {suggestions.map((suggestion) => (
        <WideningCard key={JSON.stringify(suggestion.change)} {...suggestion} />
      ))}
    </Section>
  );
}

function WideningCard({ change, moreMatches, moreInMyAreas }: Suggestion): ReactNode {
  const t = useTranslate();
  const profile = useProfile().data;
  const save = useSaveProfile();
  if (!profile) return null;

  const part = CHANGED_PARTS[change.kind];
  const undo = (): Promise<unknown> =>
    save.mutateAsync({ [part]: profile[part] }).catch((failure: unknown) => toastProblem(failure, undo));
  const apply = (): Promise<void> =>
    save.mutateAsync({ [part]: widened(profile, change)[part] }).then(
      () => toast(t('matches.widen.saved'), { label: t('common.undo'), onPress: undo }),
      (failure: unknown) => toastProblem(failure, apply),
    );

  const value = valueOf(change);
  return (
    <Card>
      <Text>
        {t(moreInMyAreas > 0 ? 'matches.widen.bringsNear' : 'matches.widen.brings', {
          change: t(`matches.widen.${change.kind}.change`, { value }),
          ...counted(moreInMyAreas || moreMatches),
        })}
      </Text>
      <Button
        kind="secondary"
        label={t(`matches.widen.${change.kind}.action`, { value })}
        busy={save.isPending}
        onPress={apply}
      />
    </Card>
  );
}
