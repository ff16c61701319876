import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { toProblem } from '@/api';
import { updateUser, useUser } from '@/auth';
import { useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, IconButton, ProblemBanner, Screen, toastFailure, useAnnouncement } from '@/ui';
import { PhotoQueueNotice } from './photos/PhotoQueueNotice';
import { StepFields } from './steps/StepFields';
import { BLANK_PROFILE, stepHolding, STEPS, stepSchema, type Step, type StepValues } from './steps/stepForm';
import { saveWholeProfile } from './useProfile';

const DRAFT_KEY = 'onboarding';
const STEP_KEY = 'onboarding.step';

/** Also before a new move: an app that closed while the last profile was being saved still holds the old home's. */
export function dropOnboardingDraft(): void {
  draftStore.remove(DRAFT_KEY);
  draftStore.remove(STEP_KEY);
}

export function OnboardingScreen(): ReactNode {
  // Read once: saving sets this too, and that must lead on to Verify.
  const [hadProfile] = useState(useUser().hasProfile);
  const [step, setStep] = useState(() => draftStore.read<Step>(STEP_KEY) ?? STEPS[0]);
  const goTo = useCallback((next: Step) => {
    draftStore.write(STEP_KEY, next);
    setStep(next);
  }, []);
  return hadProfile ? <Redirect href="/" /> : <OnboardingStep key={step} step={step} goTo={goTo} />;
}

function OnboardingStep({ step, goTo }: { step: Step; goTo: (step: Step) => void }): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const whenInFront = useWhenInFront();
  const index = STEPS.indexOf(step);
  const [previous, next] = [STEPS[index - 1], STEPS[index + 1]];
  const form = useSchemaForm((values: StepValues) => stepSchema(step, values), BLANK_PROFILE, DRAFT_KEY);

  const finish = async (): Promise<void> => {
    try {
      await saveWholeProfile(form.getValues());
    } catch (error) {
      const problem = toProblem(error);
      const stepAtFault = stepHolding(Object.keys(problem.fields)) ?? step;
      if (stepAtFault === step) throw problem;
      toastFailure(problem.message);
      return goTo(stepAtFault);
    }
    updateUser({ ...user, hasProfile: true });
    dropOnboardingDraft();
    whenInFront(() => router.replace('/verify'));
  };
  const submission = useSubmission(form, async () => (next ? goTo(next) : finish()));

  useFocusEffect(
    useCallback(() => {
      if (!previous || Platform.OS !== 'android') return undefined;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        goTo(previous);
        return true;
      });
      return () => backButton.remove();
    }, [previous, goTo]),
  );

  const title = t(`profile.${step}.title`);
  const progress = t('profile.stepOf', { number: index + 1, total: STEPS.length });
  useAnnouncement(`${progress}. ${title}`);

  return (
    <Screen
      title={title}
      subtitle={progress}
      back={false}
      hasSuggestions
      actions={
        <IconButton icon="settings-outline" label={t('profile.settings')} onPress={() => router.push('/settings')} />
      }
      footer={
        <>
          <ProblemBanner problem={submission.problem} />
          <View className="flex-row gap-2">
            {previous && (
              <Button kind="neutral" label={t('common.back')} onPress={() => goTo(previous)} className="min-w-28" />
            )}
            <Button
              label={t(next ? 'common.next' : 'profile.finish')}
              onPress={submission.submit}
              busy={submission.isBusy}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <View className="gap-4">
        <View aria-hidden className="flex-row gap-1">
          {STEPS.map((other, position) => (
            <View
              key={other}
              className={`h-1 flex-1 rounded-full ${position <= index ? 'bg-action' : 'bg-hairline'}`}
            />
          ))}
        </View>
        {step !== 'home' && <PhotoQueueNotice />}
        <StepFields step={step} form={form} />
      </View>
    </Screen>
  );
}
