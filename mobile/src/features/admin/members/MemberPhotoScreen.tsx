import { displayName, removalReasonSchema, staffRoutes } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction, useRead } from '@/api';
import { SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { ask, Card, CentredMessage, HomePicture, Loaded, Screen, toast, Zoomable } from '@/ui';
import { ReasonField } from '../ReasonField';

export function MemberPhotoScreen(): ReactNode {
  const t = useTranslate();
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  const query = useRead(staffRoutes.member, { params: { id } });
  const back = `/admin/members/${id}` as const;
  const whenInFront = useWhenInFront();
  const form = useSchemaForm(removalReasonSchema, { reason: '' });
  const removal = useAction(staffRoutes.removeMemberPhoto);
  const submission = useSubmission(form, async (body) => {
    if (!(await ask({ ...t('admin.photos.question', { returnObjects: true }), destructive: true }))) return;
    await removal.mutateAsync({ params: { id, photoId }, body });
    toast(t('admin.photos.removed'));
    whenInFront(() => goBack(back));
  });

  return (
    <Screen title={t('admin.photos.title')} subtitle={query.data && displayName(query.data)} back={back}>
      <Loaded query={query}>
        {({ photos }) => {
          const photo = photos.find((candidate) => candidate.id === photoId);
          if (!photo) return <CentredMessage icon="image-outline" title={t('admin.photos.gone')} />;
          return (
            <>
              <View className="aspect-[4/3] overflow-hidden rounded-md bg-black">
                <Zoomable>
                  <HomePicture
                    photo={photo}
                    variant="full"
                    fit="contain"
                    description={t('admin.photos.title')}
                    className="h-full w-full"
                  />
                </Zoomable>
              </View>
              <Card>
                <ReasonField form={form} common={t('admin.photos.reasons', { returnObjects: true })} />
                <SubmitButton kind="danger" label={t('admin.photos.remove')} submission={submission} />
              </Card>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
