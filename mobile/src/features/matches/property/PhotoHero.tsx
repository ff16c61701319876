import type { Photo } from '@movematch/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { HomePicture, Icon, LARGEST_BAR_SCALE, Text, Touchable } from '@/ui';
import { Gallery } from './Gallery';
import { PhotoPager } from './PhotoPager';

// Dark enough at each end for the status bar and the dots to show over a pale photo.
const SCRIM = {
  colors: ['rgba(0, 0, 0, 0.45)', 'transparent', 'transparent', 'rgba(0, 0, 0, 0.5)'],
  locations: [0, 0.3, 0.7, 1],
} as const;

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
      <View pointerEvents="none" className="absolute inset-0 justify-end">
        <LinearGradient {...SCRIM} style={StyleSheet.absoluteFill} />
        <View className="mb-8 flex-row items-center justify-end px-4">
          {count > 1 && <Dots count={count} index={index} />}
          <View className="flex-row items-center gap-1.5 rounded-full bg-black/70 px-2.5 py-1">
            <Icon name="expand-outline" size={14} colour="on-photo" />
            <Text size="fine" weight="semibold" colour="on-photo" maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
              {t('matches.photos.position', { position: index + 1, count })}
            </Text>
          </View>
        </View>
      </View>
      {isGalleryOpen && <Gallery photos={photos} opensAt={index} onClose={() => setIsGalleryOpen(false)} />}
    </View>
  );
}

function Dots({ count, index }: { count: number; index: number }): ReactNode {
  return (
    <View aria-hidden className="absolute inset-x-0 flex-row justify-center gap-1">
      {Array.from({ length: count }, (_, position) => (
        <View
          key={position}
          className={`h-1.5 rounded-full bg-on-photo ${position === index ? 'w-4' : 'w-1.5 opacity-50'}`}
        />
      ))}
    </View>
  );
}
