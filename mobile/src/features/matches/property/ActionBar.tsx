import type { Match } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, Text } from '@/ui';
import { stageOf } from '../choices';
import { ConnectButton } from '../ConnectButton';

export function ActionBar({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const stage = stageOf(match);
  const isConnected = stage === 'connected';
  return (
    <>
      {!isConnected && (
        <Text size="note" colour="second" aria-live="polite" className="text-center">
          {t(stage === 'waiting' ? 'matches.property.offerAfterThem' : 'matches.property.offerLater', {
            name: match.owner.firstName,
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <ConnectButton match={match} className="grow" />
        <Button
          label={t('matches.action.offer')}
          disabled={!isConnected}
          onPress={() => router.push(`/chat/${match.conversationId}/offer`)}
          className="grow"
        />
      </View>
    </>
  );
}
