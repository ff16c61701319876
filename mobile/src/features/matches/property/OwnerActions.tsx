import type { Match } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openReport, useBlockMember } from '@/features/safety';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { Row, RowGroup } from '@/ui';
import { hide } from '../actions';
import { replaceMatch } from '../savedMatches';

export function OwnerActions({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const blockMember = useBlockMember({ onBlocked: () => replaceMatch(match.id, null) });
  const { owner } = match;
  const name = owner.firstName;

  const hideAndLeave = (): void => {
    void hide(match);
    goBack('/matches');
  };
  const block = async (): Promise<void> => {
    if (!(await blockMember(owner))) return;
    // Not merely back, since the screen behind may be the chat that has just closed.
    router.dismissTo('/matches');
  };

  return (
    <>
      <RowGroup>
        {match.status !== 'hidden' && (
          <Row isAction icon="eye-off-outline" label={t('matches.property.hide')} onPress={hideAndLeave} />
        )}
        <Row icon="flag-outline" label={t('matches.property.report', { name })} onPress={() => openReport(owner)} />
      </RowGroup>
      <RowGroup>
        <Row isAction destructive icon="ban-outline" label={t('matches.property.block', { name })} onPress={block} />
      </RowGroup>
    </>
  );
}
