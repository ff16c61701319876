import type { Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { connect, withdraw } from './actions';
import { stageOf } from './choices';

/** The next step with this member: Connect, then Withdraw while waiting, then Chat. */
export function ConnectButton({ match, className }: { match: Match; className: string }): ReactNode {
  const t = useTranslate();
  const openChat = useOpenChat();
  const stage = stageOf(match);
  if (stage === 'suggested' || stage === 'incoming')
    return (
      <Button label={t('matches.action.connect')} onPress={() => connect(match, openChat)} className={className} />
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
