import { readMustHaves, type FeatureAnswer, type HomeFeature, type Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { Icon, Pill, Text } from '@/ui';

const MARKS = {
  yes: { name: 'checkmark-circle', colour: 'good' },
  no: { name: 'close-circle', colour: 'danger' },
  notStated: { name: 'help-circle-outline', colour: 'quiet' },
} as const;

/** Those of my must-haves that owners are asked about. */
export function useMyMustHaves(): HomeFeature[] {
  return readMustHaves(useProfile().data?.wantedHome.mustHaves ?? []).features;
}

export function AnswerLine({ answer, text }: { answer: FeatureAnswer; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon {...MARKS[answer]} size={18} />
      </View>
      <Text size="label" weight="regular" colour="second" className="min-w-0 shrink">
        {text}
      </Text>
    </View>
  );
}

export function MustHaveAnswers({ answers }: { answers: Match['mustHaves'] }): ReactNode {
  const t = useTranslate();
  if (answers.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {answers.map(({ feature, answer }) => (
        <AnswerLine
          key={feature}
          answer={answer}
          text={t(`matches.features.answered.${answer}`, { feature: t(`common.home.feature.${feature}`) })}
        />
      ))}
    </View>
  );
}

export function MustHavesPill({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const t = useTranslate();
  return <Pill label={t('matches.filters.mustHaves')} selected={isOn} onPress={() => onChange(!isOn)} />;
}
