import { IDENTITY_IMAGES, MINIMUM_AGE, type MyVerification } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateField, SubmitButton, TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Button, Callout, Card, Screen, Text } from '@/ui';
import { CameraField } from './CameraField';
import { goToMatches, RejectionReason } from './outcomes';
import { useIdentityForm } from './useIdentityForm';

// Saves most members decades of scrolling.
export const TYPICAL_BIRTH_DATE = '1965-01-01';

export function IdentityForm({ rejection }: { rejection?: MyVerification }): ReactNode {
  const t = useTranslate();
  const { control, submission } = useIdentityForm(rejection);
  return (
    <Screen
      title={t('verification.title')}
      actions={
        <Button
          kind="plain"
          label={t('verification.later')}
          aria-label={t('verification.doLater')}
          onPress={goToMatches}
        />
      }
      footer={<SubmitButton label={t('verification.submit')} submission={submission} />}
    >
      <View className="gap-3">
        {rejection ? (
          <>
            <RejectionReason rejection={rejection} />
            <Text colour="second">{t('verification.rejected.again', { count: rejection.attemptsLeft })}</Text>
          </>
        ) : (
          <Callout
            icon="shield-checkmark"
            title={t('verification.why.title')}
            message={t('verification.why.message')}
          />
        )}
        <Card>
          <TextField
            control={control}
            name="legalName"
            label={t('verification.legalName')}
            hint={t('verification.legalNameHint')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="dob"
            label={t('verification.dob')}
            hint={t('verification.dobHint', { age: MINIMUM_AGE })}
            opensAt={TYPICAL_BIRTH_DATE}
            asksYearFirst
          />
        </Card>
        {IDENTITY_IMAGES.map((image) => (
          <CameraField key={image} control={control} name={image} />
        ))}
      </View>
    </Screen>
  );
}
