import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';

export function MemberLink({ memberId }: { memberId: string }): ReactNode {
  const t = useTranslate();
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
