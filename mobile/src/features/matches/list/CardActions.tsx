import type { ConnectSubject, Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { hide, unhide } from '../actions';
import { ConnectButton } from '../ConnectButton';
import { StageNote } from '../StageNote';

interface CardActionsProps {
  match: Match;
  about?: ConnectSubject;
  children?: ReactNode;
}

export function CardActions({ match, about, children }: CardActionsProps): ReactNode {
  const t = useTranslate();
  const isHidden = match.status === 'hidden';
  return (
    <View className="gap-3 p-4">
      <StageNote match={match} />
      <View className="flex-row flex-wrap gap-2">
        <ConnectButton match={match} about={about} className="grow-[3]" />
        <Button
          kind="neutral"
          label={t(isHidden ? 'matches.action.unhide' : 'matches.action.hide')}
          onPress={() => (isHidden ? unhide(match) : hide(match))}
          className="grow"
        />
      </View>
      {children}
    </View>
  );
}
