import { MAX_PHOTOS } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/forms';
import { useTranslate } from '@/i18n';
import { HomePicture, Icon, Tag, Text, Touchable } from '@/ui';
import { PhotoQueueNotice } from './PhotoQueueNotice';
import { PhotoSheet } from './PhotoSheet';
import { useMyPhotos } from './useMyPhotos';
import { WaitingTile } from './WaitingTile';

const TILE = 'h-24 w-24 rounded-md';

export function PhotoEditor(): ReactNode {
  const t = useTranslate();
  const { photos, waitingIds, room, add, reorder, remove } = useMyPhotos();
  const [openId, setOpenId] = useState<string>();
  const open = photos.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);

  return (
    <>
      <FieldFrame
        label={t('profile.photos.label')}
        hint={t(room > 0 ? 'profile.photos.hint' : 'profile.photos.full', { max: MAX_PHOTOS, count: photos.length })}
        optional
      >
        <View className="flex-row flex-wrap gap-2 py-1">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('profile.photos.numbered', { number: index + 1, total: photos.length })}
              onPress={() => setOpenId(photo.id)}
            >
              <HomePicture photo={photo} className={TILE} />
              {index === 0 && (
                <View className="absolute bottom-1 left-1">
                  <Tag tone="info" label={t('profile.photos.cover')} />
                </View>
              )}
            </Touchable>
          ))}
          {waitingIds.map((id) => (
            <WaitingTile key={id} id={id} className={TILE} />
          ))}
          {room > 0 && (
            <Touchable
              onPress={() => void add()}
              className="min-h-24 min-w-24 items-center justify-center gap-1 rounded-md border border-dashed border-outline p-2"
            >
              <Icon name="images-outline" colour="action-ink" />
              <Text size="note" weight="medium" colour="action-ink">
                {t('profile.photos.add')}
              </Text>
            </Touchable>
          )}
        </View>
      </FieldFrame>
      <PhotoQueueNotice />
      {open && (
        <PhotoSheet
          photo={open}
          index={photos.indexOf(open)}
          total={photos.length}
          onMove={(toIndex) => {
            reorder(open, toIndex);
            close();
          }}
          onRemove={() => {
            remove(open);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
