import { isOpenRequest, teamRoutes, type Conversation, type MoveTeam, type Offer } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useUser } from '@/auth';
import { useChatSummary, useOpenChat, useSendText } from '@/features/chat';
import { useOffers } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { Button, Callout, Card, Loaded, Screen, Section, Text, toast, toastFailure } from '@/ui';
import { shareText } from './shareText';
import { agentDetailsText, offerSummaryText } from './texts';

/** From a chat: pass my agent's details to the other party, and the accepted offer to my agent. */
export function HandoverScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const team = useRead(teamRoutes.overview);
  const conversation = useChatSummary(id);
  const offers = useOffers(id);
  return (
    <Screen title={t('team.kind.settlementFind')} back={`/chat/${id}`}>
      {conversation && (
        <Section title={t('team.handover.detailsTitle')}>
          <Loaded query={team}>{(myTeam) => <SendDetails team={myTeam} conversation={conversation} />}</Loaded>
        </Section>
      )}
      <Section title={t('team.handover.summaryTitle')}>
        <Loaded query={offers.query}>{() => <ShareSummary offers={offers.current} />}</Loaded>
      </Section>
    </Screen>
  );
}

function Preview({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-md bg-field p-3">
      <Text size="label" weight="regular" selectable>
        {text}
      </Text>
    </View>
  );
}

function SendDetails({ team, conversation }: { team: MoveTeam; conversation: Conversation }): ReactNode {
  const t = useTranslate();
  const openChat = useOpenChat();
  const sendText = useSendText(conversation.id);
  const { other, readOnlyReason } = conversation;
  if (!other || readOnlyReason) return <Callout message={t('team.handover.readOnly')} />;
  if (!team.agent) {
    const search = team.latest.settlementFind;
    const state = search && isOpenRequest(search) ? 'searching' : 'noAgent';
    return (
      <Card>
        <Text weight="semibold">{t(`team.handover.${state}`)}</Text>
        <Text colour="second">{t(`team.handover.${state}Help`)}</Text>
        <Button label={t('team.backToTeam')} onPress={() => router.dismissTo('/team')} />
      </Card>
    );
  }

  const text = agentDetailsText(team.agent);
  const send = (): void => {
    sendText(text);
    // Otherwise Back from the chat would offer to send the details again.
    goBack('/chats');
    openChat(conversation.id);
  };
  return (
    <Card>
      <Text colour="second">{t('team.handover.detailsAbout', { name: other.firstName })}</Text>
      <Preview text={text} />
      <Button icon="send-outline" label={t('team.handover.send', { name: other.firstName })} onPress={send} />
    </Card>
  );
}

function ShareSummary({ offers }: { offers: Offer[] }): ReactNode {
  const t = useTranslate();
  const summary = offerSummaryText(offers, useUser().id);
  if (!summary) return <Callout message={t('team.handover.noOffer')} />;

  const share = (): Promise<void> =>
    shareText(t('team.handover.summary.heading'), summary).then(
      (outcome) => (outcome === 'copied' ? toast(t('team.handover.copied')) : undefined),
      () => toastFailure(t('team.handover.shareFailed')),
    );
  return (
    <Card>
      <Text colour="second">{t('team.handover.summaryAbout')}</Text>
      <Button kind="secondary" icon="share-outline" label={t('team.handover.share')} onPress={share} />
      <Preview text={summary} />
    </Card>
  );
}
