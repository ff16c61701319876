import type { Photo } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, HomePicture, Sheet } from '@/ui';

interface PhotoSheetProps {
  photo: Photo;
  index: number;
  total: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Buttons in place of dragging, which is hard with unsteady hands and impossible with a screen reader. */
export function PhotoSheet({ photo, index, total, onMove, onRemove, onClose }: PhotoSheetProps): ReactNode {
  const t = useTranslate();
  return (
    <Sheet title={t('profile.photos.numbered', { number: index + 1, total })} onClose={onClose}>
      <HomePicture photo={photo} variant="full" className="h-48 rounded-md" />
      <View className="gap-2">
        {index > 0 && (
          <Button
            kind="secondary"
            icon="star-outline"
            label={t('profile.photos.makeCover')}
            onPress={() => onMove(0)}
          />
        )}
        {index > 1 && (
          <Button
            kind="neutral"
            icon="arrow-back"
            label={t('profile.photos.earlier')}
            onPress={() => onMove(index - 1)}
          />
        )}
        {index < total - 1 && (
          <Button
            kind="neutral"
            icon="arrow-forward"
            label={t('profile.photos.later')}
            onPress={() => onMove(index + 1)}
          />
        )}
        <Button kind="danger" icon="trash-outline" label={t('profile.photos.remove')} onPress={onRemove} />
      </View>
    </Sheet>
  );
}
