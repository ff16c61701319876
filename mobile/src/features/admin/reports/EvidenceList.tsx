import { displayName, formatAud, staffRoutes, type Evidence, type ReportReview } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant, memberName } from '@/lib';
import { CentredMessage, PagedList, Text } from '@/ui';

export function EvidenceList({ report, header }: { report: ReportReview; header: ReactNode }): ReactNode {
  const t = useTranslate();
  // Every read is audited, so none happens unless staff ask for it.
  const list = usePages(staffRoutes.reportEvidence, { params: { id: report.id } }, { staleTime: 'static' });
  const notes = list.query.data?.pages[0]?.connectNotes ?? [];
  return (
    <PagedList
      list={list}
      header={
        <>
          {header}
          {notes.map(({ id, text, sentAt }) => (
            <View key={id} className="mb-3">
              <EvidenceBubble
                report={report}
                message={{
                  senderId: report.reportedId,
                  text: t('admin.reports.connectNote', { text }),
                  sentAt,
                  offer: null,
                }}
              />
            </View>
          ))}
        </>
      }
      keyExtractor={(message) => String(message.seq)}
      renderItem={({ item }) => <EvidenceBubble report={report} message={item} />}
      empty={<CentredMessage icon="chatbubbles-outline" title={t('admin.reports.noMessages')} />}
    />
  );
}

function EvidenceBubble({ report, message }: { report: ReportReview; message: Omit<Evidence, 'seq'> }): ReactNode {
  const t = useTranslate();
  const { offer } = message;
  const isReported = message.senderId === report.reportedId;
  const reporter = memberName(report.reporter);
  const offerLines = offer?.amountAud
    ? [t('admin.reports.offer', { amount: formatAud(offer.amountAud) }), offer.conditions, offer.swapNote]
    : [];
  const words = [message.text, ...offerLines].filter(Boolean).join('\n');
  return (
    <View className={`rounded-md p-3 ${isReported ? 'mr-8 bg-caution-tint' : 'ml-8 bg-card'}`}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="note" weight="semibold" className="shrink">
          {isReported ? t('admin.reports.reportedSender', { name: displayName(report.reported) }) : reporter}
        </Text>
        <Text size="note" colour="second" className="shrink">
          {formatInstant(message.sentAt)}
        </Text>
      </View>
      <Text selectable>{words || t('admin.reports.erased')}</Text>
    </View>
  );
}
