import { isUpcoming, viewingStatusAt, type Viewing, type ViewingStatus } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useSharedDetails } from '@/features/details';
import { useTranslate } from '@/i18n';
import { Button, Card, homeTitle, Icon, IconLine, Tag, Text, type Tone } from '@/ui';
import { ClashWarning } from './ClashWarning';
import { ViewingActions } from './ViewingActions';
import { otherName, whenText, whoViewsWhat, yourTimeText } from './wording';

const STATUS_TONES: Record<ViewingStatus, Tone> = {
  proposed: 'info',
  confirmed: 'good',
  cancelled: 'neutral',
  lapsed: 'caution',
  past: 'neutral',
};

export function ViewingCard({ viewing: asRead }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const viewing = { ...asRead, status: viewingStatusAt(asRead, now) };
  const { status, home } = viewing;
  return (
    <Card role="group" aria-label={`${t('viewings.title')}: ${whoViewsWhat(viewing)}`}>
      <Tag tone={STATUS_TONES[status]} icon="calendar" label={t(`viewings.status.${status}`)} />
      <ViewingTime viewing={viewing} />
      {status === 'confirmed' ? (
        <Address viewing={viewing} />
      ) : (
        home && viewing.role === 'visitor' && <IconLine icon="home-outline" text={homeTitle(home)} />
      )}
      <WaitingLine viewing={viewing} />
      {isUpcoming(viewing, now) && <ClashWarning {...viewing} />}
      <ViewingActions viewing={viewing} />
    </Card>
  );
}

export function ViewingTime({ viewing }: { viewing: Viewing }): ReactNode {
  const yourTime = yourTimeText(viewing);
  return (
    <View className="gap-0.5">
      <Text size="heading">{whenText(viewing)}</Text>
      {yourTime && <Text colour="second">{yourTime}</Text>}
      <Text>{whoViewsWhat(viewing)}</Text>
    </View>
  );
}

function WaitingLine({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { status, role, proposedBy, cancelledBy } = viewing;
  if (status === 'confirmed' || status === 'past') return null;
  const line = (
    {
      proposed: proposedBy === role ? 'them' : 'me',
      lapsed: 'lapsed',
      cancelled: cancelledBy === null ? 'ended' : cancelledBy === role ? 'cancelledByMe' : 'cancelledByThem',
    } as const
  )[status];
  return (
    <Text colour="second" aria-live="polite">
      {t(`viewings.waiting.${line}`, { name: otherName(viewing) })}
      {status === 'proposed' && role === 'visitor' && ` ${t('viewings.address.onceConfirmed')}`}
    </Text>
  );
}

function Address({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { data, isPaused, error } = useSharedDetails(viewing.conversationId);
  const isOwner = viewing.role === 'owner';
  if (!data) {
    const cannotRead = !isOwner && (isPaused || error?.isTemporary);
    return cannotRead && <IconLine icon="cloud-offline-outline" text={t('viewings.address.needsConnection')} />;
  }

  const { address } = isOwner ? data.mine : data.theirs;
  const name = otherName(viewing);
  return (
    <>
      <View className="flex-row gap-2">
        <Icon name="location-outline" />
        <Text weight={address ? 'medium' : 'regular'} selectable className="flex-1">
          {address ?? t(isOwner ? 'viewings.address.notMine' : 'viewings.address.notTheirs', { name })}
        </Text>
      </View>
      {isOwner && !address && (
        <Button
          label={t('viewings.address.share')}
          onPress={() => router.push(`/chat/${viewing.conversationId}/share`)}
        />
      )}
    </>
  );
}
