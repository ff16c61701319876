import type { Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { openReport, useBlockMember } from '@/features/safety';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { Row, RowGroup } from '@/ui';
import { hide } from '../actions';
import { replaceMatch } from '../savedMatches';

export function OwnerActions({ match, hideLabel }: { match: Match; hideLabel: string }): ReactNode {
  const t = useTranslate();
  const block = useBlockMember({ leaveFor: '/matches', onBlocked: () => replaceMatch(match.id, null) });
  const { owner } = match;
  const name = owner.firstName;

  const hideAndLeave = (): void => {
    void hide(match);
    goBack('/matches');
  };

  return (
    <>
      <RowGroup>
        {match.status !== 'hidden' && <Row isAction icon="eye-off-outline" label={hideLabel} onPress={hideAndLeave} />}
        <Row icon="flag-outline" label={t('matches.property.report', { name })} onPress={() => openReport(owner)} />
      </RowGroup>
      <RowGroup>
        <Row
          isAction
          destructive
          icon="ban-outline"
          label={t('matches.property.block', { name })}
          onPress={() => block(owner)}
        />
      </RowGroup>
    </>
  );
}
