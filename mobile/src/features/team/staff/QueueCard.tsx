import { displayName, type QueuedRequest } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { formatAge } from '@/lib';
import { Box, Card, Icon, IconLine, Text, Touchable } from '@/ui';
import { nameAndFirm, offerLines, timeframeText } from '../labels';
import { TitleAndStatus } from '../StatusTag';

export function QueueCard({ request }: { request: QueuedRequest }): ReactNode {
  const t = useTranslate();
  const { id, kind, status, member, move, acceptedOffers, contact, createdAt } = request;
  return (
    <Touchable onPress={() => router.push(`/admin/requests/${id}`)}>
      <Card>
        <Box>
          <TitleAndStatus title={displayName(member)} status={status} />
          <Text size="label" colour="second">
            {t(`team.kind.${kind}`)}
          </Text>
        </Box>
        <Box className="gap-1">
          <IconLine icon="mail-outline" text={member.email} />
          {move && (
            <>
              <IconLine
                icon="location-outline"
                text={t('team.staff.route', { from: move.sellingState, to: move.buyingStates.join(', ') })}
              />
              <IconLine icon="calendar-outline" text={timeframeText(move)} />
            </>
          )}
          {acceptedOffers.map((offer) => (
            <IconLine
              key={offer.id}
              icon="document-text-outline"
              text={t('team.staff.hasOffer', { terms: offerLines(offer).detail })}
            />
          ))}
          {contact && <IconLine icon="person-outline" text={nameAndFirm(contact)} />}
        </Box>
        <Box className="flex-row items-center border-t border-hairline pt-2">
          <Text size="note" colour="quiet" className="flex-1">
            {t('team.staff.asked', { age: formatAge(createdAt) })}
          </Text>
          <Icon name="chevron-forward" size={18} colour="quiet" />
        </Box>
      </Card>
    </Touchable>
  );
}
