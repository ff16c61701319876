import type { Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Text, TONES, type IconName, type Tone } from '@/ui';
import { stageOf, type Stage } from './choices';
import { requestKindOf } from './requests';

const STAGE_LOOKS: Record<Exclude<Stage, 'suggested'>, { tone: Tone; icon: IconName }> = {
  incoming: { tone: 'info', icon: 'hand-right' },
  waiting: { tone: 'caution', icon: 'time' },
  connecting: { tone: 'good', icon: 'checkmark-circle' },
  connected: { tone: 'good', icon: 'checkmark-circle' },
};

/** Who has tapped Connect, why, and with what note. Draws nothing until someone has. */
export function StageNote({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const stage = stageOf(match);
  if (stage === 'suggested') return null;
  const { tone, icon } = STAGE_LOOKS[stage];
  const { fill, colour } = TONES[tone];
  const name = match.owner.firstName;
  const note = match.request?.note;
  return (
    <View className={`flex-row gap-2 rounded-sm px-3 py-2 ${fill}`}>
      <View className="pt-0.5">
        <Icon name={icon} size={18} colour={colour} />
      </View>
      <View className="flex-1 gap-1">
        <Text size="label" colour={colour}>
          {t(`matches.stage.${stage}`, { name })}
        </Text>
        {stage === 'incoming' && (
          <Text size="label" weight="regular">
            {t(`matches.request.${requestKindOf(match)}`, { name })}
          </Text>
        )}
        {note ? (
          <Text size="label" weight="regular" selectable>
            {t(stage === 'waiting' ? 'matches.request.myNote' : 'matches.request.theirNote', { note })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
