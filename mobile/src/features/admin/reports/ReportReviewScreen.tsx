import { displayName, staffRoutes, type ReportFile } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { formatDay, formatInstant, memberName } from '@/lib';
import { Callout, Card, Loaded, Screen, Text } from '@/ui';
import { ListingCard } from '../ListingCard';
import { MemberLink } from '../MemberLink';
import { EvidenceList } from './EvidenceList';
import { ReportDecision } from './ReportDecision';
import { ReportTag } from './ReportTag';

export function ReportReviewScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(staffRoutes.report, { params: { id } });
  const report = query.data;
  return (
    <Screen
      title={t('admin.reports.review')}
      back="/admin/reports"
      scrolls={!report?.hasEvidence}
      footer={report?.status === 'open' ? <ReportDecision report={report} /> : undefined}
    >
      {report?.hasEvidence ? (
        <EvidenceList report={report} header={<Summary report={report} />} />
      ) : (
        <Loaded query={query}>{(loaded) => <Summary report={loaded} />}</Loaded>
      )}
    </Screen>
  );
}

function Summary({ report }: { report: ReportFile }): ReactNode {
  const t = useTranslate();
  const { firstName, suspendedAt } = report.reported;
  const reporter = memberName(report.reporter);
  return (
    <View className="gap-3">
      <Card>
        <ReportTag status={report.status} />
        <View>
          <Text size="heading" role="heading" aria-level={2}>
            {t('admin.reports.about', { name: displayName(report.reported) })}
          </Text>
          <Text size="detail" colour="second">
            {t('admin.reports.from', { name: reporter, time: formatInstant(report.createdAt) })}
          </Text>
        </View>
        <Text selectable>{report.reason ?? t('admin.reports.reasonErased')}</Text>
      </Card>
      {report.status === 'open' && suspendedAt && (
        <Callout
          tone="caution"
          message={t('admin.reports.alreadySuspended', { name: firstName, date: formatDay(suspendedAt) })}
        />
      )}
      <ListingCard memberId={report.reportedId} listing={report} />
      <MemberLink memberId={report.reportedId} />
      {report.hasEvidence ? (
        <Text size="label" colour="second" role="heading" aria-level={2} className="mt-3 px-1">
          {t('admin.reports.conversation')}
        </Text>
      ) : (
        <Callout
          tone="neutral"
          message={t(report.conversationId ? 'admin.reports.conversationClosed' : 'admin.reports.noConversation')}
        />
      )}
    </View>
  );
}
