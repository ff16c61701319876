import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/ui';

export function MemberLink({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="person-outline"
        label={t('admin.openMember')}
        onPress={() => router.push(`/admin/members/${memberId}`)}
      />
    </RowGroup>
  );
}
