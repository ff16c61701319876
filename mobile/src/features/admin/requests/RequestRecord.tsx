import { displayName, type QueuedRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { nameAndFirm, offerLines, StatusTag, requestTitle } from '@/features/team';
import { useTranslate } from '@/i18n';
import { formatAge } from '@/lib';
import { IconLine } from '@/ui';
import { RecordCard } from '../RecordCard';
import { timeframeText } from './timeframeText';

export function RequestRecord({ request }: { request: QueuedRequest }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const { id, status, member, move, acceptedOffers, contact, createdAt } = request;
  return (
    <RecordCard
      href={`/admin/requests/${id}`}
      title={displayName(member)}
      detail={requestTitle(request)}
      tags={<StatusTag status={status} />}
      note={t('admin.requests.asked', { age: formatAge(createdAt, now) })}
    >
      <IconLine icon="mail-outline" text={member.email} />
      {move && (
        <>
          <IconLine
            icon="location-outline"
            text={t('admin.requests.route', { from: move.sellingState, to: move.buyingStates.join(', ') })}
          />
          <IconLine icon="calendar-outline" text={timeframeText(move)} />
        </>
      )}
      {acceptedOffers.map((offer) => (
        <IconLine
          key={offer.id}
          icon="document-text-outline"
          text={t('admin.requests.hasOffer', { terms: offerLines(offer).detail })}
        />
      ))}
      {contact && <IconLine icon="person-outline" text={nameAndFirm(contact)} />}
    </RecordCard>
  );
}
