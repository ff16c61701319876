import { circleRoutes, type Circle, type Page } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { storeRead, usePages, useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { Button, Callout, Card, CentredMessage, PagedList, Screen, Text } from '@/ui';
import { CircleFacts, CircleTag } from './CircleFacts';
import { CirclePicture } from './CirclePicture';
import { sentenceFor } from './wording';

/** So that a circle's page opens at once, offline too. */
function shareCircles({ items }: Page<Circle>): void {
  for (const circle of items) storeRead(circleRoutes.circle, { params: { id: circle.id } }, circle);
}

export function CirclesScreen(): ReactNode {
  const t = useTranslate();
  const list = usePages(circleRoutes.circles, {}, { onPage: shareCircles, staleTime: 0 });
  return (
    <Screen title={t('circles.title')} scrolls={false}>
      <PagedList
        list={list}
        header={<Text colour="second">{t('circles.intro')}</Text>}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CircleCard circle={item} />}
        empty={<NoCircles />}
      />
    </Screen>
  );
}

function NoCircles(): ReactNode {
  const t = useTranslate();
  const hasLeft = useRead(circleRoutes.formedCircles).data?.joinsCircles === false;
  const message = t(hasLeft ? 'circles.empty.switchedOff' : 'circles.empty.message');
  return (
    <CentredMessage icon="sync-outline" title={t('circles.empty.title')} message={message}>
      <Button kind="secondary" label={t('matches.empty.seeAll')} onPress={() => router.dismissTo('/matches')} />
    </CentredMessage>
  );
}

function CircleCard({ circle }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  if (circle.status === 'broken')
    return <Callout tone="neutral" title={t('circles.broken.listed')} message={t('circles.broken.message')} />;
  return (
    <Card role="group" aria-label={t('circles.one')}>
      <CircleTag circle={circle} />
      <CirclePicture members={circle.members} />
      <Text>{sentenceFor(circle)}</Text>
      <CircleFacts circle={circle} />
      <Button kind="secondary" label={t('circles.see')} onPress={() => router.push(`/circles/${circle.id}`)} />
    </Card>
  );
}
