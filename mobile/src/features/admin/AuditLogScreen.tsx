import { displayName, staffRoutes, type AuditEntry } from '@movematch/domain';
import type { ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { CentredMessage, PagedList, Screen } from '@/ui';
import { RecordCard } from './RecordCard';

export function AuditLogScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('admin.audit.title')} subtitle={t('admin.audit.subtitle')} scrolls={false}>
      <PagedList
        list={usePages(staffRoutes.auditLog)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <AuditRecord entry={item} />}
        empty={
          <CentredMessage
            icon="receipt-outline"
            title={t('admin.audit.empty.title')}
            message={t('admin.audit.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function AuditRecord({ entry }: { entry: AuditEntry }): ReactNode {
  const t = useTranslate();
  // Staff accounts all start with the same first name, so their emails tell them apart.
  const staff = entry.staff?.email ?? t('admin.audit.formerStaff');
  return (
    <RecordCard
      title={t(`admin.audit.actions.${entry.action}`, { defaultValue: entry.action })}
      detail={
        entry.member
          ? t('admin.audit.byAbout', { staff, member: displayName(entry.member) })
          : t('admin.audit.by', { staff })
      }
      note={[formatInstant(entry.at), entry.staffRef && t('admin.audit.staffRef', { ref: entry.staffRef })]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}
