import { isOpenRequest, teamRoutes, type MoveTeam } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, Button, Icon, RowGroup, Section, Text, Touchable, useToastedTask } from '@/ui';
import { LatestRequest } from './LatestRequest';
import { changeTeam } from './changeTeam';

const MODES = ['broker', 'cash'] as const;

export function FinanceSection({ team: { financeMode, latest } }: { team: MoveTeam }): ReactNode {
  const t = useTranslate();
  const isWaitingForBroker = latest.broker !== null && isOpenRequest(latest.broker);
  const choose = useToastedTask(async (mode: (typeof MODES)[number]) => {
    const closesRequest = mode === 'cash' && isWaitingForBroker;
    if (closesRequest && !(await ask(t('team.finance.toCash', { returnObjects: true })))) return;
    await changeTeam(() => request(teamRoutes.setFinance, { body: { mode } }));
  });

  return (
    <Section title={t('team.finance.title')}>
      <View role="radiogroup" aria-label={t('team.finance.title')} aria-busy={choose.isBusy}>
        <RowGroup note={t('team.finance.note')}>
          {MODES.map((mode) => {
            const isChosen = mode === financeMode;
            return (
              <Touchable
                key={mode}
                role="radio"
                aria-checked={isChosen}
                onPress={() => isChosen || choose.run(mode)}
                className="flex-row items-center gap-3 px-4 py-3"
              >
                <Icon
                  name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                  colour={isChosen ? 'action' : 'second'}
                />
                <View className="flex-1">
                  <Text>{t(`team.finance.${mode}`)}</Text>
                  <Text size="detail" colour="second">
                    {t(`team.finance.${mode}Detail`)}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
      <LatestRequest request={latest.broker} />
      {financeMode === 'broker' && !isWaitingForBroker && (
        <Button
          kind="secondary"
          label={t('team.finance.askAgain')}
          busy={choose.isBusy}
          onPress={() => choose.run('broker')}
        />
      )}
    </Section>
  );
}
