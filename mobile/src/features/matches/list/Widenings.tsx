import { formatAudShort, matchRoutes, widened, type Profile, type Suggestion, type Widening } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useProfile, useSaveProfile } from '@/features/profile';
import { mergeEdits } from '@/forms';
import { i18n, useTranslate } from '@/i18n';
import { Button, Card, Section, Text, toast, toastProblem } from '@/ui';
import { bedroomsText, counted, datesText } from '../wording';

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

/** Changes to my profile that would bring more homes that fit, or more buyers. Draws nothing when none would. */
export function Widenings({ onlyForBuyers = false }: { onlyForBuyers?: boolean }): ReactNode {
  const t = useTranslate();
  const all = useRead(matchRoutes.suggestions).data?.items ?? [];
  const suggestions = all.filter(({ moreBuyers }) => !onlyForBuyers || moreBuyers > 0);
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('matches.widen.title')}>
      {suggestions.map((suggestion) => (
        <WideningCard key={JSON.stringify(suggestion.change)} {...suggestion} />
      ))}
    </Section>
  );
}

function WideningCard({ change, moreFits, moreBuyers }: Suggestion): ReactNode {
  const t = useTranslate();
  const profile = useProfile().data;
  const save = useSaveProfile();
  if (!profile) return null;

  const undo = (saved: Profile): Promise<unknown> =>
    save
      .mutateAsync((newest) => mergeEdits(saved, profile, newest))
      .catch((failure: unknown) => toastProblem(failure, () => undo(saved)));
  const apply = (): Promise<void> =>
    save
      .mutateAsync((newest) => widened(newest, change))
      .then(
        (saved) => toast(t('matches.widen.saved'), { label: t('common.undo'), onPress: () => undo(saved) }),
        (failure: unknown) => toastProblem(failure, apply),
      );

  const value = valueOf(change);
  return (
    <Card>
      <Text>
        {t(`matches.widen.brings.${moreBuyers === 0 ? 'fits' : moreFits === 0 ? 'buyers' : 'both'}`, {
          change: t(`matches.widen.${change.kind}.change`, { value }),
          fits: t('matches.widen.moreFits', counted(moreFits)),
          buyers: t('matches.widen.moreBuyers', counted(moreBuyers)),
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
