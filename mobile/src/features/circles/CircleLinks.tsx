import { matchIdOf, type Circle, type CircleMember, type LinkStage } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { Button, Card, Section, Tag, Text, type Tone } from '@/ui';
import { linkText } from './wording';

const STAGE_TONES: Record<LinkStage, Tone> = { talking: 'neutral', offerMade: 'info', accepted: 'good' };

interface NeighbourProps {
  neighbour: CircleMember;
  isSeller: boolean;
  conversationId: string | undefined;
}

function NeighbourButton({ neighbour: { id, firstName: name }, isSeller, conversationId }: NeighbourProps): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const openChat = useOpenChat();
  if (!id) return null;
  if (conversationId)
    return (
      <Button kind="secondary" label={t('circles.links.chat', { name })} onPress={() => openChat(conversationId)} />
    );
  const label = isSeller ? t('circles.links.seeHome') : t('circles.links.seeBuyer', { name });
  const href = `/property/${matchIdOf(myId, id)}?about=${isSeller ? 'theirHome' : 'myHome'}` as const;
  return <Button kind="neutral" label={label} onPress={() => router.push(href)} />;
}

/** Each purchase in turn, from mine round to the sale of my home. */
export function CircleLinks({ circle }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const { members, progress } = circle;
  return (
    <Section title={t('circles.links.title')}>
      <Card role="list">
        {members.map((buyer, place) => {
          const link = progress?.links[place];
          const neighbour = place === 0 ? members[1] : place === members.length - 1 ? buyer : undefined;
          return (
            <View key={place} role="listitem" className={`gap-2 ${place > 0 ? 'border-t border-hairline pt-3' : ''}`}>
              <Text weight="medium">{linkText(circle, place)}</Text>
              {link && <Tag tone={STAGE_TONES[link.stage]} label={t(`circles.links.stages.${link.stage}`)} />}
              {neighbour && (
                <NeighbourButton neighbour={neighbour} isSeller={place === 0} conversationId={link?.conversationId} />
              )}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
