import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSetPaused } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage } from '@/ui';

/** Why a member is shown no homes, and the way back. */
export function OutOfMatching({ standing }: { standing: 'paused' | 'timeframeLapsed' }): ReactNode {
  const t = useTranslate();
  const setPaused = useSetPaused();
  const isPaused = standing === 'paused';
  return (
    <CentredMessage
      icon={isPaused ? 'pause' : 'calendar-outline'}
      title={t(`matches.standing.${standing}.title`)}
      message={t(`matches.standing.${standing}.message`)}
    >
      <Button
        label={t(`matches.standing.${standing}.action`)}
        busy={setPaused.isPending}
        onPress={() =>
          isPaused ? setPaused.mutate({ body: { paused: false } }) : router.push('/edit-profile/timeframe')
        }
      />
    </CentredMessage>
  );
}
