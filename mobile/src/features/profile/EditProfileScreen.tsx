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
import { StepFields } from './steps/StepFields';
import { STEPS, stepSchema, type Step } from './steps/stepForm';
import { useProfile, useSaveProfile } from './useProfile';

const MY_PROFILE = '/profile';

export function EditProfileScreen(): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams<{ step: string }>();
  const profile = useProfile();
  const step = STEPS.find((name) => name === params.step);

  if (!useUser().hasProfile) return <Redirect href="/" />;
  if (params.step === 'photos') return <EditPhotos />;
  if (!step) return <Redirect href={MY_PROFILE} />;
  if (profile.data) return <EditStep key={step} step={step} saved={profile.data} />;
  return (
    <Screen title={t(`profile.${step}.title`)} back={MY_PROFILE}>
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

function EditStep({ step, saved }: { step: Step; saved: Profile }): ReactNode {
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
      title={t(`profile.${step}.title`)}
      back={MY_PROFILE}
      hasSuggestions
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <StepFields step={step} form={form} saved={saved} />
    </Screen>
  );
}
