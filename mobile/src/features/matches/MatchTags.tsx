import type { Match, MoveDirection } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Tag, Text, TONES, type IconName, type Tone } from '@/ui';
import { stageOf, type Stage } from './choices';

const DIRECTION_ICONS: Record<MoveDirection, IconName> = {
  upsizing: 'trending-up',
  downsizing: 'trending-down',
  similar: 'reorder-two',
  landToHome: 'home-outline',
  homeToLand: 'leaf-outline',
};

export function TwoWayTag(): ReactNode {
  const t = useTranslate();
  return <Tag tone="good" icon="swap-horizontal" label={t('matches.card.twoWay')} />;
}

export function DirectionTag({ direction }: { direction: MoveDirection }): ReactNode {
  const t = useTranslate();
  return <Tag icon={DIRECTION_ICONS[direction]} label={t(`matches.direction.${direction}`)} />;
}

/** Lies over the top of a card's picture. */
export function PictureTags({ match }: { match: Pick<Match, 'score' | 'twoWay'> }): ReactNode {
  const t = useTranslate();
  return (
    <View className="absolute inset-x-3 top-3 flex-row flex-wrap items-start gap-1">
      {match.twoWay && <TwoWayTag />}
      <View className="ml-auto rounded-full bg-card px-3 py-1">
        <Text size="detail" weight="bold">
          {t('matches.card.score', { score: match.score })}
        </Text>
      </View>
    </View>
  );
}

const STAGE_LOOKS: Record<Exclude<Stage, 'suggested'>, { tone: Tone; icon: IconName }> = {
  incoming: { tone: 'info', icon: 'hand-right' },
  waiting: { tone: 'caution', icon: 'time' },
  connecting: { tone: 'good', icon: 'checkmark-circle' },
  connected: { tone: 'good', icon: 'checkmark-circle' },
};

/** Who has tapped Connect. Draws nothing until someone has. */
export function StageNote({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const stage = stageOf(match);
  if (stage === 'suggested') return null;
  const { tone, icon } = STAGE_LOOKS[stage];
  const { fill, colour } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2 rounded-sm px-3 py-2 ${fill}`}>
      <Icon name={icon} size={18} colour={colour} />
      <Text size="label" colour={colour} className="flex-1">
        {t(`matches.stage.${stage}`, { name: match.owner.firstName })}
      </Text>
    </View>
  );
}
