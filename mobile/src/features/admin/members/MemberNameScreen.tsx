import { staffRoutes } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction, useRead } from '@/api';
import { NameForm } from '@/features/account';
import { useTranslate } from '@/i18n';
import { Loaded, Screen, Text } from '@/ui';

export function MemberNameScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(staffRoutes.member, { params: { id } });
  const { mutateAsync } = useAction(staffRoutes.correctMemberName);
  const back = `/admin/members/${id}` as const;
  return (
    <Screen title={t('admin.members.correctName')} back={back}>
      <Text colour="second">{t('admin.members.nameNote')}</Text>
      <Loaded query={query}>
        {(member) => <NameForm current={member} save={(body) => mutateAsync({ params: { id }, body })} back={back} />}
      </Loaded>
    </Screen>
  );
}
