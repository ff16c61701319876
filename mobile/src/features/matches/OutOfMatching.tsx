import { profileRoutes } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction } from '@/api';
import { updateUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { BlankState, Button, ProblemBanner } from '@/ui';

/** Why a member is shown no homes, and the way back. */
export function OutOfMatching({ standing }: { standing: 'paused' | 'timeframeLapsed' }): ReactNode {
  const t = useTranslate();
  const setPaused = useAction(profileRoutes.setPaused, { refreshes: ['matches'], onSuccess: updateUser });
  const isPaused = standing === 'paused';
  return (
    <BlankState
      icon={isPaused ? 'pause' : 'calendar-outline'}
      title={t(`matches.standing.${standing}.title`)}
      message={t(`matches.standing.${standing}.message`)}
    >
      <ProblemBanner problem={setPaused.error} />
      <Button
        label={t(`matches.standing.${standing}.action`)}
        busy={setPaused.isPending}
        onPress={() =>
          isPaused ? setPaused.mutate({ body: { paused: false } }) : router.push('/edit-profile/timeframe')
        }
      />
    </BlankState>
  );
}
