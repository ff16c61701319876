import type { Conversation, HomeSummary } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { bandText, Button, homeTitle, LARGEST_BAR_SCALE, Text, Touchable } from '@/ui';
import { HomeThumb } from './HomeThumb';
import { whoseHome } from './wording';

const IN_BAR = { maxFontSizeMultiplier: LARGEST_BAR_SCALE };

function openHome(home: HomeSummary, { other, matchId }: Conversation): void {
  router.push(home.ownerId === other?.id ? `/property/${matchId}` : '/property/mine');
}

/** The home that the chat is about, and the way to make an offer. */
export function PinnedHome({ conversation }: { conversation: Conversation }): ReactNode {
  const home = conversation.pinnedProperty;
  if (!home) return null;
  const whose = whoseHome(home, conversation);
  return (
    <View style={CARD_SHADOW} className="flex-row items-center gap-2 rounded-lg bg-card p-2">
      <Touchable
        aria-label={[whose, homeTitle(home), bandText(home.valueBand)].join(', ')}
        onPress={() => openHome(home, conversation)}
        className="flex-1 flex-row items-center gap-2"
      >
        <HomeThumb home={home} />
        <View className="flex-1">
          <Text size="label" weight="semibold" {...IN_BAR}>
            {homeTitle(home)}
          </Text>
          <Text size="note" colour="second" {...IN_BAR}>
            {whose}
          </Text>
        </View>
      </Touchable>
      {!conversation.readOnlyReason && <OfferButton id={conversation.id} />}
    </View>
  );
}

function OfferButton({ id }: { id: string }): ReactNode {
  const t = useTranslate();
  return (
    <Button
      kind="secondary"
      label={t('chat.makeOffer')}
      onPress={() => router.push(`/chat/${id}/offer`)}
      size="compact"
    />
  );
}

/** For the header: the home that is not pinned. */
export function OtherHomeLink({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslate();
  const home = conversation.otherProperty;
  if (!home) return null;
  return (
    <Button
      kind="plain"
      label={t(home.ownerId === conversation.other?.id ? 'chat.theirHomeShort' : 'chat.myHome')}
      onPress={() => openHome(home, conversation)}
      size="header"
    />
  );
}
