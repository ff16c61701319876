import { formatAudShort, matchRoutes, widened, type Profile, type Suggestion, type Widening } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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

function gainText({ moreFits, moreBuyers }: Suggestion): string {
  const fits = i18n.t('matches.widen.moreFits', counted(moreFits));
  const buyers = i18n.t('matches.widen.moreBuyers', counted(moreBuyers));
  if (moreBuyers === 0) return fits;
  return moreFits === 0 ? buyers : i18n.t('matches.widen.both', { fits, buyers });
}

/** Changes to my profile that would bring more homes that fit, or more buyers. Draws nothing when none would. */
export function Widenings({ onlyForBuyers = false }: { onlyForBuyers?: boolean }): ReactNode {
  const t = useTranslate();
  const all = useRead(matchRoutes.suggestions).data?.items ?? [];
  const suggestions = all.filter(({ moreBuyers }) => !onlyForBuyers || moreBuyers > 0);
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('matches.widen.title')}>
      <Card>
        {suggestions.map((suggestion, at) => (
          <View
            key={JSON.stringify(suggestion.change)}
            className={`gap-2 ${at > 0 ? 'border-t border-hairline pt-3' : ''}`}
          >
            <Text weight="medium">{gainText(suggestion)}</Text>
            <WideningButton change={suggestion.change} />
          </View>
        ))}
        {suggestions.every(({ moreBuyers }) => moreBuyers === 0) && (
          <Text size="note" colour="second">
            {t('matches.widen.buyersStay')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function WideningButton({ change }: { change: Widening }): ReactNode {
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

  const label = t(`matches.widen.${change.kind}`, { value: valueOf(change) });
  return <Button kind="secondary" label={label} busy={save.isPending} onPress={apply} />;
}
