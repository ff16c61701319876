import { displayName, staffRoutes, type AuditEntry } from '@movematch/domain';
import type { ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant, memberName } from '@/lib';
import { BlankState, Box, Card, PagedList, Screen, Text } from '@/ui';

export function AuditLogScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('admin.audit.title')} subtitle={t('admin.audit.subtitle')} scrolls={false}>
      <PagedList
        list={usePages(staffRoutes.auditLog)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={
          <BlankState
            icon="receipt-outline"
            title={t('admin.audit.empty.title')}
            message={t('admin.audit.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function EntryCard({ entry }: { entry: AuditEntry }): ReactNode {
  const t = useTranslate();
  const staff = memberName(entry.staff);
  return (
    <Card>
      <Box>
        <Text weight="semibold">{t(`admin.audit.actions.${entry.action}`, { defaultValue: entry.action })}</Text>
        <Text size="detail" colour="second">
          {entry.member
            ? t('admin.audit.byAbout', { staff, member: displayName(entry.member) })
            : t('admin.audit.by', { staff })}
        </Text>
        <Text size="note" colour="quiet">
          {formatInstant(entry.at)}
        </Text>
      </Box>
    </Card>
  );
}
