import type { ConnectSubject, Match } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { connect, withdraw } from './actions';
import { stageOf } from './choices';

interface ConnectButtonProps {
  match: Match;
  /** Whose home the chat will pin. Left out, it is theirs. */
  about?: ConnectSubject;
  className?: string;
}

/** The next step with this member: Connect, then Withdraw while waiting, then Chat. */
export function ConnectButton({ match, about, className }: ConnectButtonProps): ReactNode {
  const t = useTranslate();
  const openChat = useOpenChat();
  const stage = stageOf(match);
  if (stage === 'suggested' || stage === 'incoming')
    return (
      <Button
        label={t('matches.action.connect')}
        onPress={() => connect(match, openChat, about)}
        className={className}
      />
    );
  if (stage === 'waiting')
    return (
      <Button
        kind="secondary"
        label={t('matches.action.withdraw')}
        onPress={() => withdraw(match)}
        className={className}
      />
    );
  return (
    <Button
      kind="secondary"
      icon="chatbubble-outline"
      label={t('matches.action.chat')}
      busy={stage === 'connecting'}
      onPress={() => match.conversationId && openChat(match.conversationId)}
      className={className}
    />
  );
}

/** A note travels with the Connect, so this goes once that is sent. */
export function ConnectWithNoteButton({ match, about }: ConnectButtonProps): ReactNode {
  const t = useTranslate();
  if (match.iConnected) return null;
  return (
    <Button
      kind="plain"
      label={t('matches.action.connectWithNote')}
      onPress={() => router.push({ pathname: '/connect/[matchId]', params: { matchId: match.id, about } })}
    />
  );
}
