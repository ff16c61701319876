import { featuresAskedOf, type HomeFeature, type PropertyType } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Pill, Text } from '@/ui';
import type { StepProps } from './stepForm';

/** The owner's answers to the list that buyers choose their must-haves from. */
export function FeatureFields({ form: { control }, saved }: StepProps): ReactNode {
  const t = useTranslate();
  const type = useWatch({ control, name: 'ownedProperty.type' }) as PropertyType;
  const {
    field: { value: answers, onChange },
  } = useController({ control, name: 'ownedProperty.features' });

  return (
    <Card>
      {!saved && <Text size="heading">{t('common.optional', { label: t('profile.features.title') })}</Text>}
      <Text colour="second">{t('profile.features.intro')}</Text>
      <View>
        {featuresAskedOf(type).map((feature) => (
          <YesOrNo
            key={feature}
            feature={feature}
            answer={answers?.[feature]}
            onAnswer={(answer) => onChange({ ...answers, [feature]: answer })}
          />
        ))}
      </View>
      <TextField
        control={control}
        name="ownedProperty.strataQuarterlyAud"
        label={t('profile.features.strata')}
        hint={t('profile.features.strataHint')}
        inputMode="decimal"
      />
    </Card>
  );
}

interface YesOrNoProps {
  feature: HomeFeature;
  answer: boolean | null | undefined;
  onAnswer: (answer: boolean | null) => void;
}

function YesOrNo({ feature, answer, onAnswer }: YesOrNoProps): ReactNode {
  const t = useTranslate();
  const label = t(`common.home.feature.${feature}`);
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap items-center gap-x-3 border-b border-hairline py-1"
    >
      <View className="grow">
        <Text size="label">{label}</Text>
        {feature === 'singleLevel' && (
          <Text size="detail" colour="second">
            {t('profile.features.singleLevelHint')}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">
        {[true, false].map((option) => {
          const word = t(option ? 'profile.features.yes' : 'profile.features.no');
          return (
            <Pill
              key={word}
              label={word}
              aria-label={`${label}: ${word}`}
              selected={answer === option}
              onPress={() => onAnswer(answer === option ? null : option)}
            />
          );
        })}
      </View>
    </View>
  );
}
