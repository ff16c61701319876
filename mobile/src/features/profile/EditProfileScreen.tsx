import type { Profile } from '@movematch/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useUser } from '@/auth';
import { SubmitButton, useAskBeforeLeaving, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Button, Card, NotLoaded, Screen, Text, toast } from '@/ui';
import { confirmLeavingBroker } from './confirmLeavingBroker';
import { PhotoEditor } from './photos/PhotoEditor';
import { FeatureFields } from './steps/FeatureFields';
import { StepFields } from './steps/StepFields';
import { STEPS, stepSchema } from './steps/stepForm';
import { useProfile, useSaveProfile } from './useProfile';

const MY_PROFILE = '/profile';
const PARTS = [...STEPS, 'features'] as const;

export function EditProfileScreen(): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams<{ step: string }>();
  const profile = useProfile();
  const part = PARTS.find((name) => name === params.step);

  if (!useUser().hasProfile) return <Redirect href="/" />;
  if (params.step === 'photos') return <EditPhotos />;
  if (!part) return <Redirect href={MY_PROFILE} />;
  if (profile.data) return <EditStep key={part} part={part} saved={profile.data} />;
  return (
    <Screen title={t(`profile.${part}.title`)} back={MY_PROFILE}>
      <NotLoaded query={profile} />
    </Screen>
  );
}

function EditPhotos(): ReactNode {
  const t = useTranslate();
  return (
    <Screen
      title={t('profile.photos.title')}
      back={MY_PROFILE}
      footer={<Button label={t('common.done')} onPress={() => goBack(MY_PROFILE)} />}
    >
      <Card>
        <Text colour="second">{t('profile.photos.savedAtOnce')}</Text>
        <PhotoEditor />
      </Card>
    </Screen>
  );
}

function EditStep({ part, saved }: { part: (typeof PARTS)[number]; saved: Profile }): ReactNode {
  const step = part === 'features' ? 'home' : part;
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const { mutateAsync, isSuccess } = useSaveProfile();
  const form = useSchemaForm(() => stepSchema(step, saved, saved), { ...saved, areaSearch: '' });
  const submission = useSubmission(form, async () => {
    const leavesBroker = saved.finance.mode === 'broker' && form.mergedInto(saved).finance?.mode !== 'broker';
    if (!leavesBroker || (await confirmLeavingBroker())) await mutateAsync(form.mergedInto);
  });

  const { isDirty } = useFormState({ control: form.control });
  useAskBeforeLeaving(isDirty && !isSuccess, submission, t('profile.discard', { returnObjects: true }));

  // After the render that lifts the guard above, or leaving would ask about changes that are saved.
  useEffect(() => {
    if (!isSuccess) return;
    toast(t('profile.saved'));
    whenInFront(() => goBack(MY_PROFILE));
  }, [isSuccess, t, whenInFront]);

  return (
    <Screen
      title={t(`profile.${part}.title`)}
      back={MY_PROFILE}
      hasSuggestions
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      {part === 'features' ? (
        <FeatureFields form={form} saved={saved} />
      ) : (
        <StepFields step={step} form={form} saved={saved} />
      )}
    </Screen>
  );
}
