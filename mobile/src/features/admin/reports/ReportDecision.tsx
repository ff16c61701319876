import { staffRoutes, type ReportReview } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { ask, Button, ProblemBanner, Text } from '@/ui';
import { useBackToQueue } from '../useBackToQueue';

type Choice = 'dismiss' | 'suspend';

const QUEUE = '/admin/reports';

export function ReportDecision({ report }: { report: ReportReview }): ReactNode {
  const t = useTranslate();
  const name = report.reported.firstName;
  // For a member who is already suspended, the same action only closes the report as upheld.
  const wordsFor = (choice: Choice): Choice | 'uphold' =>
    choice === 'suspend' && report.reported.suspendedAt ? 'uphold' : choice;
  const actions = {
    dismiss: useAction(staffRoutes.dismissReport, useBackToQueue(QUEUE, t('admin.reports.dismissed'))),
    suspend: useAction(staffRoutes.suspendReported, useBackToQueue(QUEUE, t('admin.reports.suspended', { name }))),
  };
  if (useUser().id === report.reportedId) return <Text colour="second">{t('admin.reports.ownReport')}</Text>;

  const decide = async (choice: Choice): Promise<void> => {
    const isSure = await ask({
      title: t(`admin.reports.${wordsFor(choice)}Question`, { name }),
      message: t(`admin.reports.${wordsFor(choice)}Consequence`, { name }),
      confirmLabel: t(`admin.reports.${wordsFor(choice)}`),
      destructive: choice === 'suspend',
    });
    if (isSure) actions[choice].mutate({ params: { id: report.id } });
  };
  const buttonFor = (choice: Choice): ReactNode => (
    <Button
      kind={choice === 'suspend' ? 'danger' : 'neutral'}
      label={t(`admin.reports.${wordsFor(choice)}`)}
      onPress={() => decide(choice)}
      busy={actions[choice].isPending}
      className="grow"
    />
  );

  return (
    <>
      <ProblemBanner problem={actions.suspend.error ?? actions.dismiss.error} />
      <View className="flex-row flex-wrap gap-3">
        {buttonFor('dismiss')}
        {report.reported.role !== 'admin' && buttonFor('suspend')}
      </View>
    </>
  );
}
