import type { Match } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Card, homeTitle, Row, RowGroup, Screen } from '@/ui';
import { BuyerFacts } from '../BuyerFacts';
import { ConnectButton, ConnectWithNoteButton } from '../ConnectButton';
import { StageNote } from '../StageNote';
import { FitForThem } from './FitForThem';
import { OwnerActions } from './OwnerActions';

/** A member who is interested in my home. Their own is one tap away. */
export function BuyerPage({ match, banner }: { match: Match; banner: ReactNode }): ReactNode {
  const t = useTranslate();
  const name = match.owner.firstName;
  return (
    <Screen
      back="/matches"
      title={t('matches.buyer.title', { name })}
      subtitle={match.isBuyer ? t('matches.buyer.fits') : undefined}
      footer={
        <>
          <ConnectButton match={match} about="myHome" />
          <ConnectWithNoteButton match={match} about="myHome" />
        </>
      }
    >
      {banner}
      <Card>
        <BuyerFacts match={match} />
        <StageNote match={match} />
      </Card>
      {!match.isBuyer && <FitForThem match={match} saysWhatTheyWant={false} />}
      <View className="gap-3">
        <RowGroup>
          <Row
            icon="home-outline"
            label={t('matches.buyer.seeHome', { name })}
            detail={`${homeTitle(match.property)}, ${match.property.state}`}
            onPress={() => router.push(`/property/${match.id}?about=theirHome`)}
          />
        </RowGroup>
        <OwnerActions match={match} hideLabel={t('matches.buyer.hide', { name })} />
      </View>
    </Screen>
  );
}
