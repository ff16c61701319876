import type { Photo } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { HomePicture, Icon, Text, Touchable } from '@/ui';
import { Gallery } from './Gallery';
import { PhotoPager } from './PhotoPager';

export function PhotoHero({ photos }: { photos: Photo[] }): ReactNode {
  const t = useTranslate();
  const [turnedTo, setTurnedTo] = useState(0);
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const count = photos.length;
  // The owner can remove a photo while it is being looked at.
  const index = Math.min(turnedTo, count - 1);

  return (
    <View className="flex-1 bg-hairline">
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setTurnedTo}
        renderPhoto={(photo, position) => (
          <Touchable
            aria-label={t('matches.photos.open', { position: position + 1, count })}
            onPress={() => setIsGalleryOpen(true)}
            className="flex-1"
          >
            <HomePicture photo={photo} variant="full" className="flex-1" />
          </Touchable>
        )}
      />
      <View
        pointerEvents="none"
        className="absolute bottom-8 right-3 flex-row items-center gap-1.5 rounded-full bg-black/70 px-2.5 py-1"
      >
        <Icon name="expand-outline" size={14} colour="on-photo" />
        <Text size="fine" weight="semibold" colour="on-photo">
          {t('matches.photos.position', { position: index + 1, count })}
        </Text>
      </View>
      {isGalleryOpen && <Gallery photos={photos} opensAt={index} onClose={() => setIsGalleryOpen(false)} />}
    </View>
  );
}
