import type { Conversation, HomeSummary } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsAgreedHere } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { bandText, Button, homeTitle, Text, Touchable } from '@/ui';
import { HomeThumb } from './HomeThumb';
import { whoseHome } from './wording';

function openHome(home: HomeSummary, { other, matchId }: Conversation): void {
  router.push(home.ownerId === other?.id ? `/property/${matchId}` : '/property/mine');
}

/** The home that the chat is about, and the way to make an offer. */
export function PinnedHome({ conversation }: { conversation: Conversation }): ReactNode {
  const home = conversation.pinnedProperty;
  const isAgreedHere = useIsAgreedHere(conversation.id, home?.id);
  if (!home) return null;
  const whose = whoseHome(home, conversation, isAgreedHere);
  return (
    <View style={CARD_SHADOW} className="flex-row items-center gap-2 rounded-lg bg-card p-2">
      <Touchable
        aria-label={[whose, homeTitle(home), bandText(home.valueBand)].join(', ')}
        disabled={home.hasMovedOut}
        onPress={() => openHome(home, conversation)}
        className="flex-1 flex-row items-center gap-2"
      >
        <HomeThumb home={home} />
        <View className="flex-1">
          <Text size="label" weight="semibold">
            {homeTitle(home)}
          </Text>
          <Text size="note" colour="second">
            {whose}
          </Text>
        </View>
      </Touchable>
      {!conversation.readOnlyReason && <OfferButton conversation={conversation} />}
    </View>
  );
}

/** An offer is always for the other member's home, which the button names when it sits beside mine. */
function OfferButton({
  conversation: { id, other, pinnedProperty, otherProperty },
}: {
  conversation: Conversation;
}): ReactNode {
  const t = useTranslate();
  const isTheirsPinned = pinnedProperty?.ownerId === other?.id;
  const [theirs, mine] = isTheirsPinned ? [pinnedProperty, otherProperty] : [otherProperty, pinnedProperty];
  if (theirs?.homeState === 'sold' || mine?.hasMovedOut) return null;
  return (
    <View className="max-w-28 items-center">
      <Button
        kind="secondary"
        label={t('chat.makeOffer')}
        onPress={() => router.push(`/chat/${id}/offer`)}
        size="compact"
      />
      {!isTheirsPinned && (
        <Text size="note" colour="second" className="text-center">
          {t('chat.offerIsFor')}
        </Text>
      )}
    </View>
  );
}

/** For the header: the home that is not pinned. */
export function OtherHomeLink({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslate();
  const home = conversation.otherProperty;
  if (!home || home.hasMovedOut) return null;
  return (
    <Button
      kind="plain"
      label={t(home.ownerId === conversation.other?.id ? 'chat.theirHomeShort' : 'chat.myHome')}
      onPress={() => openHome(home, conversation)}
      size="header"
    />
  );
}
