import { displayName, staffRoutes, verificationStaffRoutes, type MemberRecord } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction, useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { ask, Button, Callout, Card, Detail, Loaded, ProblemBanner, Screen, toast } from '@/ui';
import { ListingCard } from '../ListingCard';
import { MemberTags } from './MemberTags';
import { ResetCode } from './ResetCode';

export function MemberScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(staffRoutes.member, { params: { id } });
  return (
    <Screen title={query.data ? displayName(query.data) : t('admin.members.one')} back="/admin/members">
      <Loaded query={query}>
        {(member) => (
          <>
            <Card>
              <View className="flex-row flex-wrap gap-2">
                <MemberTags member={member} />
              </View>
              <Detail
                label={t(member.emailConfirmed ? 'account.email.label' : 'account.email.unconfirmed')}
                value={member.email}
              />
              <Detail label={t('admin.members.joined')} value={formatDay(member.createdAt)} />
              {member.suspendedAt && (
                <Detail label={t('admin.members.suspendedSince')} value={formatDay(member.suspendedAt)} />
              )}
            </Card>
            <ListingCard memberId={member.id} listing={member} />
            {member.status !== 'deletionRequested' && <MemberActions member={member} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MemberActions({ member }: { member: MemberRecord }): ReactNode {
  const t = useTranslate();
  const name = member.firstName;
  const input = { params: { id: member.id } };
  const reinstatement = useAction(staffRoutes.reinstateMember, {
    onSuccess: () => toast(t('admin.members.reinstated', { name })),
  });
  const unlock = useAction(verificationStaffRoutes.unlockVerification, {
    onSuccess: () => toast(t('admin.members.unlocked', { name })),
  });

  const reinstate = async (): Promise<void> => {
    const isSure = await ask({
      title: t('admin.members.reinstateQuestion', { name }),
      message: t('admin.members.reinstateConsequence'),
      confirmLabel: t('admin.members.reinstate'),
    });
    if (isSure) reinstatement.mutate(input);
  };

  return (
    <View className="gap-3">
      <ProblemBanner problem={reinstatement.error ?? unlock.error} />
      {member.status === 'suspended' && (
        <Button label={t('admin.members.reinstate')} onPress={reinstate} busy={reinstatement.isPending} />
      )}
      {member.verificationLocked && (
        <Button label={t('admin.members.unlock')} onPress={() => unlock.mutate(input)} busy={unlock.isPending} />
      )}
      <Button
        kind="secondary"
        icon="create-outline"
        label={t('admin.members.correctName')}
        onPress={() => router.push(`/admin/members/${member.id}/name`)}
      />
      {member.role === 'admin' ? (
        <Callout tone="neutral" message={t('admin.members.staffAccount')} />
      ) : (
        <ResetCode member={member} />
      )}
    </View>
  );
}
