import { staffRoutes, type MemberRecord } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useAction } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { ask, Button, Card, ProblemBanner, Text } from '@/ui';

export function ResetCode({ member }: { member: MemberRecord }): ReactNode {
  const t = useTranslate();
  const { data, error, isPending, mutate } = useAction(staffRoutes.issueResetCode);

  const issue = async (): Promise<void> => {
    const isSure = await ask({
      title: t('admin.members.issueQuestion', { name: member.firstName }),
      message: t(member.emailConfirmed ? 'admin.members.issueConsequence' : 'admin.members.issueUnconfirmed', {
        email: member.email,
      }),
      confirmLabel: t('admin.members.issueConfirm'),
    });
    if (isSure) mutate({ params: { id: member.id } });
  };

  if (!data) {
    return (
      <>
        <ProblemBanner problem={error} />
        <Button
          kind="secondary"
          icon="key-outline"
          label={t('admin.members.issueCode')}
          onPress={issue}
          busy={isPending}
        />
      </>
    );
  }
  return (
    <Card role="status">
      <Text size="label" colour="second">
        {t('admin.members.code')}
      </Text>
      <Text size="display" selectable>
        {data.code.replace(/^\d{4}/, '$& ')}
      </Text>
      <Text size="detail" colour="second">
        {t('admin.members.codeHelp', { time: formatInstant(data.expiresAt) })}
      </Text>
    </Card>
  );
}
