import { viewingRoutes, type Viewing } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request } from '@/api';
import { useSharedDetails } from '@/features/details';
import { useTranslate } from '@/i18n';
import { haptics } from '@/lib';
import { saveFile } from '@/storage';
import { ask, Button, useToastedTask } from '@/ui';
import { changeViewing, findViewing } from './useViewings';
import { otherName } from './wording';

/** One filled button for the likely answer, and quiet ways out. */
export function ViewingActions({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { id, conversationId, homeId, status, role, proposedBy, cancelledBy, other } = viewing;
  const addToCalendar = useToastedTask(async () => {
    const { fileName, text } = await request(viewingRoutes.calendar, { params: { id } });
    await saveFile(fileName, text, 'calendar');
  });
  const cancel = useToastedTask(() =>
    changeViewing(request(viewingRoutes.cancel, { params: { id } }), () => findViewing(id, 'cancelled')),
  );
  const askThenCancel = async (): Promise<void> => {
    const question = t('viewings.cancelQuestion', { returnObjects: true, name: otherName(viewing) });
    if (await ask({ ...question, destructive: true })) cancel.run();
  };

  if (!other || status === 'past' || (status === 'cancelled' && !cancelledBy)) return null;
  if (status === 'lapsed' || status === 'cancelled') {
    const again = (): void => router.push({ pathname: '/chat/[id]/viewing', params: { id: conversationId, homeId } });
    return <Button kind="plain" label={t('viewings.proposeAgain')} onPress={again} />;
  }
  return (
    <View>
      {status === 'proposed' && proposedBy !== role && <AcceptButton viewing={viewing} />}
      {status === 'confirmed' && (
        <Button
          kind="secondary"
          icon="calendar-outline"
          label={t('viewings.calendar')}
          busy={addToCalendar.isBusy}
          onPress={addToCalendar.run}
        />
      )}
      <Button kind="plain" label={t('viewings.suggest')} onPress={() => router.push(`/viewing/${id}/time`)} />
      <Button kind="plain" label={t('viewings.cancel')} busy={cancel.isBusy} onPress={askThenCancel} />
    </View>
  );
}

/** An owner who has not shared the address goes by way of the screen that asks for it. */
function AcceptButton({ viewing: { id, conversationId, role, version } }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const myAddress = useSharedDetails(conversationId).data?.mine.address;
  // A retry must answer the time that was on screen at the tap, not one that has come since.
  const accept = useToastedTask(async (seenVersion: number) => {
    const sending = request(viewingRoutes.accept, { params: { id }, body: { version: seenVersion } });
    await changeViewing(sending, () => findViewing(id, 'confirmed'));
    haptics.agreed();
  });
  const press = (): void =>
    role === 'owner' && !myAddress ? router.push(`/viewing/${id}/confirm`) : accept.run(version);
  return <Button label={t('viewings.accept')} busy={accept.isBusy} onPress={press} />;
}
